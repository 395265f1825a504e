import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/primitives";
import type { EvidenceRating } from "@/domain/lessons/evidence";
import { createStylesHook, spacing, useTheme } from "@/theme";

import { EvidenceBadge } from "./EvidenceBadge";

interface EvidenceRowProps {
  readonly leading: ReactNode;
  readonly title: string;
  readonly summary?: string;
  readonly rating: EvidenceRating;
  readonly isRead?: boolean;
  readonly onPress: () => void;
}

/** A row that opens a lesson or a technique. */
export function EvidenceRow({
  leading,
  title,
  summary,
  rating,
  isRead = false,
  onPress,
}: EvidenceRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const labelParts = [
    title,
    summary,
    t(`learn.evidence.badges.${rating}`),
    isRead && t("learn.lessons.read"),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {summary !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
        )}
        <View style={styles.badges}>
          <EvidenceBadge rating={rating} />
          {isRead && (
            <View style={styles.readMark}>
              <Icon name="checkmark-circle" size={16} color={colors.primary} />
              <Text variant="badge" color="primary">
                {t("learn.lessons.read")}
              </Text>
            </View>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: { flex: 1, gap: 2 },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  readMark: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
}));
