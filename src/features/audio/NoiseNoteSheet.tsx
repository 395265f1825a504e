import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Divider, IconCircle, Sheet, Text } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import { spacing } from "@/theme";

const FINDINGS = [
  { key: "gain", icon: "trending-up-outline", tone: "keypoint" },
  { key: "harm", icon: "trending-down-outline", tone: "unclear" },
  { key: "variation", icon: "people-outline", tone: "date" },
] as const;

const SOURCE_KEYS = ["nigg2024", "soderlund2007", "soderlund2024"] as const;

interface NoiseNoteSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** What research has and has not shown about background noise. */
export function NoiseNoteSheet({ isOpen, onClose }: NoiseNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t("audio.noiseNote.title")}>
      <ResearchNote />
      <Button label={t("audio.noiseNote.close")} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

function ResearchNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.section}>
        <Text role="heading" variant="heading">
          {t("audio.noiseNote.title")}
        </Text>
        <Text color="textSecondary">{t("audio.noiseNote.summary")}</Text>
      </View>
      {FINDINGS.map(({ key, icon, tone }) => (
        <View key={key} style={styles.finding}>
          <IconCircle icon={icon} tone={tone} size={36} />
          <View style={styles.findingText}>
            <Text variant="label">{t(`audio.noiseNote.findings.${key}.title`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`audio.noiseNote.findings.${key}.body`)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="secondary">{t("audio.noiseNote.limits")}</Text>
      <Divider />
      <View style={styles.section}>
        <SectionLabel>{t("audio.noiseNote.sourcesTitle")}</SectionLabel>
        {SOURCE_KEYS.map((key) => (
          <Text key={key} variant="caption" color="textSecondary">
            {t(`audio.noiseNote.sources.${key}`)}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  finding: { flexDirection: "row", gap: spacing.md },
  findingText: { flex: 1 },
});
