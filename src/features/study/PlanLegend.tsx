import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives";
import type { DailyPlan, PlanDayKind } from "@/domain/plan";
import { spacing, useTheme } from "@/theme";

import { getPlanDayColors } from "./planDayColors";

/** The daily amount, and the key to the calendar's colours with the number of days of each. */
export function PlanLegend({ plan }: { readonly plan: DailyPlan }): ReactNode {
  const { t } = useTranslation();
  const { quotaWordCount, readingDayCount, reviewDayCount } = plan;
  const entries = [
    { kind: "reading", label: t("study.plan.readingDays", { count: readingDayCount }) },
    { kind: "reviewOnly", label: t("study.plan.reviewDays", { count: reviewDayCount }) },
    { kind: "exam", label: t("study.plan.exam") },
  ] as const;
  return (
    <View accessible style={styles.legend}>
      <View style={styles.entries}>
        {entries
          .filter(({ kind }) => kind !== "reading" || readingDayCount > 0)
          .map(({ kind, label }) => (
            <View key={kind} style={styles.entry}>
              <Swatch kind={kind} />
              <Text variant="caption" color="textSecondary" style={styles.label}>
                {label}
              </Text>
            </View>
          ))}
      </View>
      {quotaWordCount > 0 && plan.unreadWordCount > 0 && (
        <Text variant="secondary">{t("study.plan.dailyWords", { count: quotaWordCount })}</Text>
      )}
    </View>
  );
}

function Swatch({ kind }: { readonly kind: PlanDayKind }): ReactNode {
  const { fill, text } = getPlanDayColors(useTheme(), kind);
  const borderColor = kind === "exam" ? fill : text;
  return <View style={[styles.swatch, { backgroundColor: fill, borderColor }]} />;
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  entries: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
  entry: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  swatch: { width: 12, height: 12, borderWidth: 1, borderRadius: 4 },
  label: { flexShrink: 1 },
});
