import type { ReactNode } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { Illustration } from "@/components/shared";
import { useTheme } from "@/theme";

/** A card with one word, "one", whose pivot is marked as in Spot mode. */
export function SpotIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration>
      <Rect x={12} y={36} width={120} height={72} rx={10} fill={colors.surface} />
      <Circle cx={42} cy={72} r={10} />
      <Path d="M90 72H110C110 58 90 58 90 72C90 82 102 85 108 79" />
      <Path d="M63 82V62M63 71C63 59 80 59 80 70V82" stroke={colors.pivot} strokeWidth={4} />
      <Path d="M72 37V47M72 97V107" stroke={colors.pivot} />
    </Illustration>
  );
}
