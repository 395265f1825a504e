import { memo, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import type { DocumentText, PageBlock } from "@/domain/document";

import { FigureMarker } from "./FigureMarker";
import { useReadingTypography } from "./readingTypography";
import { TableBlock } from "./TableBlock";
import { TextBlock } from "./TextBlock";

interface BlockListProps {
  readonly text: DocumentText;
  readonly blocks: readonly PageBlock[];
  /** Figure markers and wrapped tables offer the source file when this is given. */
  readonly onOpenOriginal?: () => void;
  /** Called when a screen reader's "Highlight" action is used on a block. */
  readonly onHighlightAction?: (block: PageBlock) => void;
}

/** One block, or the consecutive rows of a table. */
type BlockGroup = [PageBlock, ...PageBlock[]];

export const BlockList = memo(function BlockList({
  text,
  blocks,
  onOpenOriginal,
  onHighlightAction,
}: BlockListProps): ReactNode {
  const typography = useReadingTypography();
  const groups = useMemo(() => groupTableRows(blocks), [blocks]);

  function renderGroup(group: BlockGroup): ReactNode {
    const [block] = group;
    const sharedProps = { typography, onHighlightAction };
    if (block.kind === "tableRow") {
      return (
        <TableBlock text={text} rows={group} onOpenOriginal={onOpenOriginal} {...sharedProps} />
      );
    }
    if (block.kind !== "figure") return <TextBlock block={block} {...sharedProps} />;
    return <FigureMarker block={block} typography={typography} onOpenOriginal={onOpenOriginal} />;
  }

  return groups.map((group, index) => {
    const gapLineCount = getGapLineCount(groups[index - 1]?.[0], group[0]);
    return (
      <View
        key={index}
        style={{ marginTop: Math.round(typography.body.lineHeight * gapLineCount) }}
      >
        {renderGroup(group)}
      </View>
    );
  });
});

function groupTableRows(blocks: readonly PageBlock[]): BlockGroup[] {
  const groups: BlockGroup[] = [];
  for (const block of blocks) {
    const previous = groups[groups.length - 1];
    if (block.kind === "tableRow" && previous?.[0].kind === "tableRow") previous.push(block);
    else groups.push([block]);
  }
  return groups;
}

/** Returns the space between two blocks, as a multiple of the line height. */
function getGapLineCount(previous: PageBlock | undefined, block: PageBlock): number {
  if (!previous) return 0;
  if (previous.kind === "heading") return 0.4;
  if (block.kind === "heading") return 1;
  const continuesList = previous.kind === block.kind && ["listItem", "note"].includes(block.kind);
  return continuesList ? 0.25 : 0.55;
}
