import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Message, type MessageProps } from "./Message";

/** A `Message` centred in the free space of a scrollable screen or a list. */
export function EmptyState(props: MessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <Message {...props} />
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
    padding: spacing.lg,
  },
});
