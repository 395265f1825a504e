import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Text } from "../primitives";
import { useIsShortWindow } from "./useIsShortWindow";

export interface MessageProps {
  /** An `Illustration` or an `IconCircle`. */
  readonly picture?: ReactNode;
  readonly title: string;
  readonly message?: string;
  /** Buttons, the main one first. */
  readonly children?: ReactNode;
}

/** A centred picture, title and explanation above the next steps. */
export function Message({ picture, title, message, children }: MessageProps): ReactNode {
  // In a short window the picture would push the buttons or the content out of sight.
  const hasPicture = !useIsShortWindow() && Boolean(picture);
  return (
    <View style={styles.container}>
      {hasPicture && <View style={styles.picture}>{picture}</View>}
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.screen, paddingTop: spacing.sm },
  picture: { alignItems: "center" },
  text: { gap: spacing.sm },
  actions: { gap: spacing.sm },
});
