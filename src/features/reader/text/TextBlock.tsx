import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { getTextDirection, joinWords, type PageBlock, type TextDirection } from "@/domain/document";
import { createStylesHook, radii, spacing } from "@/theme";

import { ReadableBlock } from "./ReadableBlock";
import type { ReadingTextStyle, ReadingTypography } from "./readingTypography";
import { splitSpans } from "./splitSpans";
import { WordRow } from "./WordRow";
import { getWordGap, isReversed } from "./wordStyles";

const MAX_MAJOR_HEADING_LEVEL = 2;
/** One bullet for each list level. Deeper levels reuse the last bullet and its indentation. */
const BULLETS = ["•", "–", "·"] as const;
const LIST_INDENT_EM = 1.3;
const SPACES_PER_TAB = 4;
/** Deeper indentation would leave no room for the code on a phone. */
const MAX_INDENT_SPACE_COUNT = 16;

interface TextBlockProps {
  readonly block: PageBlock;
  readonly typography: ReadingTypography;
  readonly onHighlightAction: ((block: PageBlock) => void) | undefined;
}

/** Draws any block except a table row or a figure. */
export const TextBlock = memo(function TextBlock({
  block,
  typography,
  onHighlightAction,
}: TextBlockProps): ReactNode {
  const styles = useStyles();
  const direction = getTextDirection(joinWords(block.words));
  const contentProps = { block, direction, textStyle: getTextStyle(block, typography) };
  const containerStyle = [
    block.kind === "preformatted" && styles.code,
    block.kind === "note" && styles.note,
    block.kind === "quotation" && (isReversed(direction) ? styles.quotationEnd : styles.quotation),
  ];
  return (
    <ReadableBlock block={block} onHighlightAction={onHighlightAction} style={containerStyle}>
      {block.kind === "listItem" ? <ListItem {...contentProps} /> : <Lines {...contentProps} />}
    </ReadableBlock>
  );
});

function getTextStyle(block: PageBlock, typography: ReadingTypography): ReadingTextStyle {
  switch (block.kind) {
    case "heading":
      return typography[(block.level ?? 1) <= MAX_MAJOR_HEADING_LEVEL ? "heading" : "subheading"];
    case "preformatted":
      return typography.code;
    case "note":
      return typography.note;
    default:
      return typography.body;
  }
}

interface ContentProps {
  readonly block: PageBlock;
  readonly direction: TextDirection;
  readonly textStyle: ReadingTextStyle;
}

function Lines({ block, direction, textStyle }: ContentProps): ReactNode {
  const keepsLines = block.kind === "verse" || block.kind === "preformatted";
  return splitSpans(block, "\n").map((line, lineIndex, lines) => {
    if (line.words.length === 0) {
      const isRepeated = lines[lineIndex - 1]?.words.length === 0;
      return !isRepeated && <View key={lineIndex} style={{ height: textStyle.lineHeight / 2 }} />;
    }
    const spaceCount = line.indent.replace(/\t/g, " ".repeat(SPACES_PER_TAB)).length;
    const indent = Math.min(spaceCount, MAX_INDENT_SPACE_COUNT) * getWordGap(textStyle);
    return (
      <View key={lineIndex} style={indent > 0 && { paddingStart: indent }}>
        <WordRow
          words={line.words}
          startWordIndex={line.startWordIndex}
          textStyle={textStyle}
          direction={direction}
          hangingIndent={keepsLines ? textStyle.fontSize : undefined}
        />
      </View>
    );
  });
}

function ListItem(props: ContentProps): ReactNode {
  const { block, direction, textStyle } = props;
  const styles = useStyles();
  const depth = Math.min(block.level ?? 1, BULLETS.length) - 1;
  const indent = textStyle.fontSize * LIST_INDENT_EM;
  return (
    <View style={isReversed(direction) ? styles.reversedRow : styles.row}>
      <View style={{ width: depth * indent }} />
      <Text
        allowFontScaling={false}
        style={[textStyle, styles.marker, { minWidth: indent, writingDirection: direction }]}
      >
        {block.isContinuation ? "" : (block.marker ?? BULLETS[depth])}
      </Text>
      <View style={styles.listText}>
        <Lines {...props} />
      </View>
    </View>
  );
}

const QUOTATION_RULE_WIDTH = 3;

const useStyles = createStylesHook(({ colors }) => ({
  code: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.fill },
  note: {
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  quotation: {
    paddingStart: spacing.lg,
    borderStartWidth: QUOTATION_RULE_WIDTH,
    borderColor: colors.selection,
  },
  quotationEnd: {
    paddingEnd: spacing.lg,
    borderEndWidth: QUOTATION_RULE_WIDTH,
    borderColor: colors.selection,
  },
  row: { flexDirection: "row", gap: spacing.xs },
  reversedRow: { flexDirection: "row-reverse", gap: spacing.xs },
  marker: { maxWidth: "40%", textAlign: "center", color: colors.textSecondary },
  listText: { flex: 1 },
}));
