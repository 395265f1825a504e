import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/primitives";

export function HighlightSentenceButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t("reader.playback.highlightSentence")}
      icon="color-wand-outline"
      variant="neutral"
      size="pill"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "center" } });
