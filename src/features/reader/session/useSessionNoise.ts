import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useNoise } from "@/features/audio";
import { usePreference } from "@/stores";

import type { Player } from "../playback/Player";

interface SessionNoise {
  /** Pauses reading and silences the noise, for a call or the app leaving the foreground. */
  readonly handleInterruption: () => void;
  readonly resumeNoise: () => void;
}

export function useSessionNoise(player: Player, isSpeechOn: boolean): SessionNoise {
  const isNoiseOn = usePreference("isNoiseOn");
  const noiseVolume = usePreference("noiseVolume");
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const [isSuspended, setIsSuspended] = useState(false);
  // Switching the noise on again must play it, and that switch is in a sheet outside the screen.
  if (isSuspended && !isNoiseOn) setIsSuspended(false);

  function handleInterruption(): void {
    player.pause();
    setIsSuspended(true);
  }

  useEffect(
    () =>
      player.store.subscribe((state, previous) => {
        if (state.isPlaying && !previous.isPlaying) setIsSuspended(false);
      }),
    [player],
  );

  useNoise({
    isEnabled: isNoiseOn && !isSuspended,
    volume: noiseVolume,
    isDucked: isSpeechOn && isPlaying,
    onInterruption: handleInterruption,
  });

  return { handleInterruption, resumeNoise: () => setIsSuspended(false) };
}
