import fc from "fast-check";

import { createPinkNoiseGenerator } from "@/domain/noise/createPinkNoiseGenerator";

import { createDeviceAudioServices } from "./createDeviceAudioServices";
import { audioSystem, emitSystemEvent, resetAudioSystem } from "./testing/audioApiDouble";

jest.mock("react-native-audio-api", () => jest.requireActual("./testing/audioApiDouble"));
jest.mock("expo-speech", () => jest.requireActual("./testing/expoSpeechDouble"));

const RELEASED = { hasAudioFocus: false, isSessionActive: false, listeners: new Map() };

function setUp() {
  const listener = { onInterruption: jest.fn(), onError: jest.fn() };
  return { listener, player: createDeviceAudioServices().noiseOutput.createPlayer(listener) };
}

async function startPlaying() {
  const fixture = setUp();
  fixture.player.play(0.1);
  await jest.runAllTimersAsync();
  return { ...fixture, context: audioSystem.contexts[0]! };
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioSystem();
});

describe("play", () => {
  it("fades in from silence and takes audio focus", async () => {
    const { context } = await startPlaying();

    expect(context.isAudible).toBe(true);
    expect(context.gainNode!.events).toEqual([
      { value: 0, isFade: false },
      { value: 0.1, isFade: true },
    ]);
    expect(audioSystem.hasAudioFocus).toBe(true);
  });

  it("keeps eight half-second buffers queued", async () => {
    const { context } = await startPlaying();

    for (let count = 0; count < 3; count++) context.source.playBuffer();

    expect(context.source.queue.map(({ length }) => length)).toEqual(Array(8).fill(22_050));
  });

  it("queues one continuous stream across refills", async () => {
    const createSequence =
      (value = 0) =>
      () =>
        (value = (value + Math.SQRT2) % 1);
    const { random } = Math;
    // Not a spy, which would record each of the million calls.
    Math.random = createSequence();
    const { context } = await startPlaying();
    Math.random = random;
    const expectedSamples = new Float32Array(10 * 22_050);
    createPinkNoiseGenerator(createSequence()).fillBuffer(expectedSamples);

    const playedSamples = Array.from({ length: 10 }, () => [...context.source.playBuffer()]).flat();

    expect(playedSamples.findIndex((sample, index) => sample !== expectedSamples[index])).toBe(-1);
  });

  it("fades to a new gain", async () => {
    const { player, context } = await startPlaying();

    player.play(0.04);
    await jest.runAllTimersAsync();

    expect(context.gainNode!.events.at(-1)).toEqual({ value: 0.04, isFade: true });
  });

  it.each(["isActivationRefused", "isDriverBroken"] as const)(
    "reports an error when %s, and can be retried",
    async (fault) => {
      const { player, listener } = setUp();
      audioSystem[fault] = true;
      player.play(0.1);
      await jest.runAllTimersAsync();
      expect(listener.onError).toHaveBeenCalledTimes(1);
      expect(audioSystem).toMatchObject(RELEASED);

      audioSystem[fault] = false;
      player.play(0.1);
      await jest.runAllTimersAsync();

      expect(audioSystem.contexts.map(({ isAudible }) => isAudible)).toEqual([true]);
    },
  );
});

describe("pause", () => {
  it("fades out before it releases the output", async () => {
    const { player, context } = await startPlaying();

    player.pause();
    await jest.advanceTimersByTimeAsync(400);
    expect(context.gainNode!.events.at(-1)).toEqual({ value: 0, isFade: true });
    expect(context.state).toBe("running");
    await jest.runAllTimersAsync();

    expect(context.state).toBe("suspended");
    expect(audioSystem).toMatchObject(RELEASED);
  });
});

describe("stop", () => {
  it("mutes the output without a timer", async () => {
    const { player, context } = await startPlaying();

    player.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(context.gainNode!.events.at(-1)).toEqual({ value: 0, isFade: false });
  });
});

describe("close", () => {
  it("frees the context, audio focus and the session", async () => {
    const { player, context } = await startPlaying();

    player.close();
    await jest.runAllTimersAsync();

    expect(context.state).toBe("closed");
    expect(context.source).toMatchObject({ onBufferEnded: null, isStarted: false });
    expect(audioSystem).toMatchObject(RELEASED);
  });

  it.each([0, 10, 30])("makes no sound when it comes %i ms into start-up", async (delayMs) => {
    const { player } = setUp();
    player.play(0.1);
    await jest.advanceTimersByTimeAsync(delayMs);

    player.close();
    await jest.runAllTimersAsync();

    const gainEvents = audioSystem.contexts.flatMap(({ gainNode }) => gainNode!.events);
    expect(gainEvents.filter(({ value }) => value > 0)).toEqual([]);
    expect(audioSystem.contexts.filter(({ state }) => state !== "closed")).toEqual([]);
    expect(audioSystem).toMatchObject(RELEASED);
  });

  it("creates no context when the noise never played", async () => {
    setUp().player.close();
    await jest.runAllTimersAsync();

    expect(audioSystem.contexts).toEqual([]);
  });
});

describe("system events", () => {
  it.each([
    ["interruption", { type: "began" }],
    ["routeChange", { reason: "OldDeviceUnavailable" }],
  ])("stops on %s %j", async (name, event) => {
    const { listener, context } = await startPlaying();

    emitSystemEvent(name, event);
    await jest.runAllTimersAsync();

    expect(listener.onInterruption).toHaveBeenCalledTimes(1);
    expect(context.isAudible).toBe(false);
    expect(audioSystem).toMatchObject(RELEASED);
  });

  it.each([
    ["interruption", { type: "ended" }],
    ["routeChange", { reason: "NewDeviceAvailable" }],
  ])("keeps playing on %s %j", async (name, event) => {
    const { context } = await startPlaying();

    emitSystemEvent(name, event);
    await jest.runAllTimersAsync();

    expect(context.isAudible).toBe(true);
  });
});

it("ends in the last requested state, with one context, after any sequence of calls", async () => {
  const step = fc.record({
    method: fc.constantFrom("play", "play", "pause", "stop", "close"),
    delayMs: fc.constantFrom(0, 10, 30, 490, 1000),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 8 }), async (steps) => {
      resetAudioSystem();
      const { player, listener } = setUp();
      for (const { method, delayMs } of steps) {
        player[method](0.1);
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      await jest.runAllTimersAsync();

      const isClosed = steps.some(({ method }) => method === "close");
      const isPlaying = !isClosed && steps.at(-1)!.method === "play";
      const [context, ...extraContexts] = audioSystem.contexts;
      expect(extraContexts).toEqual([]);
      expect(context?.isAudible ?? false).toBe(isPlaying);
      if (context) expect(context.state === "closed").toBe(isClosed);
      expect(audioSystem).toMatchObject({ hasAudioFocus: isPlaying, isSessionActive: isPlaying });
      expect(listener.onError).not.toHaveBeenCalled();
    }),
    { seed: 8, numRuns: 60 },
  );
});
