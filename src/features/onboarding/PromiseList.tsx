import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconCircle, Text } from "@/components/primitives";
import { spacing } from "@/theme";

const PROMISES = [
  { id: "speed", icon: "speedometer-outline" },
  { id: "innerVoice", icon: "chatbubble-ellipses-outline" },
  { id: "privacy", icon: "lock-closed-outline" },
] as const;

/** The statement of what the app does not do. */
export function PromiseList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {PROMISES.map(({ id, icon }) => (
        <View key={id} accessible style={styles.row}>
          <IconCircle icon={icon} size={40} />
          <View style={styles.text}>
            <Text variant="label">{t(`onboarding.promises.${id}.title`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`onboarding.promises.${id}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  row: { flexDirection: "row", gap: 14 },
  text: { flex: 1 },
});
