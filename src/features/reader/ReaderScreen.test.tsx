import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { advanceTime, pressControl, renderApp } from "@/app/testing/renderApp";

import { MEMBRANE_WORD_INDEX } from "../../../dev/samples/readerSamples";
import { createReaderScenario, READER_SCENARIOS } from "../../../dev/scenarios/reader";
import { getWordIndex, loadStoredDocument, playFor } from "./testing/readerScreen";

const OSMOSIS_SENTENCE =
  "Osmosis is the movement of water across a membrane toward the side with more solute.";
const OSMOSIS_START_INDEX = 16;

describe.each(["spot", "line"] as const)("%s mode", (mode) => {
  const scenario = createReaderScenario({ mode, wordIndex: MEMBRANE_WORD_INDEX });

  it("opens paused on the resume word, inside its sentence", async () => {
    await renderApp(scenario);

    expect(getWordIndex()).toBe(MEMBRANE_WORD_INDEX);
    expect(screen.getByLabelText(OSMOSIS_SENTENCE)).toBeOnTheScreen();
  });

  it("plays from the start of the sentence and saves the word that it pauses on", async () => {
    const { services } = await renderApp(scenario);

    await pressControl("Play");
    expect(getWordIndex()).toBeLessThan(MEMBRANE_WORD_INDEX);
    await playFor(1000);
    await pressControl("Pause");

    expect(getWordIndex()).toBeGreaterThan(OSMOSIS_START_INDEX + 2);
    expect((await loadStoredDocument(services)).progress.progressWord).toBe(getWordIndex());
  });

  it("plays on a tap beside the words", async () => {
    const { user } = await renderApp(scenario);

    await user.press(screen.getByTestId(mode === "spot" ? /^spot-word-/ : "preceding-text"));

    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });

  it("gives a screen reader the sentence and not each word", async () => {
    await renderApp(scenario);

    expect(screen.queryByText("movement")).toBeNull();
  });

  it("highlights the current sentence", async () => {
    const { services } = await renderApp(scenario);

    await pressControl("Highlight this sentence");
    await pressControl(/^Definition/);

    const { study } = await loadStoredDocument(services);
    expect(study.highlights).toMatchObject([{ text: OSMOSIS_SENTENCE, tag: "definition" }]);
  });

  it("names the tag of a sentence that is already highlighted", async () => {
    await renderApp(scenario);

    await pressControl("Highlight this sentence");
    await pressControl(/^Definition/);

    expect(screen.getByRole("button", { name: "Highlighted: Definition" })).toBeOnTheScreen();
  });

  it("dismisses a toast when playback starts", async () => {
    await renderApp(scenario);
    await pressControl("Highlight this sentence");
    await pressControl(/^Definition/);

    await pressControl("Play");

    expect(screen.queryByText(/^New card/)).toBeNull();
  });

  it("follows the voice when reading aloud", async () => {
    const { services } = await renderApp(scenario);

    await pressControl("Read aloud", "switch");
    await playFor(600);

    expect(services.speech.requests.map(({ text }) => text)).toEqual([OSMOSIS_SENTENCE]);
    expect(getWordIndex()).toBeGreaterThan(OSMOSIS_START_INDEX);
  });
});

it("aligns a preceding right-to-left sentence to the right", async () => {
  await renderApp(READER_SCENARIOS["reader-right-to-left"]);

  expect(screen.getByTestId("preceding-text")).toHaveStyle({ textAlign: "right" });
});

describe("controls", () => {
  it("are hidden while Spot plays", async () => {
    await renderApp(READER_SCENARIOS["reader-spot"]);

    await pressControl("Play");

    expect(screen.getAllByRole("button")).toEqual([screen.getByRole("button", { name: "Pause" })]);
  });

  it("step back to the start of the sentence", async () => {
    await renderApp(READER_SCENARIOS["reader-spot"]);

    await pressControl("Back a sentence");

    expect(getWordIndex()).toBe(OSMOSIS_START_INDEX);
  });

  it("change the speed by 10 wpm and remember it", async () => {
    const { services } = await renderApp(READER_SCENARIOS["reader-spot"]);

    await pressControl("Increase speed");

    expect((await loadStoredDocument(services)).preferences.wpm).toBe(260);
  });

  it("offer the way back after a word is tapped", async () => {
    const { user } = await renderApp(READER_SCENARIOS["reader-spot"]);
    await user.press(screen.getByText("movement", { includeHiddenElements: true }));
    expect(getWordIndex()).toBe(OSMOSIS_START_INDEX + 3);

    await pressControl("Back to where I was");

    expect(getWordIndex()).toBe(MEMBRANE_WORD_INDEX);
  });

  it("show the source page", async () => {
    await renderApp(READER_SCENARIOS["reader-spot"]);

    expect(screen.getByText(/^p\. 87/)).toBeOnTheScreen();
  });

  it("hand the original file to another app", async () => {
    const { services } = await renderApp(createReaderScenario({ hasOriginal: true }));

    await pressControl("More");
    await pressControl("Open the original");

    expect(services.sharing.documentFiles).toMatchObject([{ fileName: "cells.pdf" }]);
  });
});

