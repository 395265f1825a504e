import { Platform } from "react-native";

import { createDeviceAudioServices } from "./createDeviceAudioServices";
import { audioSystem, emitSystemEvent, resetAudioSystem } from "./testing/audioApiDouble";
import { finishUtterance, resetSpeechEngine, speechEngine } from "./testing/expoSpeechDouble";

jest.mock("react-native-audio-api", () => jest.requireActual("./testing/audioApiDouble"));
jest.mock("expo-speech", () => jest.requireActual("./testing/expoSpeechDouble"));

const voice = { identifier: "de-de-x-nfh-local", languageTag: "de-DE", isEnhanced: false };
const request = { text: "Zellen teilen sich.", voice, speed: 1 };

const flushNativeCalls = () => jest.advanceTimersByTimeAsync(200);

function setUp() {
  const events: string[] = [];
  const listener = {
    onBoundary: (charIndex: number) => events.push(`boundary ${charIndex}`),
    onDone: () => events.push("done"),
    onError: () => events.push("error"),
    onInterruption: () => events.push("interruption"),
  };
  return { ...createDeviceAudioServices(), listener, events };
}

async function startSpeaking(speed = 1) {
  const fixture = setUp();
  fixture.speech.speak({ ...request, speed }, fixture.listener);
  await flushNativeCalls();
  const utterance = speechEngine.queue[0]!;
  utterance.onStart();
  return { ...fixture, utterance };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioSystem();
  resetSpeechEngine();
});

describe("getVoices", () => {
  it("returns the engine's voices", async () => {
    speechEngine.loadVoices = async () => [
      { identifier: "anna", name: "Anna", language: "de-DE", quality: "Enhanced" },
    ];

    expect(await setUp().speech.getVoices()).toEqual([
      { identifier: "anna", languageTag: "de-DE", isEnhanced: true },
    ]);
  });

  it.each([
    ["rejects", () => Promise.reject(new Error("Unable to get voices"))],
    ["never initialises", () => new Promise<object[]>(() => undefined)],
  ])("returns no voices when the engine %s", async (_, loadVoices) => {
    speechEngine.loadVoices = loadVoices;

    const voices = setUp().speech.getVoices();
    await jest.advanceTimersByTimeAsync(5000);

    expect(await voices).toEqual([]);
  });
});

describe("speak", () => {
  it("passes a bare language code, the voice identifier and the rate", async () => {
    const { utterance } = await startSpeaking();

    expect(utterance).toMatchObject({ language: "de", voice: voice.identifier, rate: 1 });
  });

  it.each([
    { speed: 0.6, ios: 0.6, android: 0.6 },
    { speed: 2, ios: 1.2, android: 2 },
  ])("converts speed $speed to the platform's rate", async ({ speed, ios, android }) => {
    const { utterance } = await startSpeaking(speed);

    expect(utterance.rate).toBe(Platform.select({ ios, android }));
  });

  it("speaks only once the shared playback session is active", async () => {
    const { speech, listener } = setUp();

    speech.speak(request, listener);
    await jest.advanceTimersByTimeAsync(1);
    expect(speechEngine.queue).toEqual([]);
    await flushNativeCalls();

    expect(audioSystem.sessionOptions).toEqual({ iosCategory: "playback", iosMode: "default" });
    expect(audioSystem.isSessionActive).toBe(true);
    expect(speechEngine.queue[0]!.useApplicationAudioSession).toBeUndefined();
  });

  it("reports word boundaries and the end of an utterance of any duration", async () => {
    const { utterance, events } = await startSpeaking();

    utterance.onBoundary({ charIndex: 7, charLength: 6 });
    await jest.advanceTimersByTimeAsync(60_000);
    finishUtterance();

    expect(events).toEqual(["boundary 7", "done"]);
  });

  it("keeps the session, and adds no delay, between two passages", async () => {
    const { speech, listener } = await startSpeaking();

    finishUtterance();
    speech.stop();
    speech.speak(request, listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(speechEngine.queue).toHaveLength(1);
    expect(audioSystem.hasAudioFocus).toBe(true);
  });

  it("keeps one utterance in flight during rapid toggling", async () => {
    const { speech, listener, events } = setUp();

    for (const delayMs of [0, 5, 25, 0, 45, 15]) {
      speech.stop();
      speech.speak(request, listener);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    speech.speak({ ...request, text: "Last." }, listener);
    await flushNativeCalls();

    expect(speechEngine.queue.map(({ text }) => text)).toEqual(["Last."]);
    expect(audioSystem.isSessionActive).toBe(true);
    expect(events).toEqual([]);
  });
});

describe("stop", () => {
  it("ignores the callbacks that arrive late", async () => {
    const { speech, events } = await startSpeaking();

    speech.stop();
    await jest.runAllTimersAsync();

    expect(speechEngine.queue).toEqual([]);
    expect(events).toEqual([]);
  });

  it("releases audio focus and the session", async () => {
    const { speech } = await startSpeaking();

    speech.stop();
    await flushNativeCalls();

    expect(audioSystem).toMatchObject({ hasAudioFocus: false, isSessionActive: false });
    expect(audioSystem.listeners.size).toBe(0);
  });

  it("prevents speech when it is called while the session activates", async () => {
    const { speech, listener, events } = setUp();
    speech.speak(request, listener);
    await jest.advanceTimersByTimeAsync(5);

    speech.stop();
    await jest.runAllTimersAsync();

    expect(speechEngine.utterances).toEqual([]);
    expect(audioSystem.isSessionActive).toBe(false);
    expect(events).toEqual([]);
  });

  it("leaves the session active while noise plays", async () => {
    const { speech, noiseOutput, listener } = await startSpeaking();
    noiseOutput.createPlayer(listener).play(0.1);
    await flushNativeCalls();

    speech.stop();
    await flushNativeCalls();

    expect(audioSystem).toMatchObject({ hasAudioFocus: true, isSessionActive: true });
  });
});

describe("failure", () => {
  it("reports an engine that does not start within 5 s and discards the utterance", async () => {
    const { speech, listener, events } = setUp();

    speech.speak(request, listener);
    await jest.advanceTimersByTimeAsync(4999);
    expect(events).toEqual([]);
    await jest.runAllTimersAsync();

    expect(events).toEqual(["error"]);
    expect(speechEngine.queue).toEqual([]);
  });

  it("reports an engine error once", async () => {
    const { utterance, events } = await startSpeaking();

    utterance.onError(new Error());
    await jest.runAllTimersAsync();

    expect(events).toEqual(["error"]);
  });

  it("speaks again after the system has refused the session", async () => {
    const { speech, listener, events } = setUp();
    audioSystem.isActivationRefused = true;
    speech.speak(request, listener);
    await flushNativeCalls();

    audioSystem.isActivationRefused = false;
    speech.speak(request, listener);
    await flushNativeCalls();

    expect(events).toEqual(["error"]);
    expect(speechEngine.utterances).toHaveLength(1);
  });
});

describe("interruption", () => {
  it("stops for a call", async () => {
    const { events } = await startSpeaking();

    emitSystemEvent("interruption", { type: "began" });
    await jest.runAllTimersAsync();

    expect(events).toEqual(["interruption"]);
    expect(speechEngine.queue).toEqual([]);
  });

  it("reports an utterance that the system stopped", async () => {
    const { utterance, events } = await startSpeaking();

    utterance.onStopped();
    await jest.runAllTimersAsync();

    expect(events).toEqual(["interruption"]);
  });
});
