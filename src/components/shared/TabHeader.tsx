import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { IconButton, Text } from "../primitives";

interface TabHeaderProps {
  readonly title: string;
  /** Shown before the Settings button. */
  readonly actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {actions}
      <IconButton
        icon="settings-outline"
        label={t("common.settings")}
        onPress={() => navigation.navigate("Settings")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.md,
    paddingLeft: spacing.screen,
    paddingRight: 10,
  },
  title: { flex: 1 },
});
