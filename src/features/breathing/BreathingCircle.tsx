import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { getBreathingState } from "@/domain/breathing/getBreathingState";
import { useTheme } from "@/theme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Every layer is drawn in a square of 304 units whose origin is its centre. */
const VIEW_BOX = "-152 -152 304 304";
const RING_RADIUS = 150;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_WIDTH = 3;
const CORE_COLORS = { center: "#62C9BF", edge: "#1B8C82" };
const REDUCED_MOTION_MIN_OPACITY = 0.35;

interface BreathingCircleProps {
  readonly size: number;
  readonly elapsedMs: SharedValue<number>;
  readonly durationMs: number;
}

/** A disc that follows the breath, inside a ring that shows the elapsed share of the exercise. */
export function BreathingCircle({ size, elapsedMs, durationMs }: BreathingCircleProps): ReactNode {
  const { colors } = useTheme();
  const fullness = useDerivedValue(() => getBreathingState(elapsedMs.get(), durationMs).fullness);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - elapsedMs.get() / durationMs),
  }));

  return (
    <View aria-hidden testID="breathing-circle" style={{ width: size, height: size }}>
      <BreathLayer fullness={fullness} emptyScale={0.5}>
        <Circle r={138} fill={colors.primary} fillOpacity={0.08} />
      </BreathLayer>
      <BreathLayer fullness={fullness} emptyScale={0.52}>
        <Circle r={116} fill={colors.primary} fillOpacity={0.14} />
      </BreathLayer>
      <BreathLayer fullness={fullness} emptyScale={0.55}>
        <Defs>
          <RadialGradient id="breathing-core">
            <Stop offset={0} stopColor={CORE_COLORS.center} />
            <Stop offset={1} stopColor={CORE_COLORS.edge} />
          </RadialGradient>
        </Defs>
        <Circle r={94} fill="url(#breathing-core)" />
      </BreathLayer>
      <View style={styles.ring}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} fill="none">
          <Circle r={RING_RADIUS} stroke={colors.divider} strokeWidth={RING_WIDTH} />
          <AnimatedCircle
            r={RING_RADIUS}
            stroke={colors.primary}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            animatedProps={ringProps}
          />
        </Svg>
      </View>
    </View>
  );
}

interface BreathLayerProps {
  readonly fullness: SharedValue<number>;
  /** The layer's scale when `fullness` is 0. */
  readonly emptyScale: number;
  readonly children: ReactNode;
}

/** Grows with the breath. Under reduced motion it keeps its size and brightens instead. */
function BreathLayer({ fullness, emptyScale, children }: BreathLayerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: interpolate(fullness.get(), [0, 1], [REDUCED_MOTION_MIN_OPACITY, 1]) }
      : { transform: [{ scale: interpolate(fullness.get(), [0, 1], [emptyScale, 1]) }] },
  );
  return (
    <Animated.View testID="breath-layer" style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
});
