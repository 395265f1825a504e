import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/primitives";
import { useTheme } from "@/theme";

export function HighlightSentenceButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const label = t("reader.playback.highlightSentence");
  return (
    <Button
      label={isLargeText ? t("reader.playback.highlight") : label}
      accessibilityLabel={label}
      icon="color-wand-outline"
      variant="neutral"
      size="pill"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "center" } });
