import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

import type { Session } from "@/domain/study/types";
import { usePreference } from "@/stores";

import type { ReadingSession } from "./ReadingSession";
import type { ReadingSettings } from "./useReadingSettings";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Runs `session` while the Reader is mounted. Returns the function that ends it and opens Recall. */
export function useSessionLifecycle(
  session: ReadingSession,
  { mode, isSpeechOn }: ReadingSettings,
  breathingMin: Session["breathingMin"],
): () => void {
  const navigation = useNavigation<ScreenProps<"Reader">["navigation"]>();
  const preferredWpm = usePreference("wpm");
  const noiseOn = usePreference("isNoiseOn");
  const wpm = mode === "page" || isSpeechOn ? null : preferredWpm;

  useKeepAwake("reader", { suppressDeactivateWarnings: true });

  useEffect(() => session.updateSettings({ mode, wpm, noiseOn }), [session, mode, wpm, noiseOn]);

  useEffect(() => {
    session.start(breathingMin);
    return () => session.end();
  }, [session, breathingMin]);

  useEffect(() => navigation.addListener("blur", session.player.pause), [navigation, session]);

  function openRecall(): void {
    navigation.replace("Recall", { documentId: session.documentId, sessionId: session.id });
  }

  // Every way out passes here, including `openRecall`. An open sheet takes the back button first.
  usePreventRemove(true, ({ data: { action } }) => {
    session.end();
    if (BACK_ACTION_TYPES.includes(action.type)) openRecall();
    else navigation.dispatch(action);
  });

  return openRecall;
}
