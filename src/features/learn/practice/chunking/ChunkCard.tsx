import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Surface, Text } from "@/components/primitives";
import { spacing } from "@/theme";

import { ChipRow, ItemChip } from "../ItemChip";

interface ChunkCardProps {
  readonly name: string;
  readonly items: readonly string[];
  readonly onUngroup: () => void;
}

export function ChunkCard({ name, items, onUngroup }: ChunkCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="label" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="arrow-undo-outline"
          iconSize={20}
          color="textSecondary"
          label={t("learn.practice.chunking.ungroup", { name })}
          onPress={onUngroup}
        />
      </View>
      <ChipRow>
        {items.map((item, index) => (
          <ItemChip key={index} label={item} state="done" />
        ))}
      </ChipRow>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  name: { flex: 1 },
});
