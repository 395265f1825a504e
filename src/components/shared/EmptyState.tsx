import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Message, type MessageProps } from "./Message";
import { useIsShortWindow } from "./useIsShortWindow";

/** A `Message` centred in the free space of a scrollable screen or a list. */
export function EmptyState(messageProps: MessageProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.wideContainer]}>
      <Message {...messageProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 400,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  wideContainer: { maxWidth: 560 },
});
