import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText, View } from "react-native";

import { Icon, Text } from "@/components/primitives";
import type { PageBlock } from "@/domain/document";
import { createStylesHook, radii, spacing, useTheme } from "@/theme";

import { OpenOriginalLink } from "./OpenOriginalLink";
import type { ReadingTypography } from "./readingTypography";
import { getDirectionStyle } from "./wordStyles";

interface FigureMarkerProps {
  readonly block: PageBlock;
  readonly typography: ReadingTypography;
  readonly onOpenOriginal: (() => void) | undefined;
}

/** Stands in for a picture, which is not imported, and says where to find it. */
export function FigureMarker({ block, typography, onOpenOriginal }: FigureMarkerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { figureText, sourcePageLabel } = block;
  return (
    <View style={styles.marker}>
      <View style={styles.header}>
        <Icon name="image-outline" size={20} color={colors.textSecondary} />
        <Text variant="smallLabel" color="textSecondary" style={styles.title}>
          {sourcePageLabel === undefined
            ? t("page.figure.title")
            : t("page.figure.titleWithPage", { label: sourcePageLabel })}
        </Text>
      </View>
      {figureText ? (
        <NativeText
          allowFontScaling={false}
          style={[typography.small, getDirectionStyle(figureText)]}
        >
          {figureText}
        </NativeText>
      ) : null}
      {onOpenOriginal && <OpenOriginalLink onPress={onOpenOriginal} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
}));
