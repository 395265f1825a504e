import { type ReactNode, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Screen, useShowToast } from "@/components/shared";
import { TagSheet, type TagTarget } from "@/features/highlights";
import { useStores } from "@/stores";

import { FadingView } from "./controls/FadingView";
import { PauseOverlay } from "./controls/PauseOverlay";
import { PlaybackControls } from "./controls/PlaybackControls";
import { ProgressFooter } from "./controls/ProgressFooter";
import type { TextPosition } from "./loading/useTextPosition";
import { SpeechDriver } from "./playback/SpeechDriver";
import { ReaderHeader } from "./ReaderHeader";
import { ReaderStage } from "./ReaderStage";
import { ReadingSession } from "./session/ReadingSession";
import { useAutoPlay } from "./session/useAutoPlay";
import { useReadingSettings } from "./session/useReadingSettings";
import { useSessionLifecycle } from "./session/useSessionLifecycle";
import { useSessionNoise } from "./session/useSessionNoise";
import { TargetSheet } from "./stops/TargetSheet";

interface ReadingViewProps {
  readonly params: ScreenProps<"Reader">["route"]["params"];
  readonly position: TextPosition;
}

/** A running session. Mounting it starts the session and unmounting it ends it. */
export function ReadingView({ params, position }: ReadingViewProps): ReactNode {
  const stores = useStores();
  const showToast = useShowToast();
  const [session] = useState(() => new ReadingSession(stores, params.documentId, position));
  const { player } = session;
  const settings = useReadingSettings(player, params.mode);
  const { mode, isSpeechOn } = settings;
  const endSession = useSessionLifecycle(session, settings, params.breathingMin);
  const { handleInterruption, resumeNoise } = useSessionNoise(player, isSpeechOn);
  const [tagTarget, setTagTarget] = useState<TagTarget | null>(null);
  const [tagSheetHeight, setTagSheetHeight] = useState(0);
  const isPlaying = useStore(player.store, (state) => state.isPlaying);
  const stopKind = useStore(player.store, (state) => state.stop?.kind);

  const isPage = mode === "page";
  const hasPlayback = !isPage || isSpeechOn;
  const isTextShown = stopKind !== "textEnd" && stopKind !== "loadError";
  const areControlsVisible = !(mode === "spot" && isPlaying);

  useAutoPlay(player, params.shouldAutoPlay === true && hasPlayback);

  // In a short window a toast covers the words, which would be played unseen.
  useEffect(() => {
    if (isPlaying && !isPage) showToast(null);
  }, [isPage, isPlaying, showToast]);

  const requestTag = useCallback(
    (target: TagTarget) => {
      player.pause();
      setTagTarget(target);
    },
    [player],
  );

  /** Observes every touch without claiming it. */
  function handleTouchStart(): boolean {
    resumeNoise();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchStart} style={styles.fill}>
      <Screen isScrollable={false}>
        <ReaderHeader
          session={session}
          settings={settings}
          isVisible={areControlsVisible}
          isReturnOfferFloating={!isPage && stopKind === undefined}
          onEnd={endSession}
        />
        <View style={styles.fill}>
          <ReaderStage
            session={session}
            settings={settings}
            selectedRange={tagTarget && "range" in tagTarget ? tagTarget.range : null}
            sheetHeight={tagTarget ? tagSheetHeight : 0}
            onTagRequest={requestTag}
            onEnd={endSession}
          />
          {mode === "line" && isPlaying && (
            <PauseOverlay isOnlyControl={false} onPause={player.pause} />
          )}
        </View>
        {isTextShown && hasPlayback && (
          <FadingView isVisible={areControlsVisible}>
            <PlaybackControls player={player} isSpeechOn={isSpeechOn} isMinimal={isPage} />
          </FadingView>
        )}
        {isTextShown && (
          <ProgressFooter
            session={session}
            areLabelsVisible={areControlsVisible}
            hasSourcePage={!isPage}
          />
        )}
      </Screen>
      {!areControlsVisible && <PauseOverlay isOnlyControl onPause={player.pause} />}
      {isSpeechOn && (
        <SpeechDriver
          player={player}
          onFailure={settings.handleSpeechFailure}
          onInterruption={handleInterruption}
        />
      )}
      <TagSheet
        target={tagTarget}
        onClose={() => setTagTarget(null)}
        onHeightChange={setTagSheetHeight}
      />
      <TargetSheet
        session={session}
        onKeepGoing={hasPlayback ? player.play : player.dismissStop}
        onEnd={endSession}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
