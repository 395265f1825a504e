import { type SampleQueue, startNoiseStream } from "./startNoiseStream";
import type { AudioSession, AudioSessionLease, NoiseListener, NoisePlayer } from "./types";

const FADE_TIME_CONSTANT_SECONDS = 0.25;
const FADE_OUT_TIME_CONSTANT_SECONDS = 0.08;
/** Six time constants, after which the gain is more than 50 dB down. */
const FADE_OUT_MS = 6 * FADE_OUT_TIME_CONSTANT_SECONDS * 1000;

/** A sample queue that is connected to the output through a gain, which is 0 at first. */
export interface NoiseGraph {
  readonly context: {
    readonly currentTime: number;
    resume(): Promise<void>;
    suspend(): Promise<void>;
  };
  readonly gain: {
    setTargetAtTime(target: number, startTime: number, timeConstant: number): void;
    setValueAtTime(value: number, startTime: number): void;
  };
  readonly queue: SampleQueue;
  close(): Promise<void>;
}

/**
 * The public methods only record the requested state. `applyState` brings the graph into that
 * state, one transition at a time, so a call during a pending start cannot leave noise playing.
 */
export function createNoisePlayer(
  createGraph: () => NoiseGraph,
  audioSession: AudioSession,
  listener: NoiseListener,
): NoisePlayer {
  let state: "playing" | "fadingOut" | "stopped" = "stopped";
  let isClosed = false;
  let targetGain = 0;
  let graph: NoiseGraph | null = null;
  let lease: AudioSessionLease | null = null;
  let fadeOutTimer: ReturnType<typeof setTimeout> | undefined;
  let lastTransition = Promise.resolve();

  async function startOutput(): Promise<void> {
    if (lease === null) {
      lease = audioSession.acquire(handleInterruption);
      await lease.activation;
      if (graph === null) {
        graph = createGraph();
        startNoiseStream(graph.queue);
      }
      await graph.context.resume();
    }
    if (state !== "playing") return;
    graph?.gain.setTargetAtTime(targetGain, graph.context.currentTime, FADE_TIME_CONSTANT_SECONDS);
  }

  async function stopOutput(): Promise<void> {
    const stoppedGraph = graph;
    try {
      if (isClosed) {
        graph = null;
        await stoppedGraph?.close();
      } else if (lease !== null) {
        stoppedGraph?.gain.setValueAtTime(0, stoppedGraph.context.currentTime);
        await stoppedGraph?.context.suspend();
      }
    } catch {
      // The system has already stopped an output that can be neither suspended nor closed.
    }
    lease?.release();
    lease = null;
  }

  async function applyState(): Promise<void> {
    if (state === "stopped") return stopOutput();
    if (state === "fadingOut") {
      graph?.gain.setTargetAtTime(0, graph.context.currentTime, FADE_OUT_TIME_CONSTANT_SECONDS);
      return;
    }
    return startOutput();
  }

  function setState(nextState: typeof state): void {
    clearTimeout(fadeOutTimer);
    state = nextState;
    lastTransition = lastTransition.then(applyState).catch(handleError);
  }

  function stop(): void {
    setState("stopped");
  }

  function pause(): void {
    if (state !== "playing") return;
    setState("fadingOut");
    fadeOutTimer = setTimeout(stop, FADE_OUT_MS);
  }

  function handleInterruption(): void {
    stop();
    if (!isClosed) listener.onInterruption();
  }

  function handleError(): void {
    const wasPlaying = state === "playing";
    stop();
    if (wasPlaying) listener.onError();
  }

  return {
    play(gain) {
      if (isClosed) return;
      targetGain = gain;
      setState("playing");
    },
    pause,
    stop,
    close() {
      isClosed = true;
      if (state === "stopped") stop();
      else pause();
    },
  };
}
