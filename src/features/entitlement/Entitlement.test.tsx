import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";

import { SCENARIOS } from "../../../dev/scenarios";

const FREE_SETTINGS = { tier: "free", seed: async () => [{ name: "Settings" }] } as const;

describe("the upgrade prompt", () => {
  it("names the feature that was tried", async () => {
    await renderApp(SCENARIOS["session-setup-free"]);
    await pressControl(/^Line/, "radio");
    expect(screen.getByText(/Line mode is in the full version/)).toBeOnTheScreen();
  });

  it("selects that feature after a purchase", async () => {
    await renderApp(SCENARIOS["session-setup-free"]);
    await pressControl(/^Read aloud/, "switch");
    await pressControl("Buy once");
    expect(screen.getByRole("switch", { name: "Read aloud" })).toBeChecked();
  });

  it("offers no second trial", async () => {
    await renderApp(SCENARIOS["shelf-locked"]);
    await pressControl("Add a text");
    expect(screen.getByText("Room for every text")).toBeOnTheScreen();
    expect(screen.queryByText(/^Try everything/)).toBeNull();
  });

  it("opens a locked document that is made the free one", async () => {
    await renderApp(SCENARIOS["shelf-locked"]);
    await pressControl(/^The French Revolution/);
    await pressControl("Make this my free text");
    await pressControl("Keep it readable");
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});

describe("buying", () => {
  it.each(["Buy once", "Restore"])("%s stores the purchase and its token", async (buttonName) => {
    const { services } = await renderApp(FREE_SETTINGS);
    await pressControl(buttonName);
    expect((await loadStoredState(services)).getEntitlement()).toMatchObject({
      purchased: true,
      purchaseToken: "fake-purchase-token",
    });
  });

  it("says nothing after a cancel", async () => {
    const { services } = await renderApp(FREE_SETTINGS);
    services.billingStore.answer = "cancelled";
    await pressControl("Buy once");
    expect(screen.queryByText(/unavailable|unlocked/)).toBeNull();
  });

  it("is busy while the store has not answered", async () => {
    const { services } = await renderApp(FREE_SETTINGS);
    services.billingStore.delayMs = 5000;
    await pressControl("Buy once");
    expect(screen.getByRole("button", { name: "Buy once" })).toBeBusy();
  });

  it("buys once after a double tap", async () => {
    const { services } = await renderApp(FREE_SETTINGS);
    const button = screen.getByRole("button", { name: "Buy once" });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();
    expect(services.billingStore.calls).toEqual(["buy"]);
  });

  it("buys once when the prompt is closed and opened again during the request", async () => {
    const { services } = await renderApp(SCENARIOS["session-setup-free"]);
    services.billingStore.delayMs = 10_000;
    await pressControl(/^Line/, "radio");
    await pressControl("Buy once");
    await pressControl("Not now");
    await pressControl(/^Line/, "radio");
    await pressControl("Buy once");
    expect(services.billingStore.calls).toEqual(["buy"]);
  });

  it("buys once from the buttons of Settings and of the prompt", async () => {
    const { services } = await renderApp(FREE_SETTINGS);
    services.billingStore.delayMs = 10_000;
    await pressControl("Buy once");
    await pressControl(/^Default mode/);
    await pressControl(/^Line/, "radio");
    await pressControl("Buy once");
    expect(services.billingStore.calls).toEqual(["buy"]);
  });

  it("does not repeat an earlier store error in a new prompt", async () => {
    const { services } = await renderApp(SCENARIOS["session-setup-free"]);
    services.billingStore.answer = "unavailable";
    await pressControl(/^Line/, "radio");
    await pressControl("Buy once");
    await pressControl("Not now");
    await advanceTime();
    await pressControl(/^Line/, "radio");
    expect(screen.queryByText("Store unavailable, try later")).toBeNull();
  });

  it("replaces the timeout message when the success arrives late", async () => {
    const { services } = await renderApp(FREE_SETTINGS);
    services.billingStore.delayMs = 20_000;
    await pressControl("Buy once");
    await advanceTime(15_000);
    expect(screen.getByText("Store unavailable, try later")).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.getByText("Full version")).toBeOnTheScreen();
    expect(screen.queryByText("Store unavailable, try later")).toBeNull();
  });

  async function timeOutPurchase(answer) {
    const { services } = await renderApp(FREE_SETTINGS);
    Object.assign(services.billingStore, { answer, delayMs: 40_000 });
    await pressControl("Buy once");
    await advanceTime(15_000);
    return services;
  }

  it("starts no second purchase while one that timed out is still open", async () => {
    const services = await timeOutPurchase("ok");
    await pressControl("Buy once");
    expect(services.billingStore.calls).toEqual(["buy"]);
  });

  it("stores a purchase that succeeds after its retry has timed out too", async () => {
    const services = await timeOutPurchase("ok");
    await pressControl("Buy once");
    await advanceTime(25_000);
    expect((await loadStoredState(services)).getEntitlement().purchased).toBe(true);
  });

  it("starts a new purchase once the one that timed out is cancelled", async () => {
    const services = await timeOutPurchase("cancelled");
    await advanceTime(25_000);
    await pressControl("Buy once");
    expect(services.billingStore.calls).toEqual(["buy", "buy"]);
  });

  it("can restore while a purchase that timed out is still open", async () => {
    const services = await timeOutPurchase("ok");
    await pressControl("Restore");
    expect(services.billingStore.calls).toEqual(["buy", "restore"]);
  });
});

describe("the end of the trial", () => {
  async function endTrialAndKeep(title) {
    const { services } = await renderApp(SCENARIOS.shelf);
    act(() => services.clock.advanceDays(8));
    await pressControl(title, "radio");
    await pressControl("Keep reading this one");
    return services;
  }

  it("locks every document but the chosen one", async () => {
    await endTrialAndKeep("The French Revolution");
    expect(screen.getAllByText(/Locked$/).map(({ props }) => props.children)).toEqual([
      "PDF · 38% · Locked",
      "DOCX · 71% · Locked",
    ]);
  });

  it("is not explained again after a relaunch", async () => {
    const services = await endTrialAndKeep("The French Revolution");
    screen.unmount();
    await renderApp(undefined, services);
    expect(screen.queryByText("Your trial has ended")).toBeNull();
  });

  it("keeps an earlier choice when the explanation is dismissed", async () => {
    const { services } = await renderApp({
      tier: "trialEnded",
      async seed({ stores }) {
        const earlierChoice = { hasExplainedTrialEnd: false, freeDocumentId: "chosen" };
        stores.updateEntitlement((entitlement) => ({ ...entitlement, ...earlierChoice }));
        return [];
      },
    });
    await pressControl("Dismiss");
    expect((await loadStoredState(services)).getEntitlement()).toMatchObject({
      hasExplainedTrialEnd: true,
      freeDocumentId: "chosen",
    });
  });

  it("holds the choice while the chosen document is in use", async () => {
    await endTrialAndKeep("The French Revolution");
    await pressControl(/^Lecture 6/);
    expect(screen.getByText("Keep reading this text")).toBeOnTheScreen();
    expect(screen.queryByText("Make this my free text")).toBeNull();
  });

  it("releases the choice once the chosen document is read from its body's start", async () => {
    await renderApp({
      tier: "trialEnded",
      async seed(context) {
        await SCENARIOS["shelf-body-finished"].seed(context);
        const freeDocumentId = context.stores.getLibrary().documents[0].id;
        context.stores.updateEntitlement((entitlement) => ({ ...entitlement, freeDocumentId }));
        return SCENARIOS["shelf-locked"].seed(context);
      },
    });
    await pressControl(/^Lecture 6/);
    expect(screen.getByText("Make this my free text")).toBeOnTheScreen();
  });

  it("releases the choice once the chosen document's exam has passed", async () => {
    const services = await endTrialAndKeep("Biology of the Cell");
    act(() => services.clock.advanceDays(3));
    await pressControl(/^Lecture 6/);
    expect(screen.getByText("Make this my free text")).toBeOnTheScreen();
  });
});
