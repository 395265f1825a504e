import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { playHaptic } from "@/components/primitives";
import { useShowToast } from "@/components/shared";
import {
  type DocumentIndex,
  findChapterIndex,
  getSectionRange,
  type WordRange,
} from "@/domain/document";
import { countWordsInRanges, markRangeRead, markRangeUnread } from "@/domain/progress";
import { usePreferences, useProgress, useStores, useToday } from "@/stores";

import { ChapterRow } from "./ChapterRow";

/** Rows shown above the current chapter when the list opens. */
const LEADING_ROW_COUNT = 2;

interface ChapterListProps {
  readonly documentId: string;
  readonly index: DocumentIndex;
  readonly currentWordIndex: number;
  readonly onSelect: (wordIndex: number) => void;
}

export function ChapterList({
  documentId,
  index,
  currentWordIndex,
  onSelect,
}: ChapterListProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();
  const today = useToday();
  const { wpm } = usePreferences();
  const progress = useProgress(documentId);
  const currentChapterIndex = findChapterIndex(index, currentWordIndex);
  const topLevel = Math.min(...index.chapters.map((chapter) => chapter.level));

  function setRangeRead(range: WordRange, isRead: boolean): void {
    if (!progress) return;
    const { readRanges, dayStart } = progress;
    const markRange = isRead ? markRangeRead : markRangeUnread;
    playHaptic();
    void stores.updateProgress(documentId, (current) => markRange(current, range, today));
    // Either mark overwrites which parts of the chapter had been read.
    const undo = (): void =>
      void stores.updateProgress(documentId, (current) => ({ ...current, readRanges, dayStart }));
    showToast({
      message: t(isRead ? "page.contents.markedRead" : "page.contents.markedUnread"),
      actions: [{ label: t("common.undo"), onPress: undo }],
    });
  }

  return (
    <FlashList
      data={index.chapters}
      extraData={progress}
      keyExtractor={(chapter) => String(chapter.startWordIndex)}
      initialScrollIndex={Math.max(0, currentChapterIndex - LEADING_ROW_COUNT)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item: chapter, index: chapterIndex }) => {
        const range = getSectionRange(index, chapterIndex);
        const wordCount = range.end - range.start;
        const readWordCount = countWordsInRanges(progress?.readRanges ?? [], range);
        return (
          <ChapterRow
            chapter={chapter}
            depth={chapter.level - topLevel}
            readFraction={readWordCount / wordCount}
            minuteCount={wordCount / wpm}
            isCurrent={chapterIndex === currentChapterIndex}
            onPress={() => onSelect(chapter.startWordIndex)}
            onReadToggle={() => setRangeRead(range, readWordCount < wordCount)}
          />
        );
      }}
    />
  );
}
