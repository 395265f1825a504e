import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { useTheme } from "@/theme";

const SIZE = 144;

/** A tint circle under `children`, which are SVG shapes in a 144-point square drawn as 2-point lines. */
export function Illustration({ children }: { readonly children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={68} fill={colors.primaryTint} />
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
