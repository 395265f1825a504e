import { createDeviceAudioSession } from "./createDeviceAudioSession";
import { createDeviceNoiseGraph } from "./createDeviceNoiseGraph";
import { createDeviceSpeech } from "./createDeviceSpeech";
import { createNoisePlayer } from "./createNoisePlayer";
import type { AudioServices } from "./types";

export function createDeviceAudioServices(): AudioServices {
  const audioSession = createDeviceAudioSession();
  return {
    speech: createDeviceSpeech(audioSession),
    noiseOutput: {
      createPlayer: (listener) => createNoisePlayer(createDeviceNoiseGraph, audioSession, listener),
    },
  };
}
