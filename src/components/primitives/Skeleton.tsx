import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStylesHook, radii, spacing } from "@/theme";

const LINE_WIDTHS = ["100%", "94%", "98%", "62%"] as const;

interface SkeletonProps {
  readonly lineCount?: number;
  readonly lineHeight?: number;
}

/** Placeholder lines for content that is loading. */
export function Skeleton({ lineCount = 8, lineHeight = 16 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.lines}>
      {Array.from({ length: lineCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.line,
            { height: lineHeight, width: LINE_WIDTHS[index % LINE_WIDTHS.length] },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  lines: { gap: spacing.lg, paddingVertical: spacing.sm },
  line: { borderRadius: radii.badge, backgroundColor: colors.fill },
}));
