import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, IconCircle, Text } from "@/components/primitives";
import { EmptyState, useIsShortWindow } from "@/components/shared";
import { spacing } from "@/theme";

import { Drawing } from "../Drawing";
import { useIsCompactWindow } from "../useIsCompactWindow";
import { CHECKLIST_DRAWING } from "./drawings";

const USES = [
  { id: "goodFor", icon: "checkmark", tone: "keypoint" },
  { id: "notFor", icon: "close", tone: "unclear" },
] as const;

export function TechniqueDisclaimer({
  onContinue,
}: {
  readonly onContinue: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isCompactWindow = useIsCompactWindow();
  const isShortWindow = useIsShortWindow();
  return (
    <EmptyState
      picture={!isCompactWindow && <Drawing paths={CHECKLIST_DRAWING} />}
      title={t("learn.techniques.openingTitle")}
      message={t("learn.techniques.openingMessage")}
    >
      {/* The list repeats the message, and in a short window would push the button out of sight. */}
      {!isShortWindow && (
        <View style={styles.uses}>
          {USES.map(({ id, icon, tone }) => (
            <View key={id} style={styles.use}>
              <IconCircle icon={icon} tone={tone} size={28} />
              <Text variant="secondary" style={styles.useText}>
                {t(`learn.techniques.${id}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Button label={t("learn.techniques.show")} onPress={onContinue} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  uses: { gap: spacing.sm, marginBottom: spacing.lg },
  use: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  useText: { flex: 1 },
});
