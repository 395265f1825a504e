import { AudioContext, GainNode } from "react-native-audio-api";

import type { NoiseGraph } from "./createNoisePlayer";

export function createDeviceNoiseGraph(): NoiseGraph {
  const context = new AudioContext();
  const gainNode = new GainNode(context, { gain: 0 });
  const source = context.createBufferQueueSource();
  source.connect(gainNode);
  gainNode.connect(context.destination);
  // Both arguments are required: the library rejects its own default offset of -1.
  source.start(0, 0);

  return {
    context,
    gain: gainNode.gain,
    queue: {
      sampleRate: context.sampleRate,
      enqueue(samples) {
        const buffer = context.createBuffer(1, samples.length, context.sampleRate);
        buffer.copyToChannel(samples, 0);
        source.enqueueBuffer(buffer);
      },
      setBufferEndedListener(listener) {
        source.onBufferEnded = listener;
      },
    },
    async close() {
      source.onBufferEnded = null;
      source.stop();
      await context.close();
    },
  };
}
