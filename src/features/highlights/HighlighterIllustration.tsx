import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";

import { Illustration } from "@/components/shared";
import { useTheme } from "@/theme";

export function HighlighterIllustration(): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Illustration>
      <Rect x={28} y={24} width={76} height={98} rx={8} fill={colors.surface} />
      <Rect x={37} y={72} width={48} height={14} rx={3} fill={tones.date.fill} stroke="none" />
      <Path d="M41 45H91M41 62H78M41 79H80M41 96H91M41 109H66" />
      <Path d="M96 57L121 30L135 43L110 70L97 71Z" fill={colors.primary} />
      <Path d="M96 63L87 74L89 79H96L104 71Z" fill={tones.date.fill} />
    </Illustration>
  );
}
