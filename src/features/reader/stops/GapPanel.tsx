import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { SectionLabel } from "@/components/shared";
import type { PlaybackGap } from "@/domain/pacing";
import { spacing } from "@/theme";

import { BlockList } from "../text";
import { useOpenOriginal } from "../useOpenOriginal";

interface GapPanelProps {
  readonly documentId: string;
  readonly gap: PlaybackGap;
}

/** The figure, table or code that playback has paused at. */
export function GapPanel({ documentId, gap }: GapPanelProps): ReactNode {
  const { t } = useTranslation();
  const openOriginal = useOpenOriginal(documentId);
  const kind = gap.shownBlocks[0]?.kind;
  const titleKey = kind === "tableRow" || kind === "preformatted" ? kind : "figure";
  return (
    <ScrollView key={gap.range.start} contentContainerStyle={styles.content}>
      <SectionLabel>{t(`reader.gap.${titleKey}`)}</SectionLabel>
      <BlockList blocks={gap.shownBlocks} onOpenOriginal={openOriginal} />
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
