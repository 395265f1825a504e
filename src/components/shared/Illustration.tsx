import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { useTheme } from "@/theme";

const VIEW_SIZE = 144;
const SMALL_SIZE = 104;
const MIN_WINDOW_HEIGHT_FOR_FULL_SIZE = 660;

interface IllustrationProps {
  /** Defaults to a size that suits the height of the window. */
  readonly size?: number;
  readonly children: ReactNode;
}

/** A tint circle under `children`, which are SVG shapes in a 144-point square drawn as 2-point lines. */
export function Illustration({ size: fixedSize, children }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const size = fixedSize ?? (height < MIN_WINDOW_HEIGHT_FOR_FULL_SIZE ? SMALL_SIZE : VIEW_SIZE);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Circle cx={VIEW_SIZE / 2} cy={VIEW_SIZE / 2} r={68} fill={colors.primaryTint} />
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={(2 * VIEW_SIZE) / size}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
