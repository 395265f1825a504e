import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { createStylesHook, MOTION_DURATION_MS, radii, shadows } from "@/theme";

import { playHaptic } from "./haptics";
import { Touchable } from "./Touchable";

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface SwitchProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
  readonly isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        playHaptic();
        onChange(!isOn);
      }}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  target: { justifyContent: "center" },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: isDark ? colors.textSecondary : colors.surface,
    boxShadow: shadows.control,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
