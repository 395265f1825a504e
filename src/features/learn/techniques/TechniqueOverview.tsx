import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Surface, Text } from "@/components/primitives";
import { ButtonPair, Message, Screen, ScreenHeader, SectionLabel } from "@/components/shared";
import { MATERIAL_RULES } from "@/domain/practice/material";
import type { Technique } from "@/domain/practice/techniques";
import { createStylesHook, spacing } from "@/theme";

import { Drawing } from "../Drawing";
import { EvidenceBadge } from "../EvidenceBadge";
import { SourceList } from "../SourceList";
import { TECHNIQUE_DRAWINGS } from "./drawings";

interface TechniqueOverviewProps {
  readonly technique: Technique;
  readonly onUseSample: () => void;
  readonly onUseOwnText: () => void;
}

export function TechniqueOverview({
  technique,
  onUseSample,
  onUseOwnText,
}: TechniqueOverviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind } = MATERIAL_RULES[technique.id];
  const footer = (
    <ButtonPair
      main={{ label: t("learn.techniques.trySample"), onPress: onUseSample }}
      alternative={{ label: t(`learn.practice.input.${kind}.open`), onPress: onUseOwnText }}
    />
  );

  return (
    <Screen header={<ScreenHeader leading="close" />} footer={footer}>
      <Message
        picture={<Drawing paths={TECHNIQUE_DRAWINGS[technique.id]} size={120} />}
        title={technique.title}
        message={technique.summary}
      />
      <View style={styles.section}>
        <SectionLabel>{t("learn.techniques.steps")}</SectionLabel>
        {technique.steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Text variant="label" color="primary" style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text style={styles.stepText}>{step}</Text>
          </View>
        ))}
      </View>
      <Surface style={styles.section}>
        <SectionLabel>{t("learn.techniques.research")}</SectionLabel>
        <EvidenceBadge rating={technique.evidence} />
        <Text variant="secondary" color="textSecondary">
          {technique.research}
        </Text>
      </Surface>
      <SourceList sources={technique.sources} />
    </Screen>
  );
}

const useStyles = createStylesHook(({ fontScale }) => ({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  step: { flexDirection: "row", alignItems: "baseline" },
  stepNumber: { width: spacing.xl * fontScale },
  stepText: { flex: 1 },
}));
