import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, Text } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";
import { COLORS } from "@/theme";

import type { FakeServices } from "../../../../dev/fakes/createFakeServices";
import { PAGE_SCENARIOS } from "../../../../dev/scenarios/page";

const HIDDEN = { includeHiddenElements: true };
const BOX_SIZE = 30;
const WORDS_PER_LINE = 10;
const OSMOSIS =
  "Osmosis is the movement of water across a membrane toward the side with more solute.";

function getWordBox(wordIndex: number) {
  const x = (wordIndex % WORDS_PER_LINE) * BOX_SIZE;
  const y = Math.floor(wordIndex / WORDS_PER_LINE) * BOX_SIZE;
  return { x, y, width: BOX_SIZE, height: BOX_SIZE };
}

function getWordIndex(text: { props: { testID?: string } }) {
  return Number(text.props.testID?.replace("word-", ""));
}

function createTouch(wordIndex: number) {
  const { x, y } = getWordBox(wordIndex);
  return { x: x + 5, y: y + 5, absoluteY: y + 5 };
}

function getCurrentPage() {
  return within(screen.getByTestId("current-page", HIDDEN));
}

async function dragOverWords(firstIndex: number, lastIndex: number, endState: State = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId("drag-on-page-0"), [
      { state: State.BEGAN, ...createTouch(firstIndex) },
      { state: State.ACTIVE, ...createTouch(firstIndex) },
      { state: State.ACTIVE, ...createTouch(lastIndex) },
      { state: endState, ...createTouch(lastIndex) },
    ]),
  );
  await advanceTime();
}

async function loadDocumentState(services: FakeServices) {
  const stores = await loadStoredState(services);
  const { id } = stores.getLibrary().documents.at(-1)!;
  return { ...stores.getStudy(id)!, progress: stores.getProgress(id)! };
}

beforeEach(() => {
  jest.spyOn(Text.prototype, "getBoundingClientRect").mockImplementation(function (this: Text) {
    return getWordBox(getWordIndex(this)) as DOMRect;
  });
});
afterEach(() => jest.restoreAllMocks());

describe("selection", () => {
  it("stores the dragged words as a highlight and draws it in the colour of its tag", async () => {
    const { services } = await renderApp(PAGE_SCENARIOS["page-start"]);

    await dragOverWords(36, 50);
    await pressControl(/^Definition/);

    const { highlights } = await loadDocumentState(services);
    expect(highlights).toMatchObject([{ startWord: 36, endWord: 51, text: OSMOSIS }]);
    expect(screen.getByTestId("word-50", HIDDEN)).toHaveStyle({ backgroundColor: "#D3E7FA" });
    expect(screen.getAllByTestId("highlight-definition", HIDDEN)).toHaveLength(3);
  });

  it("opens no sheet and leaves no mark when the system cancels the drag", async () => {
    await renderApp(PAGE_SCENARIOS["page-start"]);

    await dragOverWords(36, 50, State.CANCELLED);

    expect(screen.queryByRole("button", { name: /^Definition/ })).toBeNull();
    expect(screen.getByTestId("word-40", HIDDEN)).not.toHaveStyle({
      backgroundColor: COLORS.light.selection,
    });
  });

  it("renders only the added word when a selection grows", async () => {
    await renderApp(PAGE_SCENARIOS["page-start"]);
    const { handlers } = getByGestureTestId("drag-on-page-0");
    const sendTouch = (name: "onBegin" | "onStart" | "onUpdate", wordIndex: number) =>
      act(() => (handlers[name] as (event: object) => void)(createTouch(wordIndex)));
    sendTouch("onBegin", 36);
    sendTouch("onStart", 45);
    const renderText = jest.spyOn(Text.prototype, "render");

    sendTouch("onUpdate", 46);

    expect((renderText.mock.contexts as Text[]).map(getWordIndex)).toEqual([46]);
  });

  it("removes a tapped highlight", async () => {
    const { services } = await renderApp(PAGE_SCENARIOS["page-highlights"]);

    fireEvent.press(screen.getAllByTestId("highlight-date", HIDDEN)[0]!);
    await pressControl("Remove highlight");

    const { highlights } = await loadDocumentState(services);
    expect(highlights.map(({ tag }) => tag)).not.toContain("date");
  });
});

describe("without a drag", () => {
  it("highlights a sentence from the list", async () => {
    const { services } = await renderApp(PAGE_SCENARIOS["page-start"]);

    await pressControl("Highlight a sentence");
    await pressControl(OSMOSIS);
    await pressControl(/^Key point/);

    const { highlights } = await loadDocumentState(services);
    expect(highlights).toMatchObject([{ text: OSMOSIS, tag: "keypoint" }]);
  });

  it("lists the sentences and highlights of one block for a screen reader's action", async () => {
    await renderApp(PAGE_SCENARIOS["page-highlights"]);

    fireEvent(screen.getByLabelText(/^Osmosis is/), "accessibilityAction", {
      nativeEvent: { actionName: "highlight" },
    });
    await advanceTime();

    expect(screen.getByRole("button", { name: /^It costs the cell/ })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Every cell/ })).toBeNull();
    await pressControl(/^Definition/);
    expect(screen.getByRole("button", { name: "Remove highlight" })).toBeOnTheScreen();
  });
});

