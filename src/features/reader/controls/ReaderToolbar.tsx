import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Icon, IconButton, Text, Touchable } from "@/components/primitives";
import { findChapterIndex } from "@/domain/document";
import { fontFamilies, sizes, spacing, useTheme } from "@/theme";

import type { Player } from "../playback/Player";
import type { ReaderSheetName } from "../ReaderSheets";

interface ReaderToolbarProps {
  readonly player: Player;
  readonly isSpeechOn: boolean;
  readonly isSpeechLocked: boolean;
  readonly onToggleSpeech: () => void;
  readonly onOpenSheet: (name: ReaderSheetName) => void;
  readonly onEnd: () => void;
  /** Placed after the title, which shrinks to make room. */
  readonly children?: ReactNode;
}

export function ReaderToolbar({
  player,
  isSpeechOn,
  isSpeechLocked,
  onToggleSpeech,
  onOpenSheet,
  onEnd,
  children,
}: ReaderToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { index } = player.text;
  const chapterTitle = useStore(
    player.store,
    ({ wordIndex }) => index.chapters[findChapterIndex(index, wordIndex)]?.title,
  );
  const speechLabel = t("reader.toolbar.speech");

  return (
    <View style={styles.toolbar}>
      <Touchable aria-label={t("reader.toolbar.endLabel")} onPress={onEnd} style={styles.end}>
        <Text variant="label" color="primary">
          {t("reader.toolbar.end")}
        </Text>
      </Touchable>
      <Text
        role="heading"
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        style={styles.title}
      >
        {chapterTitle}
      </Text>
      {children}
      <IconButton
        icon="list-outline"
        label={t("reader.toolbar.contents")}
        onPress={() => onOpenSheet("contents")}
      />
      <View>
        <IconButton
          role="switch"
          aria-checked={isSpeechOn}
          icon={isSpeechOn ? "headset" : "headset-outline"}
          iconSize={22}
          label={isSpeechLocked ? t("common.lockedLabel", { label: speechLabel }) : speechLabel}
          color={isSpeechOn ? "primary" : "text"}
          fillColor={isSpeechOn ? "primaryTint" : undefined}
          onPress={onToggleSpeech}
        />
        {isSpeechLocked && (
          <View style={styles.lock}>
            <Icon name="lock-closed" size={11} color={colors.textSecondary} />
          </View>
        )}
      </View>
      <Touchable
        aria-label={t("reader.toolbar.look")}
        onPress={() => onOpenSheet("look")}
        style={styles.look}
      >
        <Text style={styles.lookSample}>{t("reader.toolbar.lookSample")}</Text>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={22}
        label={t("reader.toolbar.menu")}
        onPress={() => onOpenSheet("menu")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  end: { justifyContent: "center", paddingHorizontal: spacing.md },
  title: { flex: 1 },
  lock: { position: "absolute", right: 2, bottom: 5, pointerEvents: "none" },
  look: { alignItems: "center", justifyContent: "center" },
  // An icon, so it does not follow the system's text size.
  lookSample: { fontFamily: fontFamilies.serifSemibold, fontSize: 19, lineHeight: 26 },
});
