import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/primitives";
import { EmptyState, OpenBookIllustration } from "@/components/shared";
import { spacing } from "@/theme";

import { useIsCompactHeight } from "../layoutHooks";
import type { ReadingSession } from "../session/ReadingSession";

interface TextEndPanelProps {
  readonly session: ReadingSession;
  readonly onEnd: () => void;
}

export function TextEndPanel({ session, onEnd }: TextEndPanelProps): ReactNode {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        picture={!isCompactHeight && <OpenBookIllustration />}
        title={t("reader.textEnd.title")}
        message={t("reader.textEnd.message")}
      >
        <Button label={t("reader.textEnd.finish")} onPress={onEnd} />
        <Button
          label={t("reader.textEnd.restart")}
          variant="secondary"
          onPress={session.restartText}
        />
        <Button
          label={t("reader.textEnd.back")}
          variant="plain"
          onPress={session.player.dismissStop}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.sm } });
