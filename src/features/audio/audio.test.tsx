import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";
import type { SourceBlock } from "@/domain/document";
import { createTestSource } from "@/domain/document/testing/createTestDocument";

import type { FakeServices } from "../../../dev/fakes/createFakeServices";
import { AUDIO_SCENARIOS } from "../../../dev/scenarios/audio";
import { createReaderScenario } from "../../../dev/scenarios/reader";

const SENTENCES = "Cells divide by mitosis. Neurons rarely do.";
/** A speed of 0.6, at which a word lasts 571 ms: longer than the 500 ms that a press takes. */
const SLOW_WPM = 100;
const WORD_MS = 572;

async function openReader(
  mode: "spot" | "line" | "page",
  preferences: object,
  blocks: (string | SourceBlock)[] = [SENTENCES],
) {
  const { services } = await renderApp(
    createReaderScenario({
      mode,
      createSource: () => createTestSource(blocks, { languageCode: "en" }),
      preferences: { wpm: SLOW_WPM, ...preferences },
    }),
  );
  return services;
}

async function advanceWords(wordCount: number) {
  for (let count = 0; count < wordCount; count++) await advanceTime(WORD_MS);
}

async function loadDocumentState(services: FakeServices) {
  const stores = await loadStoredState(services);
  const { id } = stores.getLibrary().documents[0]!;
  return { ...stores.getStudy(id)!, ...stores.getProgress(id)! };
}

const getSpokenTexts = ({ speech }: FakeServices) => speech.requests.map(({ text }) => text);

describe("reading aloud", () => {
  it("is switched on in Session setup", async () => {
    const { services } = await renderApp(AUDIO_SCENARIOS["audio-setup"]);
    await pressControl("Breathe first", "switch");

    await pressControl("Read aloud", "switch");
    await pressControl("Start");
    await pressControl("Play");

    expect(getSpokenTexts(services)).toEqual(["The plasma membrane"]);
  });

  it.each([
    ["spot", "spot-word"],
    ["line", "line-pointer"],
  ] as const)("moves %s mode with the voice", async (mode, testId) => {
    await openReader(mode, { isSpeechOn: true });

    await pressControl("Play");
    await advanceWords(3);

    expect(screen.getByTestId(`${testId}-3`)).toBeOnTheScreen();
  });

  it.each(["spot", "line", "page"] as const)(
    "counts the spoken words as read in %s mode",
    async (mode) => {
      const services = await openReader(mode, {});

      await pressControl("Read aloud", "switch");
      await advanceWords(9);

      expect(getSpokenTexts(services)).toEqual(["Cells divide by mitosis.", "Neurons rarely do."]);
      expect(services.speech.isSpeaking).toBe(false);
      expect((await loadDocumentState(services)).readRanges).toEqual([{ start: 0, end: 7 }]);
    },
  );

  it("advances by sentence with an engine that has no word events", async () => {
    const { speech } = await openReader("spot", { isSpeechOn: true });
    speech.engine = "noWordEvents";

    await pressControl("Play");
    await advanceWords(3);
    expect(screen.getByTestId("spot-word-0")).toBeOnTheScreen();
    await advanceWords(2);

    expect(screen.getByTestId("spot-word-4")).toBeOnTheScreen();
  });

  it("resumes from the word at which it was paused", async () => {
    const services = await openReader("line", { isSpeechOn: true });
    await pressControl("Play");
    await advanceTime(WORD_MS - 200);

    await pressControl("Pause");
    expect(services.speech.isSpeaking).toBe(false);
    await pressControl("Play");

    expect(getSpokenTexts(services)).toEqual(["Cells divide by mitosis.", "divide by mitosis."]);
  });

  it("follows the speed control while it speaks", async () => {
    const { speech } = await openReader("line", { isSpeechOn: true, wpm: 130 });
    await pressControl("Play");

    await pressControl("Increase speed");
    await advanceTime(400);

    expect(speech.requests[1]!.speed).toBe(0.8);
  });

  it("passes over a note and stops at a captioned figure", async () => {
    const services = await openReader("spot", { isSpeechOn: true }, [
      "Cells divide.",
      { kind: "note", text: "See chapter two." },
      "Neurons do not.",
      { kind: "figure", text: "A neuron", isCaptioned: true },
      "They last.",
    ]);

    await pressControl("Play");
    await advanceWords(9);
    expect(getSpokenTexts(services)).toEqual(["Cells divide.", "Neurons do not."]);
    await pressControl("Go on");

    expect(getSpokenTexts(services).at(-1)).toBe("They last.");
  });

  it.each([
    ["This phone has no voice yet", { voices: [] }],
    [
      "No voice for this language",
      { voices: [{ identifier: "en-us-network", languageTag: "en-US", isEnhanced: true }] },
    ],
    ["The voice didn’t start", { engine: "silent" }],
  ])("shows %j and leaves silent reading working", async (expectedTitle, overrides) => {
    const { speech } = await openReader("spot", { isSpeechOn: true });
    Object.assign(speech, overrides);

    await pressControl("Play");
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    await pressControl("Read silently");
    await pressControl("Play");
    for (let count = 0; count < 20; count++) await advanceTime(100);

    expect(screen.getByTestId(/^spot-word-[1-6]$/)).toBeOnTheScreen();
    expect(speech.isSpeaking).toBe(false);
  });
});

