import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getTextDirection, joinWords, type PageBlock } from "@/domain/document";
import { createStylesHook, radii, sizes, spacing } from "@/theme";

import { useFontWidthScale } from "../layoutHooks";
import { getColumnWidths } from "./getColumnWidths";
import { ReadableBlock } from "./ReadableBlock";
import type { ReadingTypography } from "./readingTypography";
import { splitSpans } from "./splitSpans";
import { WordRow } from "./WordRow";
import { isReversed } from "./wordStyles";

interface TableBlockProps {
  readonly rows: readonly PageBlock[];
  readonly typography: ReadingTypography;
  readonly onHighlightAction: ((block: PageBlock) => void) | undefined;
}

/**
 * Draws a grid when the columns fit, and otherwise lets the cells of each row wrap. It never
 * scrolls sideways, because a sideways drag selects words.
 */
export const TableBlock = memo(function TableBlock({
  rows,
  typography,
  onHighlightAction,
}: TableBlockProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontWidthScale = useFontWidthScale();
  const cellsByRow = rows.map((row) => splitSpans(row, "\t"));
  const direction = getTextDirection(rows.map((row) => joinWords(row.words)).join(" "));
  const columnWidths = getColumnWidths(cellsByRow, {
    tableWidth: Math.min(width, sizes.maxColumnWidth) - 2 * spacing.xl,
    emWidth: typography.small.fontSize * fontWidthScale,
    cellPadding: 2 * spacing.sm,
  });

  return (
    <View style={styles.table}>
      {rows.map((row, rowIndex) => {
        const cells = cellsByRow[rowIndex] ?? [];
        return (
          <ReadableBlock
            key={row.startWordIndex}
            block={row}
            onHighlightAction={onHighlightAction}
            style={[
              isReversed(direction) ? styles.reversedRow : styles.row,
              !columnWidths && styles.wrappingRow,
              rowIndex > 0 && styles.laterRow,
            ]}
          >
            {(columnWidths ?? cells).map((_, columnIndex) => {
              const cell = cells[columnIndex];
              const flex = columnWidths?.[columnIndex];
              return (
                <View key={columnIndex} style={flex === undefined ? styles.tile : { flex }}>
                  <View style={styles.cell}>
                    {cell && (
                      <WordRow
                        words={cell.words}
                        startWordIndex={cell.startWordIndex}
                        textStyle={typography.small}
                        direction={direction}
                      />
                    )}
                  </View>
                </View>
              );
            })}
          </ReadableBlock>
        );
      })}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: "row", paddingVertical: spacing.xs },
  reversedRow: { flexDirection: "row-reverse", paddingVertical: spacing.xs },
  wrappingRow: {
    flexWrap: "wrap",
    gap: spacing.xs,
    padding: spacing.sm,
    paddingVertical: spacing.sm,
  },
  laterRow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  tile: { maxWidth: "100%", borderRadius: radii.badge, backgroundColor: colors.fill },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
