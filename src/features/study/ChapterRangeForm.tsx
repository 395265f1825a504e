import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, SegmentedControl, Switch, Text, useAnnouncement } from "@/components/primitives";
import {
  ListRow,
  ListSheetFooter,
  useIsShortWindow,
  useListDrawDistance,
} from "@/components/shared";
import type { DocumentIndex, WordRange } from "@/domain/document";
import {
  type ChapterSpan,
  findClosingChapterIndex,
  getSpanRange,
  listOutlineEntries,
  moveSpanBoundary,
} from "@/domain/plan";
import { spacing } from "@/theme";

import { ChapterOption } from "./ChapterOption";

const BOUNDARIES = ["first", "last"] as const;

interface ChapterRangeFormProps {
  readonly index: DocumentIndex;
  readonly initialSpan: ChapterSpan;
  /** Null is the whole document. */
  readonly onSave: (range: WordRange | null) => void;
}

/** The first tap chooses the first chapter, and later taps the last. */
export function ChapterRangeForm({ index, initialSpan, onSave }: ChapterRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const drawDistance = useListDrawDistance();
  const isRow = useIsShortWindow();
  const [span, setSpan] = useState(initialSpan);
  const [boundary, setBoundary] = useState<keyof ChapterSpan>("first");
  const range = getSpanRange(index, span);
  const wordCount = range ? range.end - range.start : index.wordCount;
  const hint = t(`study.chapters.${boundary}Hint`);
  useAnnouncement(boundary === "last" ? hint : null);

  // A textbook has hundreds of sections, so they are listed only on request or when one is chosen.
  const allEntries = listOutlineEntries(index);
  const outerEntries = allEntries.filter(({ depth }) => depth === 0);
  const hasSections = outerEntries.length > 1 && outerEntries.length < allEntries.length;
  const [areSectionsShown, setAreSectionsShown] = useState(() =>
    [span.first, findClosingChapterIndex(index, span)].some(
      (chapterIndex) => allEntries[chapterIndex]?.depth !== 0,
    ),
  );
  const entries = hasSections && !areSectionsShown ? outerEntries : allEntries;

  const sectionsRow = (
    <View style={styles.sectionsRow}>
      <ListRow
        title={t("study.chapters.showSections")}
        trailing={
          <Switch
            label={t("study.chapters.showSections")}
            isOn={areSectionsShown}
            onChange={setAreSectionsShown}
          />
        }
      />
    </View>
  );

  return (
    <>
      <View style={[styles.controls, isRow && styles.row]}>
        <View style={isRow && styles.column}>
          {" "}
          <SegmentedControl
            label={t("study.chapters.boundary")}
            options={BOUNDARIES.map((value) => ({ value, label: t(`study.chapters.${value}`) }))}
            value={boundary}
            onChange={setBoundary}
          />
        </View>
        <Text variant="secondary" color="textSecondary" style={isRow && styles.column}>
          {hint}
        </Text>
      </View>
      <FlashList
        data={entries}
        drawDistance={drawDistance}
        keyExtractor={({ chapterIndex }) => String(chapterIndex)}
        initialScrollIndex={
          initialSpan.first === 0
            ? undefined
            : entries.findLastIndex(({ chapterIndex }) => chapterIndex <= initialSpan.first)
        }
        ListHeaderComponent={hasSections ? sectionsRow : null}
        renderItem={({ item: { chapterIndex, title, depth } }) => (
          <ChapterOption
            title={title}
            depth={depth}
            isIncluded={span.first <= chapterIndex && chapterIndex <= span.last}
            onPress={() => {
              setSpan(moveSpanBoundary(index, span, boundary, chapterIndex));
              setBoundary("last");
            }}
          />
        )}
      />
      <ListSheetFooter>
        <View style={styles.actions}>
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
      </ListSheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg, paddingTop: 0 },
  column: { flex: 1 },
  sectionsRow: { paddingHorizontal: spacing.screen },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
