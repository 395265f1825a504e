import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";

import { SCENARIOS } from "../../../dev/scenarios";

async function chooseMenuItem(title, item) {
  await pressControl(`More for ${title}`);
  await pressControl(item);
}

async function getStoredTitles(services) {
  return (await loadStoredState(services)).getLibrary().documents.map(({ title }) => title);
}

describe("the Shelf", () => {
  it("shows each document's format, progress and time left", async () => {
    await renderApp(SCENARIOS.shelf);
    expect(screen.getByText("EPUB · 12% · 3 h 10 min left")).toBeOnTheScreen();
  });

  it("shows a book as finished when only its front matter is unread", async () => {
    await renderApp(SCENARIOS["shelf-body-finished"]);
    await advanceTime();
    expect(screen.getByText("PDF · 100% · Finished")).toBeOnTheScreen();
  });

  it("starts a finished book again after its front matter", async () => {
    await renderApp(SCENARIOS["shelf-body-finished"]);
    await advanceTime();
    await pressControl("Read it again");
    expect(screen.getByText("From Cell structure")).toBeOnTheScreen();
  });

  it("renames a document", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-one-text"]);
    await chooseMenuItem("Biology of the Cell", "Rename");
    fireEvent.changeText(screen.getByLabelText("Title"), " Cells ");
    await pressControl("Save");
    expect(await getStoredTitles(services)).toEqual(["Cells"]);
  });

  it("refuses a blank title", async () => {
    await renderApp(SCENARIOS["shelf-one-text"]);
    await chooseMenuItem("Biology of the Cell", "Rename");
    fireEvent.changeText(screen.getByLabelText("Title"), "  ");
    await pressControl("Save");
    expect(screen.getByText("Give it a title first.")).toBeOnTheScreen();
  });

  it("keeps a document when its deletion is cancelled", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-one-text"]);
    await chooseMenuItem("Biology of the Cell", "Delete");
    await pressControl("Cancel");
    expect(await getStoredTitles(services)).toEqual(["Biology of the Cell"]);
  });

  it("does not add the starter again after its deletion", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-starter"]);
    await chooseMenuItem("Two Months Without a Clock", "Delete");
    await pressControl("Delete");
    screen.unmount();
    await renderApp(undefined, services);
    expect(screen.getByText("Import a file or paste text")).toBeOnTheScreen();
  });

  it("filters a long list by title", async () => {
    await renderApp(SCENARIOS["shelf-long"]);
    fireEvent.changeText(screen.getByLabelText("Filter by title"), "week 7");
    await advanceTime();
    expect(screen.getAllByRole("button", { name: /^More for/ })).toHaveLength(1);
  });
});

describe("Continue", () => {
  it("shows the time left of today's amount", async () => {
    await renderApp(SCENARIOS.shelf);
    expect(screen.getByRole("button", { name: "Continue · 3 min left today" })).toBeOnTheScreen();
  });

  it("offers the due cards on a review-only day", async () => {
    await renderApp(SCENARIOS["study-review-only"]);
    await pressControl("Shelf", "tab");
    await pressControl(/^Review \d+ cards$/);
    expect(screen.getByRole("button", { name: "Show answer" })).toBeOnTheScreen();
  });

  it("offers breathing before the day's first session", async () => {
    await renderApp(SCENARIOS["shelf-one-text"]);
    await pressControl("Continue");
    expect(screen.getByRole("button", { name: /^Skip/ })).toBeOnTheScreen();
  });

  it("opens the Reader at once for a later session that day", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-one-text"]);
    act(() => services.clock.advanceDays(-1));
    await pressControl("Continue");
    expect(screen.getByRole("button", { name: "End the session" })).toBeOnTheScreen();
  });
});

describe("Session setup", () => {
  it("skips the front matter of a finished book that is opened from its row", async () => {
    await renderApp(SCENARIOS["shelf-body-finished"]);
    await pressControl(/^Cell Biology, /);
    expect(screen.getByText("From Cell structure")).toBeOnTheScreen();
  });

  it("shows the last recall sentence", async () => {
    await renderApp(SCENARIOS["session-setup-free"]);
    expect(screen.getByText(/big molecules need a protein gate/)).toBeOnTheScreen();
  });

  it("starts the session in the chosen mode", async () => {
    const { services } = await renderApp(SCENARIOS["session-setup"]);
    await pressControl("Page", "radio");
    await pressControl("Breathe first", "switch");
    await pressControl("Start");
    const stores = await loadStoredState(services);
    const { sessions } = stores.getStudy(stores.getLibrary().documents[0].id);
    expect(sessions.at(-1).mode).toBe("page");
  });

  it("starts a finished text from the beginning", async () => {
    await renderApp(SCENARIOS["shelf-long"]);
    await pressControl(/^Foundations/);
    expect(screen.getByText("From the beginning")).toBeOnTheScreen();
  });

  it("falls back to Spot while the remembered Line mode is locked", async () => {
    const { seed } = SCENARIOS["session-setup-free"];
    await renderApp({
      tier: "free",
      seed(context) {
        context.stores.updatePreferences({ defaultMode: "line" });
        return seed(context);
      },
    });
    expect(screen.getByRole("radio", { name: "Spot" })).toBeChecked();
  });

  it("changes the starting chapter", async () => {
    await renderApp(SCENARIOS["session-setup"]);
    await pressControl(/Change where to start/);
    await pressControl(/^How cells divide/);
    expect(screen.getByText("From How cells divide")).toBeOnTheScreen();
  });
});

describe("Recall", () => {
  it("asks for words before saving", async () => {
    await renderApp(SCENARIOS["session-recall"]);
    await pressControl("Save");
    expect(screen.getByText("Write a few words, or skip this time.")).toBeOnTheScreen();
  });

  it("asks before a tapped reminder discards a typed sentence", async () => {
    const { services } = await renderApp(SCENARIOS["session-recall"]);
    fireEvent.changeText(screen.getByLabelText("Your sentence"), "Water moves.");
    act(() => services.reminders.simulateTap());
    await pressControl("Keep writing");
    expect(screen.getByDisplayValue("Water moves.")).toBeOnTheScreen();
  });

  it("asks before Skip discards a typed sentence", async () => {
    await renderApp(SCENARIOS["session-recall"]);
    fireEvent.changeText(screen.getByLabelText("Your sentence"), "Water moves.");
    await pressControl("Skip");
    await pressControl("Keep writing");
    expect(screen.getByDisplayValue("Water moves.")).toBeOnTheScreen();
  });
});
