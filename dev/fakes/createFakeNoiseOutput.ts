import type { NoiseListener, NoiseOutput } from "@/services/audio/types";

export interface FakeNoiseOutput extends NoiseOutput {
  /** When false, `play` reports an error. */
  isAvailable: boolean;
  /** The gain of the noise that is playing; null when none is. */
  readonly gain: number | null;
  /** Simulates an incoming call. */
  interrupt(): void;
}

export function createFakeNoiseOutput(): FakeNoiseOutput {
  let playback: { gain: number; listener: NoiseListener } | null = null;

  const output: FakeNoiseOutput = {
    isAvailable: true,
    get gain() {
      return playback?.gain ?? null;
    },
    createPlayer(listener) {
      function stop(): void {
        if (playback?.listener === listener) playback = null;
      }
      return {
        play(gain) {
          if (output.isAvailable) playback = { gain, listener };
          else listener.onError();
        },
        pause: stop,
        stop,
        close: stop,
      };
    },
    interrupt() {
      const listener = playback?.listener;
      playback = null;
      listener?.onInterruption();
    },
  };
  return output;
}
