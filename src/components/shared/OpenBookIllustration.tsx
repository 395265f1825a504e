import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";

import { useTheme } from "@/theme";

import { Illustration } from "./Illustration";

export function OpenBookIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration>
      <Path
        d="M72 48C54 37 32 35 10 40V114C32 109 54 111 72 122C90 111 112 109 134 114V40C112 35 90 37 72 48Z"
        fill={colors.surface}
      />
      <Path d="M72 48V122M23 58Q42 55 59 63M23 74Q42 71 59 79M23 90Q42 87 59 95M85 63Q102 55 121 58M85 95Q102 87 121 90" />
      <Path d="M85 79Q102 71 121 74" stroke={colors.primary} strokeWidth={7} />
      <Circle cx={72} cy={24} r={6} fill={colors.pivot} stroke="none" />
    </Illustration>
  );
}