describe("stops", () => {
  it("shows a captioned figure and goes on with one tap", async () => {
    await renderApp(READER_SCENARIOS["reader-figures"]);
    await pressControl("Play");
    await playFor(800);
    expect(screen.getByText(/^Figure 4\.2/)).toBeOnTheScreen();

    await pressControl("Go on");
    await playFor(400);

    expect(screen.getByText("Paused for a table")).toBeOnTheScreen();
  });

  it("shows the sentence that introduced a figure", async () => {
    await renderApp(READER_SCENARIOS["reader-figures"]);

    await pressControl("Play");
    await playFor(800);

    expect(screen.getByText("Compare them.")).toBeOnTheScreen();
  });

  it("pauses at today's quota and plays on after Keep going", async () => {
    await renderApp(READER_SCENARIOS["reader-near-quota"]);
    await pressControl("Play");
    await playFor(3500);
    const targetWordIndex = getWordIndex();

    await pressControl("Keep going");

    expect(getWordIndex()).toBeGreaterThan(targetWordIndex);
  });

  it("offers to read a finished text from the start", async () => {
    await renderApp(READER_SCENARIOS["reader-one-word"]);
    await pressControl("Play");
    await playFor(200);

    await pressControl("Read from the start");

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });

  it("explains a missing text file, stores no session, and opens on a retry", async () => {
    const { services } = await renderApp(READER_SCENARIOS["reader-missing-text"]);
    expect(screen.getByText("Couldn’t open this text")).toBeOnTheScreen();
    expect((await loadStoredDocument(services)).study.sessions).toEqual([]);

    services.storageFaults.areFilesMissing = false;
    await pressControl("Try again");

    expect(getWordIndex()).toBe(0);
  });
});

describe("tiers", () => {
  it("falls back to Spot and silence when the stored choices are locked", async () => {
    await renderApp(
      createReaderScenario({ tier: "free", mode: "line", preferences: { isSpeechOn: true } }),
    );

    expect(screen.getByTestId("spot-word-0")).toBeOnTheScreen();
    expect(
      screen.getByRole("switch", { name: "Read aloud, in the full version" }),
    ).not.toBeChecked();
  });

  it("switches to Line at the same word after the trial is started from its lock", async () => {
    await renderApp(READER_SCENARIOS["reader-free"]);
    await pressControl("Look");

    await pressControl("Line, in the full version", "radio");
    await pressControl("Try everything free for 7 days");

    expect(
      screen.getByTestId(`line-pointer-${MEMBRANE_WORD_INDEX}`, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("keeps Line and speech available when the trial ends during the session", async () => {
    const { services } = await renderApp(READER_SCENARIOS["reader-line"]);

    await act(async () => services.clock.advanceDays(8));
    await pressControl("Read aloud", "switch");

    expect(services.speech.isSpeaking).toBe(true);
    expect(screen.getByTestId("line-sentence")).toBeOnTheScreen();
  });
});

describe("sound", () => {
  const WITH_NOISE = createReaderScenario({ preferences: { isNoiseOn: true } });

  it("stays silent after the background until Play is tapped", async () => {
    const { services } = await renderApp(WITH_NOISE);
    await act(async () => services.appLifecycle.setForeground(false));
    await act(async () => services.appLifecycle.setForeground(true));
    expect(services.noiseOutput.gain).toBeNull();

    await pressControl("Play");

    expect(services.noiseOutput.gain).toBeGreaterThan(0);
  });

  it("lowers the noise under speech", async () => {
    const { services } = await renderApp(WITH_NOISE);
    const fullGain = services.noiseOutput.gain!;

    await pressControl("Read aloud", "switch");

    expect(services.noiseOutput.gain).toBeLessThan(fullGain);
  });

  it("pauses reading for a call", async () => {
    const { services } = await renderApp(WITH_NOISE);
    await pressControl("Play");

    await act(async () => services.noiseOutput.interrupt());

    expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
  });
});

describe("ending", () => {
  it("closes the Session and opens Recall", async () => {
    const { services } = await renderApp(READER_SCENARIOS["reader-line"]);

    await pressControl("End the session");

    expect(screen.getByText("What stayed?")).toBeOnTheScreen();
    expect((await loadStoredDocument(services)).study.sessions).toMatchObject([
      { mode: "line", wpm: 250, endedAt: services.clock.now() },
    ]);
  });

  if (Platform.OS === "android") {
    async function pressBackButton() {
      await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
      await advanceTime();
    }

    it("takes two presses of the back button while a sheet is open", async () => {
      await renderApp(READER_SCENARIOS["reader-spot"]);
      await pressControl("Look");

      await pressBackButton();
      expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
      await pressBackButton();
      expect(screen.getByText("What stayed?")).toBeOnTheScreen();
    });
  }
});
