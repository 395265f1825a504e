import { useState } from "react";

import type { ReadingMode } from "@/domain/library/types";
import { useFeatureAccess } from "@/features/entitlement";
import { useStores } from "@/stores";

import type { Player } from "../playback/Player";

export interface ReadingSettings {
  readonly mode: ReadingMode;
  readonly isSpeechOn: boolean;
  readonly isLineLocked: boolean;
  readonly isSpeechLocked: boolean;
  readonly selectMode: (mode: ReadingMode) => void;
  readonly toggleSpeech: () => void;
  /** Falls back to silent reading for this session, without changing the preference. */
  readonly handleSpeechFailure: () => void;
}

/** The session's mode and speech. What was unlocked when it began stays so until it ends. */
export function useReadingSettings(player: Player, requestedMode: ReadingMode): ReadingSettings {
  const stores = useStores();
  const { canUse, requireFeature } = useFeatureAccess();
  const [initialAccess] = useState(() => ({
    lineMode: canUse({ feature: "lineMode" }),
    speech: canUse({ feature: "speech" }),
  }));
  const [mode, setMode] = useState(
    requestedMode === "line" && !initialAccess.lineMode ? "spot" : requestedMode,
  );
  const [isSpeechOn, setIsSpeechOn] = useState(
    () => initialAccess.speech && stores.getLibrary().preferences.isSpeechOn,
  );
  const isLineLocked =
    mode !== "line" && !initialAccess.lineMode && !canUse({ feature: "lineMode" });
  const isSpeechLocked = !isSpeechOn && !initialAccess.speech && !canUse({ feature: "speech" });

  function applyMode(nextMode: ReadingMode): void {
    player.pause();
    player.anchorAtPosition();
    setMode(nextMode);
    stores.updatePreferences({ defaultMode: nextMode });
  }

  function applySpeech(isOn: boolean): void {
    player.pause();
    setIsSpeechOn(isOn);
    stores.updatePreferences({ isSpeechOn: isOn });
    if (isOn && player.store.getState().stop === null) player.play();
  }

  return {
    mode,
    isSpeechOn,
    isLineLocked,
    isSpeechLocked,
    selectMode(nextMode) {
      if (nextMode === "line" && isLineLocked) {
        requireFeature({ feature: "lineMode" }, () => applyMode(nextMode));
      } else {
        applyMode(nextMode);
      }
    },
    toggleSpeech() {
      player.pause();
      if (isSpeechLocked) requireFeature({ feature: "speech" }, () => applySpeech(true));
      else applySpeech(!isSpeechOn);
    },
    handleSpeechFailure() {
      player.pause();
      setIsSpeechOn(false);
    },
  };
}
