import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Text } from "@/components/primitives";
import { spacing } from "@/theme";

interface SheetTitleProps {
  readonly title: string;
  readonly onClose: () => void;
}

/** The title row of a full-height sheet, which has no backdrop to tap. */
export function SheetTitle({ title, onClose }: SheetTitleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
