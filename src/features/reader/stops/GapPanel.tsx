import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { SectionLabel } from "@/components/shared";
import { estimateWidthEm, type PlaybackGap } from "@/domain/pacing";
import { spacing } from "@/theme";

import { getPrecedingText } from "../line/lineText";
import { PrecedingText } from "../line/PrecedingText";
import type { ReadingSession } from "../session/ReadingSession";
import { BlockList, useReadingTextStyle } from "../text";
import { useOpenOriginal } from "../useOpenOriginal";

/** A longer sentence is left out, since it would push the figure, table or code out of view. */
const MAX_PRECEDING_HEIGHT_FRACTION = 0.2;

interface GapPanelProps {
  readonly session: ReadingSession;
  readonly gap: PlaybackGap;
}

/** The figure, table or code that playback has paused at, below the sentence that introduced it. */
export function GapPanel({ session: { documentId, player }, gap }: GapPanelProps): ReactNode {
  const { t } = useTranslation();
  const openOriginal = useOpenOriginal(documentId);
  const textStyle = useReadingTextStyle();
  const { width, height } = useWindowDimensions();
  const page = useStore(player.store, (state) => state.page);
  const precedingText = getPrecedingText(player.text, page, gap.range.start);
  const rowCount = Math.ceil((estimateWidthEm(precedingText) * textStyle.fontSize) / width);
  const isPrecedingTextShown =
    rowCount > 0 && rowCount * textStyle.lineHeight <= height * MAX_PRECEDING_HEIGHT_FRACTION;
  const kind = gap.shownBlocks[0]?.kind;
  const titleKey = kind === "tableRow" || kind === "preformatted" ? kind : "figure";
  return (
    <ScrollView key={gap.range.start} contentContainerStyle={styles.content}>
      <SectionLabel>{t(`reader.gap.${titleKey}`)}</SectionLabel>
      {isPrecedingTextShown && <PrecedingText text={precedingText} style={textStyle} />}
      <BlockList text={player.text} blocks={gap.shownBlocks} onOpenOriginal={openOriginal} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});
