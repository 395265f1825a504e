import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { createStylesHook, radii, spacing } from "@/theme";

import { Radio } from "./Radio";

interface OptionTileProps {
  readonly label: string;
  /** Spoken after `label` by a screen reader. */
  readonly hint?: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A bordered radio option with free content. Its parent has the `radiogroup` role. */
export function OptionTile({
  label,
  hint,
  isSelected,
  onPress,
  style,
  children,
}: OptionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Radio
      label={label}
      accessibilityHint={hint}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
    >
      {children}
    </Radio>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The inset shadow thickens the border without moving the content.
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
}));
