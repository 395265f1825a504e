import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createStylesHook, radii } from "@/theme";

interface ProgressBarProps {
  /** From 0 to 1. */
  readonly fraction: number;
  /** Omit it when nearby text already states the value; the bar is then decorative. */
  readonly label?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  const accessibilityProps =
    label === undefined
      ? { "aria-hidden": true }
      : ({
          accessible: true,
          role: "progressbar",
          "aria-label": label,
          "aria-valuemin": 0,
          "aria-valuemax": 100,
          "aria-valuenow": Math.round(percent),
        } as const);
  return (
    <View {...accessibilityProps} style={[styles.track, style]}>
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 4, borderRadius: radii.round, overflow: "hidden", backgroundColor: colors.fill },
  bar: { height: "100%", borderRadius: radii.round, backgroundColor: colors.primary },
}));
