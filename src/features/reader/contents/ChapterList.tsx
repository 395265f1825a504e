import { FlashList } from "@shopify/flash-list";
import { memo, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { playHaptic } from "@/components/primitives";
import { Banner, useListDrawDistance } from "@/components/shared";
import {
  type Chapter,
  type DocumentIndex,
  findChapterIndex,
  getSectionRange,
} from "@/domain/document";
import { countWordsInRanges, markRangeRead, markRangeUnread } from "@/domain/progress";
import { EMPTY_PROGRESS, type Progress } from "@/domain/progress/types";
import { usePreference, useProgress, useStores, useToday } from "@/stores";
import { spacing } from "@/theme";

import { ChapterRow } from "./ChapterRow";

/** Rows shown above the current chapter when the list opens. */
const LEADING_ROW_COUNT = 2;

/** A chapter's new state, with the progress that marking it overwrote. */
interface Mark extends Pick<Progress, "readRanges" | "dayStart"> {
  readonly isRead: boolean;
}

interface ChapterListProps {
  readonly documentId: string;
  readonly index: DocumentIndex;
  readonly currentWordIndex: number;
  readonly onSelect: (wordIndex: number) => void;
}

export function ChapterList(props: ChapterListProps): ReactNode {
  const { readRanges } = useProgress(props.documentId) ?? EMPTY_PROGRESS;
  return <ChapterRows {...props} readRanges={readRanges} />;
}

/** Memoised, because a jump saves the position while this list is still sliding away. */
const ChapterRows = memo(function ChapterRows({
  documentId,
  index,
  currentWordIndex,
  onSelect,
  readRanges,
}: ChapterListProps & Pick<Progress, "readRanges">): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const drawDistance = useListDrawDistance();
  const today = useToday();
  const wpm = usePreference("wpm");
  const [lastMark, setLastMark] = useState<Mark | null>(null);
  const currentChapterIndex = findChapterIndex(index, currentWordIndex);
  const topLevel = Math.min(...index.chapters.map((chapter) => chapter.level));

  const markChapter = useCallback(
    (chapter: Chapter, isRead: boolean) => {
      const previous = stores.getProgress(documentId);
      if (!previous) return;
      const range = getSectionRange(index, index.chapters.indexOf(chapter));
      const markRange = isRead ? markRangeRead : markRangeUnread;
      playHaptic();
      stores.updateProgress(documentId, (current) => markRange(current, range, today));
      setLastMark({ isRead, readRanges: previous.readRanges, dayStart: previous.dayStart });
    },
    [documentId, index, stores, today],
  );

  function undoMark(mark: Mark): void {
    stores.updateProgress(documentId, (current) => ({
      ...current,
      readRanges: mark.readRanges,
      dayStart: mark.dayStart,
    }));
    setLastMark(null);
  }

  return (
    <>
      <FlashList
        data={index.chapters}
        extraData={readRanges}
        drawDistance={drawDistance}
        keyExtractor={(chapter) => String(chapter.startWordIndex)}
        initialScrollIndex={Math.max(0, currentChapterIndex - LEADING_ROW_COUNT)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item: chapter, index: chapterIndex }) => {
          const range = getSectionRange(index, chapterIndex);
          const wordCount = range.end - range.start;
          const readWordCount = countWordsInRanges(readRanges, range);
          return (
            <ChapterRow
              chapter={chapter}
              depth={chapter.level - topLevel}
              readFraction={readWordCount / wordCount}
              unreadMinuteCount={(wordCount - readWordCount) / wpm}
              isCurrent={chapterIndex === currentChapterIndex}
              onSelect={onSelect}
              onReadChange={markChapter}
            />
          );
        }}
      />
      {/* A screen reader could not reach a toast while this sheet is open. */}
      {lastMark && (
        <View style={styles.banner}>
          <Banner
            icon="checkmark-done-outline"
            tone="neutral"
            message={t(lastMark.isRead ? "page.contents.markedRead" : "page.contents.markedUnread")}
            action={{ label: t("common.undo"), onPress: () => undoMark(lastMark) }}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