describe("noise", () => {
  it("is off by default", async () => {
    const { noiseOutput } = await openReader("page", {});

    expect(noiseOutput.gain).toBeNull();
  });

  it("is stored on a session in which it was switched on and off again", async () => {
    const services = await openReader("page", {});
    await pressControl("More");

    await pressControl("Pink noise", "switch");
    expect(services.noiseOutput.gain).toBeGreaterThan(0);
    await pressControl("Pink noise", "switch");
    expect(services.noiseOutput.gain).toBeNull();
    await pressControl("Dismiss");
    await pressControl("End the session");

    expect((await loadDocumentState(services)).sessions).toMatchObject([{ noiseOn: true }]);
  });

  it("switches itself off with a message when the output cannot start", async () => {
    const { noiseOutput } = await openReader("page", {});
    noiseOutput.isAvailable = false;
    await pressControl("More");

    await pressControl("Pink noise", "switch");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Couldn’t start the noise/),
    );
    expect(screen.getByRole("switch", { name: "Pink noise" })).not.toBeChecked();
  });

  it("opens the note with the gain, the harm, the variation and the sources", async () => {
    await openReader("page", {});
    await pressControl("More");

    await pressControl(/^Why pink noise/);

    for (const text of [/small average gain/, /Worse for others/, /varies widely/, /^Nigg/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe("speech and noise together", () => {
  async function startListening() {
    const services = await openReader("line", { isSpeechOn: true, isNoiseOn: true });
    await pressControl("Play");
    expect(services.speech.isSpeaking).toBe(true);
    expect(services.noiseOutput.gain).toBeGreaterThan(0);
    return services;
  }

  it.each([
    ["the noise is interrupted", ({ noiseOutput }: FakeServices) => noiseOutput.interrupt()],
    ["the voice is interrupted", ({ speech }: FakeServices) => speech.interrupt()],
    [
      "the app visits the background",
      ({ appLifecycle }: FakeServices) => {
        appLifecycle.setForeground(false);
        appLifecycle.setForeground(true);
      },
    ],
  ])("stop when %s, and resume on Play", async (_, interrupt) => {
    const services = await startListening();

    act(() => interrupt(services));
    await advanceWords(2);
    expect(services.speech.isSpeaking).toBe(false);
    expect(services.noiseOutput.gain).toBeNull();
    await pressControl("Play");

    expect(services.speech.isSpeaking).toBe(true);
    expect(services.noiseOutput.gain).toBeGreaterThan(0);
  });

  it.each([
    ["the session is ended", () => pressControl("End the session")],
    ["the app is unmounted", () => screen.unmount()],
  ])("stop when %s", async (_, endSession) => {
    const { speech, noiseOutput } = await startListening();

    await endSession();

    expect(speech.isSpeaking).toBe(false);
    expect(noiseOutput.gain).toBeNull();
  });
});
