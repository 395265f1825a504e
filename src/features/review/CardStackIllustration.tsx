import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";

import { Illustration } from "@/components/shared";
import { useTheme } from "@/theme";

const MARK_PATHS = {
  check: "M57 84L68 95L89 71",
  moon: "M70 66A17 17 0 1 0 89 86A14 14 0 0 1 70 66Z",
  question: "M63 74A9.5 9.5 0 1 1 76 82Q72 84 72 89M72 98V98.5",
} as const;

export function CardStackIllustration({
  mark,
}: {
  readonly mark: keyof typeof MARK_PATHS;
}): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Illustration>
      <Rect x={38} y={30} width={68} height={50} rx={8} fill={tones.date.fill} />
      <Rect x={30} y={40} width={84} height={56} rx={8} fill={tones.definition.fill} />
      <Rect x={22} y={51} width={100} height={64} rx={8} fill={colors.surface} />
      <Path d={MARK_PATHS[mark]} stroke={colors.primary} strokeWidth={4} />
    </Illustration>
  );
}
