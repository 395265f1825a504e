import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { pressControl, renderApp } from "@/app/testing/renderApp";
import { createTestSource } from "@/domain/document/testing/createTestDocument";

import { MEMBRANE_WORD_INDEX } from "../../../dev/samples/readerSamples";
import { createReaderScenario } from "../../../dev/scenarios/reader";
import { SHELF_SCENARIOS } from "../../../dev/scenarios/shelf";
import { getWordIndex, playFor } from "./testing/readerScreen";

const LEAD_IN_MS = 3000;
const LEAD_IN_NAME = /^Starting in \d/;

function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name });
}

function renderLeadIn(options?: Parameters<typeof createReaderScenario>[0]) {
  return renderApp(
    createReaderScenario({ wordIndex: MEMBRANE_WORD_INDEX, shouldAutoPlay: true, ...options }),
  );
}

it("plays after Continue and its breathing, without a tap on Play", async () => {
  await renderApp(SHELF_SCENARIOS["shelf-one-text"]);
  await pressControl("Continue");
  await pressControl(/^Skip/);

  await playFor(LEAD_IN_MS);

  expect(queryButton("Pause")).toBeOnTheScreen();
});

it("opens paused after Session setup", async () => {
  await renderApp(SHELF_SCENARIOS["session-setup"]);
  await pressControl("Start");
  await pressControl(/^Skip/);

  expect(queryButton("Play")).toBeOnTheScreen();
});

it.each(["spot", "line"] as const)("holds the resume word in %s, and then plays", async (mode) => {
  await renderLeadIn({ mode });
  expect(getWordIndex()).toBe(MEMBRANE_WORD_INDEX);
  expect(queryButton(LEAD_IN_NAME)).toBeOnTheScreen();

  await playFor(LEAD_IN_MS);

  expect(queryButton("Pause")).toBeOnTheScreen();
});

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

it.each<[string, (app: RenderedApp) => unknown]>([
  ["its button", () => pressControl(LEAD_IN_NAME)],
  ["a tap beside the words", ({ user }) => user.press(screen.getByTestId(/^spot-word-/))],
  ["a step back", () => pressControl("Back a sentence")],
  ["opening a sheet", () => pressControl("Look")],
  ["leaving the app", ({ services }) => act(() => services.appLifecycle.setForeground(false))],
])("the lead-in is cancelled by %s", async (_, interrupt) => {
  await interrupt(await renderLeadIn());

  await playFor(LEAD_IN_MS);

  expect(screen.getByLabelText("Play", { includeHiddenElements: true })).toBeOnTheScreen();
});

it("stays paused with a screen reader", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await renderLeadIn();
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);

  await playFor(LEAD_IN_MS);

  expect(queryButton("Play")).toBeOnTheScreen();
});

it("waits at a table", async () => {
  const createSource = () => createTestSource([{ kind: "tableRow", text: "Cell\tWidth" }, "End."]);
  await renderLeadIn({ createSource, wordIndex: 0 });

  await playFor(LEAD_IN_MS);

  expect(queryButton("Go on")).toBeOnTheScreen();
});

it("starts the voice in Page mode when reading aloud is on", async () => {
  const { services } = await renderLeadIn({ mode: "page", preferences: { isSpeechOn: true } });

  await playFor(LEAD_IN_MS);

  expect(services.speech.requests).not.toHaveLength(0);
});
