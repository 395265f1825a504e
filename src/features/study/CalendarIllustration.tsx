import type { ReactNode } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { Illustration } from "@/components/shared";
import { useTheme } from "@/theme";

export function CalendarIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration>
      <Rect x={24} y={34} width={96} height={82} rx={10} fill={colors.surface} />
      <Path d="M24 56H120M48 25V41M96 25V41M38 99H46M58 99H66M78 99H86" />
      <Path d="M38 75H106" stroke={colors.primary} strokeWidth={7} />
      <Circle cx={102} cy={99} r={6} fill={colors.pivot} stroke="none" />
    </Illustration>
  );
}
