import { createNoisePlayer, type NoiseGraph } from "@/services/audio/createNoisePlayer";
import type { AudioSession, NoiseOutput } from "@/services/audio/types";

/** A browser has no audio session to activate, and reports no interruptions. */
const BROWSER_AUDIO_SESSION: AudioSession = {
  acquire: () => ({ activation: Promise.resolve(), release: () => undefined }),
};

/** Keeps a buffer's start ahead of the audio thread, which would otherwise start it late. */
const SCHEDULING_MARGIN_SECONDS = 0.05;

/** Web Audio has no queue node, so each buffer is scheduled at the end of the previous one. */
function createBrowserNoiseGraph(): NoiseGraph {
  const context = new AudioContext();
  const { sampleRate } = context;
  const gainNode = new GainNode(context, { gain: 0 });
  gainNode.connect(context.destination);
  let nextStartFrame = 0;
  let onBufferEnded: (() => void) | null = null;

  return {
    context,
    gain: gainNode.gain,
    queue: {
      sampleRate,
      enqueue(samples) {
        const buffer = context.createBuffer(1, samples.length, sampleRate);
        buffer.copyToChannel(samples, 0);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.onended = () => onBufferEnded?.();
        source.connect(gainNode);
        const earliestTime = context.currentTime + SCHEDULING_MARGIN_SECONDS;
        const startFrame = Math.max(nextStartFrame, Math.ceil(earliestTime * sampleRate));
        source.start(startFrame / sampleRate);
        nextStartFrame = startFrame + samples.length;
      },
      setBufferEndedListener(listener) {
        onBufferEnded = listener;
      },
    },
    async close() {
      onBufferEnded = null;
      await context.close();
    },
  };
}

export function createBrowserNoiseOutput(): NoiseOutput {
  return {
    createPlayer: (listener) =>
      createNoisePlayer(createBrowserNoiseGraph, BROWSER_AUDIO_SESSION, listener),
  };
}
