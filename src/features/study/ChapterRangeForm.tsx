import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, SegmentedControl, Text, Touchable } from "@/components/primitives";
import type { Chapter, DocumentIndex, WordRange } from "@/domain/document";
import { type ChapterSpan, getSpanRange, moveSpanBoundary } from "@/domain/plan";
import { createStylesHook, spacing, useTheme } from "@/theme";

import { SheetTitle } from "./SheetTitle";

const BOUNDARIES = ["first", "last"] as const;
const MAX_INDENT_LEVEL = 3;

interface ChapterRangeFormProps {
  readonly index: DocumentIndex;
  readonly initialSpan: ChapterSpan;
  /** Null is the whole document. */
  readonly onSave: (range: WordRange | null) => void;
  readonly onClose: () => void;
}

/** The first tap chooses the first chapter, and later taps the last. */
export function ChapterRangeForm({
  index,
  initialSpan,
  onSave,
  onClose,
}: ChapterRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [span, setSpan] = useState(initialSpan);
  const [boundary, setBoundary] = useState<keyof ChapterSpan>("first");
  const range = getSpanRange(index, span);
  const wordCount = range ? range.end - range.start : index.wordCount;

  function renderChapter({ title, level }: Chapter, chapterIndex: number): ReactElement {
    const isIncluded = span.first <= chapterIndex && chapterIndex <= span.last;
    const indent = (Math.min(level, MAX_INDENT_LEVEL) - 1) * spacing.lg;
    return (
      <Touchable
        aria-label={isIncluded ? t("study.chapters.included", { title }) : title}
        onPress={() => {
          setSpan(moveSpanBoundary(index, span, boundary, chapterIndex));
          setBoundary("last");
        }}
        style={[styles.chapter, isIncluded && styles.includedChapter]}
      >
        <Icon
          name={isIncluded ? "checkmark-circle" : "ellipse-outline"}
          color={isIncluded ? colors.primary : colors.textSecondary}
        />
        <Text numberOfLines={3} style={[styles.chapterTitle, { marginLeft: indent }]}>
          {title}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <SheetTitle title={t("study.chapters.title")} onClose={onClose} />
      <View style={styles.controls}>
        <SegmentedControl
          label={t("study.chapters.boundary")}
          options={BOUNDARIES.map((value) => ({ value, label: t(`study.chapters.${value}`) }))}
          value={boundary}
          onChange={setBoundary}
        />
      </View>
      <FlashList
        data={index.chapters}
        initialScrollIndex={initialSpan.first}
        renderItem={({ item, index: chapterIndex }) => renderChapter(item, chapterIndex)}
      />
      <View style={[styles.controls, styles.actions]}>
        <Button
          label={t("study.chapters.whole")}
          variant="neutral"
          onPress={() => onSave(null)}
          style={styles.action}
        />
        <Button
          label={t("study.chapters.save", { count: wordCount })}
          onPress={() => onSave(range)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  controls: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  chapter: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  includedChapter: { backgroundColor: colors.primaryTint },
  chapterTitle: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
}));
