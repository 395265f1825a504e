import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { createStylesHook, radii, spacing } from "@/theme";

/** A bordered, padded panel. */
export function Surface({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
