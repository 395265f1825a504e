import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook, spacing } from "@/theme";

/** Holds the buttons that stay in view below the list of a `ListSheet`. */
export function ListSheetFooter({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
