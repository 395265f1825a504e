import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/primitives";
import { getRangeText, getSentenceRange, type WordRange } from "@/domain/document";
import type { TagTarget } from "@/features/highlights";
import { usePreference } from "@/stores";

import { LineView } from "./line/LineView";
import { TextLoadError } from "./loading/TextLoadError";
import { PageView } from "./page/PageView";
import type { ReadingSession } from "./session/ReadingSession";
import type { ReadingSettings } from "./session/useReadingSettings";
import { SpotView } from "./spot/SpotView";
import { GapPanel } from "./stops/GapPanel";
import { TextEndPanel } from "./stops/TextEndPanel";
import { useOpenOriginal } from "./useOpenOriginal";

interface ReaderStageProps {
  readonly session: ReadingSession;
  readonly settings: ReadingSettings;
  readonly selectedRange: WordRange | null;
  /** The height of the open tag sheet; 0 while it is closed. */
  readonly sheetHeight: number;
  readonly onTagRequest: (target: TagTarget) => void;
  readonly onEnd: () => void;
}

/** The text in the current mode, or the panel of whatever stopped it. */
export function ReaderStage(props: ReaderStageProps): ReactNode {
  const { t } = useTranslation();
  const { session, settings, onTagRequest, onEnd } = props;
  const { documentId, player } = session;
  const wpm = usePreference("wpm");
  const stop = useStore(player.store, (state) => state.stop);
  const isLeadIn = useStore(player.store, (state) => state.isLeadIn);
  const hasReturnOffer = useStore(session.store, (state) => state.returnWordIndex !== null);

  function highlightSentence(): void {
    const { page, wordIndex } = player.store.getState();
    const range = getSentenceRange(page, wordIndex);
    onTagRequest({ documentId, range, text: getRangeText(page, range), sentenceText: null });
  }

  if (stop?.kind === "textEnd") return <TextEndPanel session={session} onEnd={onEnd} />;
  if (stop?.kind === "loadError") {
    return (
      <TextLoadError onRetry={stop.retry}>
        <Button label={t("reader.textEnd.back")} variant="plain" onPress={player.dismissStop} />
      </TextLoadError>
    );
  }
  if (settings.mode === "page") return <PageStage {...props} />;
  if (stop?.kind === "gap") return <GapPanel session={session} gap={stop.gap} />;

  const viewProps = {
    documentId,
    player,
    wpm: settings.isSpeechOn ? null : wpm,
    onWordPress: session.jumpTo,
    onHighlight: highlightSentence,
  };
  return (
    // A tap beside the words plays, as it pauses. Screen readers and keyboards use the Play button.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={isLeadIn ? player.pause : player.play}
      style={styles.fill}
    >
      {settings.mode === "spot" ? (
        <SpotView {...viewProps} />
      ) : (
        <LineView {...viewProps} hasReturnOffer={hasReturnOffer} />
      )}
    </Pressable>
  );
}

function PageStage({
  session,
  selectedRange,
  sheetHeight,
  onTagRequest,
}: ReaderStageProps): ReactNode {
  const { documentId, player } = session;
  const openOriginal = useOpenOriginal(documentId);
  const page = useStore(player.store, (state) => state.page);
  const anchor = useStore(player.store, (state) => state.anchor);
  const spokenWordIndex = useStore(player.store, (state) =>
    state.isPlaying ? state.wordIndex : null,
  );
  return (
    <PageView
      documentId={documentId}
      text={player.text}
      page={page}
      anchor={anchor}
      spokenWordIndex={spokenWordIndex}
      selectedRange={selectedRange}
      sheetHeight={sheetHeight}
      onOpenOriginal={openOriginal}
      onTopWordChange={player.followScroll}
      onTagRequest={onTagRequest}
      onPrevious={player.seekPreviousPage}
      onNext={player.finishPage}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
