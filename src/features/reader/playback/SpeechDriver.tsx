import { useStore } from "zustand";

import { useSpeechPlayback } from "@/features/audio";
import { usePreference } from "@/stores";

import type { Player } from "./Player";

interface SpeechDriverProps {
  readonly player: Player;
  readonly onFailure: () => void;
  readonly onInterruption: () => void;
}

/** Lets the voice move `player`. It is a component so that only it renders for each sentence. */
export function SpeechDriver({ player, onFailure, onInterruption }: SpeechDriverProps): null {
  const wpm = usePreference("wpm");
  const passage = useStore(player.store, (state) =>
    state.isPlaying && state.stop === null ? state.passage : null,
  );
  useSpeechPlayback({
    passage,
    wpm,
    languageCode: player.text.index.languageCode,
    onWord: player.advanceTo,
    onDone: () => passage && player.advanceTo(passage.startWordIndex + passage.words.length),
    onFailure,
    onInterruption,
  });
  return null;
}
