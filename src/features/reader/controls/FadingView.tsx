import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "@/theme";

interface FadingViewProps {
  readonly isVisible: boolean;
  readonly children: ReactNode;
}

/** Fades its children out of sight, touch and screen readers while they keep their space. */
export function FadingView({ isVisible, children }: FadingViewProps): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));
  return (
    <Animated.View aria-hidden={!isVisible} style={[fadeStyle, !isVisible && styles.hidden]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ hidden: { pointerEvents: "none" } });
