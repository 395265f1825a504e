import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing, type Tone, useTheme } from "@/theme";

import { Icon, type IconName, Text, Touchable, useAnnouncement } from "../primitives";

const NO_BREAK_SPACE = "\u00A0";

interface BannerProps {
  readonly icon: IconName;
  readonly message: string;
  readonly tone?: Tone;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** A lasting notice. With an `action`, the whole banner is the button. */
export function Banner({ icon, message, tone = "date", action }: BannerProps): ReactNode {
  const { tones, isLargeText } = useTheme();
  const { fill, text } = tones[tone];
  const style = [styles.banner, { backgroundColor: fill }];
  const content = (
    <>
      <Icon name={icon} color={text} />
      <Text variant="secondary" style={[styles.message, { color: text }]}>
        {message}
        {action && (isLargeText ? "\n" : " ")}
        {action && (
          <Text variant="smallLabel" style={[styles.action, { color: text }]}>
            {isLargeText ? action.label : action.label.replaceAll(" ", NO_BREAK_SPACE)}
          </Text>
        )}
      </Text>
    </>
  );

  useAnnouncement(message);

  return (
    <View role="alert">
      {action ? (
        <Touchable onPress={action.onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
  action: { textDecorationLine: "underline" },
});
