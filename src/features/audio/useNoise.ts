import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/shared";
import { getNoiseGain } from "@/domain/noise/getNoiseGain";
import type { NoisePlayer } from "@/services/audio/types";
import { useServices, useStores } from "@/stores";

interface NoiseOptions {
  readonly isEnabled: boolean;
  /** From 0 to 1. */
  readonly volume: number;
  readonly isDucked: boolean;
  /**
   * The system took the audio output, or the app left the foreground. The caller sets `isEnabled`
   * to false until the user resumes.
   */
  readonly onInterruption: () => void;
}

/** Plays pink noise while `isEnabled` is true and the calling component is mounted. */
export function useNoise({ isEnabled, volume, isDucked, onInterruption }: NoiseOptions): void {
  const { t } = useTranslation();
  const { noiseOutput, appLifecycle } = useServices();
  const stores = useStores();
  const showToast = useShowToast();
  const playerRef = useRef<NoisePlayer>(null);

  const handleInterruption = useEffectEvent(onInterruption);
  const handleError = useEffectEvent(() => {
    stores.updatePreferences({ isNoiseOn: false });
    showToast({ message: t("audio.noise.error") });
  });

  useEffect(() => {
    const player = noiseOutput.createPlayer({
      onInterruption: () => handleInterruption(),
      onError: () => handleError(),
    });
    playerRef.current = player;
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
      if (isForeground) return;
      player.stop();
      handleInterruption();
    });
    return () => {
      unsubscribe();
      player.close();
    };
  }, [noiseOutput, appLifecycle]);

  const gain = getNoiseGain(volume, isDucked);
  useEffect(() => {
    if (isEnabled) playerRef.current?.play(gain);
    else playerRef.current?.pause();
  }, [isEnabled, gain]);
}