describe("pages", () => {
  it("keeps the next page mounted but hidden from screen readers", async () => {
    await renderApp(PAGE_SCENARIOS["page-layouts"]);

    expect(screen.getByLabelText("Tables, code and figures", HIDDEN)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Tables, code and figures")).toBeNull();
  });

  it("shows the mounted next page without rendering a word again, and announces it", async () => {
    await renderApp(PAGE_SCENARIOS["page-start"]);
    const renderText = jest.spyOn(Text.prototype, "render");

    fireEvent.press(screen.getByRole("button", { name: "Next page" }));
    await advanceTime(1);

    expect((renderText.mock.contexts as Text[]).map(getWordIndex).filter(Boolean)).toEqual([]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Page 2 of 3");
  });

  it("marks the resume word for a moment", async () => {
    await renderApp(PAGE_SCENARIOS["page-resume"]);
    const mark = { backgroundColor: COLORS.light.selection };
    expect(screen.getByTestId("word-1200", HIDDEN)).toHaveStyle(mark);

    await advanceTime(3_000);

    expect(screen.getByTestId("word-1200", HIDDEN)).not.toHaveStyle(mark);
  });

  it("saves the top visible word after a scroll", async () => {
    const { services } = await renderApp(PAGE_SCENARIOS["page-start"]);

    fireEvent.scroll(getCurrentPage().getByTestId("page-scroll-view"), {
      nativeEvent: { contentOffset: { y: 4 * BOX_SIZE + 5 } },
    });
    act(() => services.appLifecycle.setForeground(false));

    expect((await loadDocumentState(services)).progress.progressWord).toBe(40);
  });

  it("names the source page of the text and of a figure", async () => {
    await renderApp(PAGE_SCENARIOS["page-layouts"]);
    expect(screen.getByText("Original p. 11")).toBeOnTheScreen();

    await pressControl("Contents");
    await pressControl(/^Tables, code and figures,/);

    expect(screen.getByText("Figure on page 12 of the original")).toBeOnTheScreen();
  });
});

describe("Reread", () => {
  it("turns pages without a session or any progress", async () => {
    const { services } = await renderApp(PAGE_SCENARIOS["page-reread"]);

    await pressControl("Next page");
    expect(screen.getByText("Page 2 of 3")).toBeOnTheScreen();
    await pressControl("Back");

    expect(await loadDocumentState(services)).toMatchObject({
      sessions: [],
      progress: { progressWord: 0, readRanges: [] },
    });
  });

  it("shows only the highlight's page of a locked document", async () => {
    await renderApp(PAGE_SCENARIOS["page-reread-locked"]);

    expect(screen.getByLabelText(/^Larger molecules/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Next page" })).toBeDisabled();
    expect(screen.getByText(/Only this page is open/)).toBeOnTheScreen();
  });
});

describe("contents", () => {
  it("shows the progress of each chapter and which one is current", async () => {
    await renderApp(PAGE_SCENARIOS["page-resume"]);

    await pressControl("Contents");

    expect(screen.getByRole("button", { name: "The plasma membrane, Read" })).toBeOnTheScreen();
    expect(screen.getByText(/^You are here · 50% read/)).toBeOnTheScreen();
  });

  it.each([
    [
      "read",
      "Genes at work",
      [
        { start: 0, end: 1_200 },
        { start: 3_200, end: 4_000 },
      ],
    ],
    ["unread", "The plasma membrane", [{ start: 800, end: 1_200 }]],
  ])("marks a chapter as %s", async (_, title, expected) => {
    const { services } = await renderApp(PAGE_SCENARIOS["page-resume"]);

    await pressControl("Contents");
    await pressControl(`Mark “${title}” as read`, "checkbox");

    expect((await loadDocumentState(services)).progress.readRanges).toEqual(expected);
  });

  it("restores a chapter's partial progress on Undo", async () => {
    const { services } = await renderApp(PAGE_SCENARIOS["page-resume"]);

    await pressControl("Contents");
    await pressControl("Mark “Cell structure” as read", "checkbox");
    await pressControl(/Undo$/);

    const { progress } = await loadDocumentState(services);
    expect(progress.readRanges).toEqual([{ start: 0, end: 1_200 }]);
  });

  it("explains a page that does not exist, and goes to one that does", async () => {
    await renderApp(PAGE_SCENARIOS["page-layouts"]);
    await pressControl("Contents");

    fireEvent.changeText(screen.getByLabelText("Go to page"), "3");
    await pressControl("Go");
    expect(screen.getByText("There’s no such page. Try 11 to 14.")).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText("Go to page"), "13");
    await pressControl("Go");

    expect(screen.getByText("Original p. 13")).toBeOnTheScreen();
  });
});
