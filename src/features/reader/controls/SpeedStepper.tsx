import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Stepper } from "@/components/primitives";
import { WPM_RANGE } from "@/domain/library/preferences";
import { getSpeechSpeed, MAX_SPEECH_WPM } from "@/domain/speech/getSpeechSpeed";
import { usePreference, useStores } from "@/stores";

/** A voice has no exact wpm, so with speech the value is a multiple of its normal speed. */
export function SpeedStepper({ isSpeechOn }: { readonly isSpeechOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const wpm = usePreference("wpm");
  const range = isSpeechOn ? { ...WPM_RANGE, max: MAX_SPEECH_WPM } : WPM_RANGE;

  function formatSpeechSpeed(value: number): string {
    return t("reader.playback.speechSpeed", { speed: getSpeechSpeed(value).toFixed(2) });
  }

  return (
    <Stepper
      label={t("reader.playback.speed")}
      value={Math.min(wpm, range.max)}
      range={range}
      unit={t(isSpeechOn ? "reader.playback.speechUnit" : "reader.playback.wpmUnit")}
      formatValue={isSpeechOn ? formatSpeechSpeed : undefined}
      onChange={(value) => stores.updatePreferences({ wpm: value })}
    />
  );
}
