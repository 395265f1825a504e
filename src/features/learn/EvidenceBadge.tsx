import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/primitives";
import type { EvidenceRating } from "@/domain/lessons/evidence";
import { type Tone, useTheme } from "@/theme";

const BAR_HEIGHTS = [5, 8, 11];

const APPEARANCES: Record<EvidenceRating, { tone: Tone; filledBarCount: number }> = {
  strong: { tone: "keypoint", filledBarCount: 3 },
  moderate: { tone: "date", filledBarCount: 2 },
  limited: { tone: "unclear", filledBarCount: 1 },
};

export function EvidenceBadge({ rating }: { readonly rating: EvidenceRating }): ReactNode {
  const { t } = useTranslation();
  const { tone, filledBarCount } = APPEARANCES[rating];
  const backgroundColor = useTheme().tones[tone].text;
  const bars = (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, { height, backgroundColor }, index >= filledBarCount && styles.empty]}
        />
      ))}
    </View>
  );
  return <Badge label={t(`learn.evidence.badges.${rating}`)} tone={tone} leading={bars} />;
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  bar: { width: 3, borderRadius: 1 },
  empty: { opacity: 0.25 },
});
