import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/primitives";
import { useTheme } from "@/theme";

/** Clears the progress footer, apart from its line of labels. */
const HINT_BOTTOM_OFFSET = 44;

interface PauseOverlayProps {
  /** True when the controls are hidden and the overlay is the only Pause button. */
  readonly isOnlyControl: boolean;
  readonly onPause: () => void;
}

/** Covers its parent, so that a tap anywhere pauses. */
export function PauseOverlay({ isOnlyControl, onPause }: PauseOverlayProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { typography } = useTheme();
  if (!isOnlyControl) {
    return (
      <Pressable aria-hidden tabIndex={-1} onPress={onPause} style={StyleSheet.absoluteFill} />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t("reader.playback.pause")}
      onPress={onPause}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingBottom: insets.bottom + HINT_BOTTOM_OFFSET + typography.caption.lineHeight },
      ]}
    >
      <Text variant="caption" color="textSecondary" isCentered>
        {t("reader.playback.tapToPause")}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
});
