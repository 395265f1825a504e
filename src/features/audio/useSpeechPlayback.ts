import { useEffect, useEffectEvent, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useShowDialog } from "@/components/shared";
import { getSpeechSpeed } from "@/domain/speech/getSpeechSpeed";
import type { SpeechPassage } from "@/domain/speech/types";
import { useServices } from "@/stores";

import { createNarrator, type SpeechFailure } from "./createNarrator";

interface SpeechPlaybackOptions {
  /** Each new object is spoken from its first word; null stops the voice. */
  readonly passage: SpeechPassage | null;
  readonly wpm: number;
  readonly languageCode: string | null;
  readonly onWord: (wordIndex: number) => void;
  /** Every word of `passage` has been spoken. */
  readonly onDone: () => void;
  /** Speech has stopped, and the user has been shown the reason. */
  readonly onFailure: () => void;
  /** Speech has stopped because the system took the audio output. */
  readonly onInterruption: () => void;
}

/** Speaks `passage`. The caller chooses the passages, and so decides where reading stops. */
export function useSpeechPlayback(options: SpeechPlaybackOptions): void {
  const { passage, wpm, languageCode } = options;
  const { t } = useTranslation();
  const { speech } = useServices();
  const showDialog = useShowDialog();
  const narrator = useMemo(() => createNarrator(speech, languageCode), [speech, languageCode]);

  const handleWord = useEffectEvent(options.onWord);
  const handleDone = useEffectEvent(options.onDone);
  const handleInterruption = useEffectEvent(options.onInterruption);
  const handleFailure = useEffectEvent((failure: SpeechFailure) => {
    void showDialog({
      icon: "volume-mute-outline",
      title: t(`audio.speechFailure.${failure}.title`),
      message: t(`audio.speechFailure.${failure}.message`),
      confirmLabel: t("audio.speechFailure.confirm"),
      cancelLabel: null,
    });
    options.onFailure();
  });

  useEffect(() => narrator.setSpeed(getSpeechSpeed(wpm)), [narrator, wpm]);

  useEffect(() => {
    if (passage === null) return;
    narrator.play(passage, {
      onWord: (wordIndex) => handleWord(wordIndex),
      onDone: () => handleDone(),
      onFailure: (failure) => handleFailure(failure),
      onInterruption: () => handleInterruption(),
    });
    return narrator.stop;
  }, [narrator, passage]);
}
