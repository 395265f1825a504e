import type { ReactNode } from "react";
import { View } from "react-native";

import type { BreathingPhase } from "@/domain/breathing/getBreathingState";
import { BREATH_PHASES, BREATHING_PATTERN } from "@/domain/breathing/pattern";
import { createStylesHook, radii, spacing } from "@/theme";

/** One cycle as three bars, each as long as its phase, with the current one marked. */
export function PhaseBar({ phase }: { readonly phase: BreathingPhase }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {BREATH_PHASES.map((segmentPhase) => (
        <View
          key={segmentPhase}
          style={[
            styles.segment,
            { flex: BREATHING_PATTERN[segmentPhase] },
            segmentPhase !== phase && styles.inactiveSegment,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: "row", gap: spacing.xs, width: 208 },
  segment: { height: 4, borderRadius: radii.round, backgroundColor: colors.primary },
  inactiveSegment: { opacity: 0.28 },
}));
