import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme";

import { IconButton, Text } from "../primitives";

interface ScreenHeaderProps {
  readonly title?: string;
  readonly leading?: "back" | "close";
  /** Defaults to going back. */
  readonly onLeadingPress?: () => void;
  readonly trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = "back",
  onLeadingPress,
  trailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === "back" ? "chevron-back" : "close"}
        iconSize={26}
        label={t(`common.${leading}`)}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant="headerTitle" isCentered numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  trailing: { flexDirection: "row", justifyContent: "flex-end", minWidth: sizes.touchTarget },
});
