import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Icon, IconButton, Text } from "@/components/primitives";
import { type FeatureRequest, TRIAL_DAY_COUNT } from "@/domain/entitlement";
import { spacing, useTheme } from "@/theme";

import { BuyButton } from "./BuyButton";
import { FreeDocumentButton } from "./FreeDocumentButton";
import { useUnlock } from "./UnlockProvider";

const BENEFITS = ["documents", "line", "speech"] as const;

interface UpgradePromptProps {
  readonly request: FeatureRequest;
  readonly canStartTrial: boolean;
  readonly onClose: () => void;
}

export function UpgradePrompt({ request, canStartTrial, onClose }: UpgradePromptProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { beginTrial } = useUnlock();
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.row}>
          <Text variant="heading" style={styles.rowText}>
            {t(`entitlement.prompt.${request.feature}.title`)}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t("entitlement.notNow")}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
        <Text variant="secondary" color="textSecondary">
          {t(`entitlement.prompt.${request.feature}.message`)}
        </Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.row}>
            <Icon name="checkmark-circle" color={colors.primary} />
            <Text style={styles.rowText}>{t(`entitlement.benefits.${benefit}`)}</Text>
          </View>
        ))}
      </View>
      {request.feature === "readDocument" && <FreeDocumentButton documentId={request.documentId} />}
      {canStartTrial && (
        <Button label={t("entitlement.tryFree", { count: TRIAL_DAY_COUNT })} onPress={beginTrial} />
      )}
      <BuyButton variant={canStartTrial ? "secondary" : "primary"} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t(canStartTrial ? "entitlement.trialTerms" : "entitlement.purchaseTerms")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowText: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
  benefits: { gap: spacing.md, paddingVertical: spacing.sm },
});
