import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { Button, IconButton, Text } from "@/components/primitives";
import {
  type DocumentIndex,
  findPageIndex,
  findSourcePage,
  getMainChapterRange,
  type Page,
  type WordRange,
} from "@/domain/document";
import { spacing, useTheme } from "@/theme";

interface PageNavigationProps {
  readonly index: DocumentIndex;
  readonly page: Page;
  /** The button is disabled when its handler is undefined. */
  readonly onPrevious: (() => void) | undefined;
  readonly onNext: (() => void) | undefined;
  readonly onSentenceListOpen: () => void;
}

export function PageNavigation({
  index,
  page,
  onPrevious,
  onNext,
  onSentenceListOpen,
}: PageNavigationProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const chapterRange = getMainChapterRange(index, page.range.end - 1);
  const position = t("page.navigation.position", getPagePosition(index, page, chapterRange));
  const detail = usePositionDetail(index, page, chapterRange);
  const isFinish = page.range.end === index.wordCount && onNext !== undefined;
  const nextLabel = t(isFinish ? "page.navigation.finish" : "page.navigation.nextLabel");
  useAnnounceChange(position);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        iconSize={20}
        fillColor="fill"
        label={t("page.navigation.previous")}
        isDisabled={!onPrevious || page.pageIndex === 0}
        onPress={() => onPrevious?.()}
      />
      <View accessible style={styles.position}>
        <Text variant={isLargeText ? "caption" : "secondary"} color="textSecondary" isCentered>
          {position}
        </Text>
        {detail !== null && !isLargeText && (
          <Text variant="caption" color="textSecondary" isCentered numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <IconButton
        icon="color-wand-outline"
        iconSize={20}
        label={t("page.sentences.title")}
        onPress={onSentenceListOpen}
      />
      {isLargeText ? (
        <IconButton
          icon={isFinish ? "checkmark" : "chevron-forward"}
          iconSize={20}
          color="primary"
          fillColor="primaryTint"
          label={nextLabel}
          isDisabled={!onNext}
          onPress={() => onNext?.()}
        />
      ) : (
        <Button
          label={t(isFinish ? "page.navigation.finish" : "page.navigation.next")}
          accessibilityLabel={nextLabel}
          variant="secondary"
          size="pill"
          trailingIcon={isFinish ? "checkmark" : "chevron-forward"}
          isDisabled={!onNext}
          onPress={() => onNext?.()}
        />
      )}
    </View>
  );
}

/** Counts pages within the chapter, so that the end is always near. */
function getPagePosition(
  index: DocumentIndex,
  page: Page,
  chapterRange: WordRange,
): { number: number; total: number } {
  const firstPageIndex = findPageIndex(index, chapterRange.start);
  const lastPageIndex = findPageIndex(index, chapterRange.end - 1);
  return { number: page.pageIndex - firstPageIndex + 1, total: lastPageIndex - firstPageIndex + 1 };
}

function usePositionDetail(
  index: DocumentIndex,
  page: Page,
  chapterRange: WordRange,
): string | null {
  const { t } = useTranslation();
  const last = findSourcePage(index, page.range.end - 1)?.label;
  const isWholeText = chapterRange.end - chapterRange.start === index.wordCount;
  if (last === undefined) return isWholeText ? null : t("page.navigation.inChapter");
  const first = findSourcePage(index, page.range.start)?.label ?? last;
  return first === last
    ? t("page.navigation.sourcePage", { label: last })
    : t("page.navigation.sourcePages", { first, last });
}

/** A screen reader's focus stays on Next, so it would not notice that the page has turned. */
function useAnnounceChange(message: string): void {
  const announcedRef = useRef(message);
  useEffect(() => {
    if (announcedRef.current !== message) AccessibilityInfo.announceForAccessibility(message);
    announcedRef.current = message;
  }, [message]);
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  position: { flex: 1 },
});
