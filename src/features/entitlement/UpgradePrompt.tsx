import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Icon, IconButton, Text } from "@/components/primitives";
import { useIsShortWindow } from "@/components/shared";
import { type FeatureRequest, TRIAL_DAY_COUNT } from "@/domain/entitlement";
import { spacing, useTheme } from "@/theme";

import { FreeDocumentButton } from "./FreeDocumentButton";
import { StoreUnavailableBanner } from "./StoreUnavailableBanner";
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
  const { pendingAction, sendStoreRequest, beginTrial } = useUnlock();
  const isRow = useIsShortWindow();
  const actionStyle = isRow && styles.fill;
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.row}>
          <Text variant="heading" style={styles.fill}>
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
            <Text style={styles.fill}>{t(`entitlement.benefits.${benefit}`)}</Text>
          </View>
        ))}
      </View>
      <StoreUnavailableBanner />
      <View style={[styles.actions, isRow && styles.row]}>
        {request.feature === "readDocument" && (
          <FreeDocumentButton documentId={request.documentId} style={actionStyle} />
        )}
        {canStartTrial && (
          <Button
            label={t("entitlement.tryFree", { count: TRIAL_DAY_COUNT })}
            onPress={beginTrial}
            style={actionStyle}
          />
        )}
        <Button
          label={t("entitlement.buy")}
          variant={canStartTrial ? "secondary" : "primary"}
          isBusy={pendingAction !== null}
          onPress={() => sendStoreRequest("buy")}
          style={actionStyle}
        />
      </View>
      <Text variant="caption" color="textSecondary" isCentered>
        {t(canStartTrial ? "entitlement.trialTerms" : "entitlement.purchaseTerms")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
  actions: { gap: spacing.md },
  benefits: { gap: spacing.md, paddingVertical: spacing.sm },
});
