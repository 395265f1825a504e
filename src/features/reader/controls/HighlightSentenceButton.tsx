import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/primitives";
import { getSentenceRange } from "@/domain/document";
import { findHighlightAtRange } from "@/domain/study";
import { useStudy } from "@/stores";
import { useTheme } from "@/theme";

import type { Player } from "../playback/Player";

interface HighlightSentenceButtonProps {
  readonly documentId: string;
  readonly player: Player;
  readonly onPress: () => void;
}

/** Spot and Line draw no highlights, so this names the tag that the paused sentence already has. */
export function HighlightSentenceButton({
  documentId,
  player,
  onPress,
}: HighlightSentenceButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const study = useStudy(documentId);
  const tag = useStore(player.store, ({ page, wordIndex, isPlaying }) =>
    study && !isPlaying
      ? findHighlightAtRange(study, getSentenceRange(page, wordIndex))?.highlight.tag
      : undefined,
  );
  const tagName = tag && t(`highlights.tags.${tag}`);
  const label = tagName
    ? t("reader.playback.highlighted", { tagName })
    : t("reader.playback.highlightSentence");
  return (
    <Button
      label={isLargeText ? (tagName ?? t("reader.playback.highlight")) : label}
      accessibilityLabel={label}
      icon={tag ? "checkmark-circle" : "color-wand-outline"}
      variant={tag ? "secondary" : "neutral"}
      size="pill"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "center" } });
