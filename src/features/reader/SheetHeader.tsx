import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Text } from "@/components/primitives";
import { spacing } from "@/theme";

interface SheetHeaderProps {
  readonly title: string;
  readonly onClose: () => void;
}

/** The title and Close button of a tall sheet, which leaves little backdrop to tap. */
export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingStart: spacing.screen,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
