import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { sizes, spacing, useTheme } from "@/theme";

import { Icon, type IconName, Text, Touchable } from "../primitives";

export interface ListRowProps {
  readonly title: string;
  readonly icon?: IconName;
  readonly subtitle?: string;
  readonly value?: string;
  /** Makes the whole row a button. */
  readonly onPress?: () => void;
  /** Replaces the chevron; null removes it. A control here needs a row without `onPress`. */
  readonly trailing?: ReactNode;
  readonly isDestructive?: boolean;
  readonly isBusy?: boolean;
}

export function ListRow({
  title,
  icon,
  subtitle,
  value,
  onPress,
  trailing,
  isDestructive = false,
  isBusy = false,
}: ListRowProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const valueText = value !== undefined && (
    <Text variant="secondary" color="textSecondary">
      {value}
    </Text>
  );
  const chevron = onPress && <Icon name="chevron-forward" size={18} color={colors.textSecondary} />;
  const accessory = trailing === undefined ? chevron : trailing;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? colors.error : colors.primary} />}
      <View style={styles.text}>
        <Text
          variant={subtitle === undefined ? "body" : "rowTitle"}
          color={isDestructive ? "error" : "text"}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : accessory}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: sizes.button },
  text: { flex: 1, paddingVertical: spacing.md },
});
