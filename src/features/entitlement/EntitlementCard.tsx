import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, ProgressBar, Text } from "@/components/primitives";
import { countTrialDaysLeft, getTier, TRIAL_DAY_COUNT } from "@/domain/entitlement";
import { useEntitlement, useNow } from "@/stores";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

import { StoreUnavailableBanner } from "./StoreUnavailableBanner";
import { useUnlock } from "./UnlockProvider";

/** The current tier, with the ways to unlock the full version. */
export function EntitlementCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const entitlement = useEntitlement();
  const now = useNow();
  const { pendingAction, sendStoreRequest, beginTrial } = useUnlock();
  const tier = getTier(entitlement, now);
  const daysLeft = countTrialDaysLeft(entitlement, now);

  return (
    <View style={styles.card}>
      <View style={styles.status}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="label">
            {t(`entitlement.status.${tier}.title`)}
          </Text>
          {tier === "trial" && (
            <Text variant="secondary" color="textSecondary">
              {t("entitlement.daysLeft", { count: daysLeft })}
            </Text>
          )}
          {tier === "purchased" && <Icon name="checkmark-circle" color={colors.primary} />}
        </View>
        {tier === "trial" && (
          <ProgressBar fraction={1 - daysLeft / TRIAL_DAY_COUNT} style={styles.trialBar} />
        )}
        <Text variant="secondary" color="textSecondary">
          {t(`entitlement.status.${tier}.message`, { count: TRIAL_DAY_COUNT })}
        </Text>
      </View>
      {tier === "free" && (
        <Button label={t("entitlement.startTrial")} size="compact" onPress={beginTrial} />
      )}
      {tier !== "purchased" && (
        <View style={styles.storeActions}>
          {(["buy", "restore"] as const).map((action) => (
            <Button
              key={action}
              label={t(`entitlement.${action}`)}
              variant={action === "buy" && tier !== "free" ? "primary" : "plain"}
              size="compact"
              isBusy={pendingAction === action}
              isDisabled={pendingAction !== null}
              onPress={() => sendStoreRequest(action)}
              style={styles.storeButton}
            />
          ))}
        </View>
      )}
      <StoreUnavailableBanner />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  status: { gap: spacing.xs },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  trialBar: { marginVertical: spacing.xs, backgroundColor: colors.surface },
  storeActions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  storeButton: {
    flexGrow: 1,
    flexBasis: isLargeText ? "100%" : "45%",
    paddingHorizontal: spacing.xs,
  },
}));
