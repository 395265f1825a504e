import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  readonly label: string;
  readonly tone: Tone;
  readonly icon?: IconName;
  /** A drawn mark, shown where `icon` would be. */
  readonly leading?: ReactNode;
}

export function Badge({ label, tone, icon, leading }: BadgeProps): ReactNode {
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon ? <Icon name={icon} size={14} color={text} /> : leading}
      <Text variant="badge" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    maxWidth: "100%",
    gap: 5,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
