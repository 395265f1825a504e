import { memo, type ReactNode } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { type DocumentText, getTextDirection, joinWords, type PageBlock } from "@/domain/document";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import { useFontWidthScale } from "../layoutHooks";
import { getCellLabels, getTableLayout } from "./getTableLayout";
import { OpenOriginalLink } from "./OpenOriginalLink";
import { ReadableBlock } from "./ReadableBlock";
import type { ReadingTypography } from "./readingTypography";
import { splitSpans } from "./splitSpans";
import { useTableHeader } from "./useTableHeader";
import { WordRow } from "./WordRow";
import { isReversed } from "./wordStyles";

interface TableBlockProps {
  readonly text: DocumentText;
  readonly rows: readonly [PageBlock, ...PageBlock[]];
  readonly typography: ReadingTypography;
  readonly onOpenOriginal: (() => void) | undefined;
  readonly onHighlightAction: ((block: PageBlock) => void) | undefined;
}

/**
 * Draws a grid when the columns fit. Otherwise every row wraps at the same columns, and each cell
 * repeats its column's header. It never scrolls sideways, because a sideways drag selects words.
 */
export const TableBlock = memo(function TableBlock({
  text,
  rows,
  typography,
  onOpenOriginal,
  onHighlightAction,
}: TableBlockProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontWidthScale = useFontWidthScale();
  const cellsByRow = rows.map((row) => splitSpans(row, "\t"));
  const direction = getTextDirection(rows.map((row) => joinWords(row.words)).join(" "));
  const { isWrapped, columnPercentages } = getTableLayout(cellsByRow, {
    tableWidth: Math.min(width, sizes.maxColumnWidth) - 2 * spacing.xl,
    emWidth: typography.small.fontSize * fontWidthScale,
    cellPadding: 2 * spacing.sm,
  });
  const header = useTableHeader(text, isWrapped ? rows[0] : null);
  const labelStyle = [typography.label, isReversed(direction) && styles.reversedLabel];

  return (
    <View style={styles.table}>
      {rows.map((row, rowIndex) => {
        const cells = cellsByRow[rowIndex] ?? [];
        const labels = header ? getCellLabels(row, header) : [];
        return (
          <ReadableBlock
            key={row.startWordIndex}
            block={row}
            onHighlightAction={onHighlightAction}
            style={[
              isReversed(direction) ? styles.reversedRow : styles.row,
              isWrapped && styles.wrappedRow,
              row.startWordIndex === header?.startWordIndex && styles.wrappedHeader,
              rowIndex > 0 && styles.laterRow,
            ]}
          >
            {cells.map((cell, columnIndex) => (
              <View
                key={columnIndex}
                testID="table-cell"
                style={[styles.cell, { width: `${columnPercentages[columnIndex] ?? 0}%` }]}
              >
                {labels[columnIndex] !== undefined && (
                  <Text allowFontScaling={false} numberOfLines={2} style={labelStyle}>
                    {labels[columnIndex]}
                  </Text>
                )}
                <WordRow
                  words={cell.words}
                  startWordIndex={cell.startWordIndex}
                  textStyle={typography.small}
                  direction={direction}
                />
              </View>
            ))}
          </ReadableBlock>
        );
      })}
      {isWrapped && onOpenOriginal && (
        <View style={[styles.laterRow, styles.footer]}>
          <OpenOriginalLink onPress={onOpenOriginal} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  table: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", paddingVertical: spacing.xs },
  reversedRow: { flexDirection: "row-reverse", paddingVertical: spacing.xs },
  wrappedRow: { flexWrap: "wrap", paddingVertical: spacing.sm },
  wrappedHeader: { backgroundColor: colors.fill },
  laterRow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  reversedLabel: { textAlign: "right" },
}));
