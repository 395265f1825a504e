import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge, Surface, Text } from "@/components/primitives";
import type { RecallSentence } from "@/domain/study";
import { spacing } from "@/theme";

import { ExcerptText } from "./ExcerptText";
import { RECALL_ICON } from "./tagIcons";

export function RecallRow({
  recallSentence,
}: {
  readonly recallSentence: RecallSentence;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface accessible style={styles.surface}>
      <View style={styles.header}>
        <Badge label={t("highlights.row.recall")} tone="primary" icon={RECALL_ICON} />
        <Text variant="caption" color="textSecondary">
          {format(recallSentence.writtenAt, t("highlights.row.dateFormat"))}
        </Text>
      </View>
      <ExcerptText>{recallSentence.text}</ExcerptText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { gap: 10 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
