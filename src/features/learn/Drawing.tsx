import type { ReactNode } from "react";
import { Path } from "react-native-svg";

import { Illustration } from "@/components/shared";
import { useTheme } from "@/theme";

/** SVG path data in the 144-point square of an `Illustration`, from the bottom layer up. */
export interface DrawingPaths {
  readonly shapes: string;
  readonly lines: string;
  readonly accent: string;
}

interface DrawingProps {
  readonly paths: DrawingPaths;
  readonly size?: number;
}

export function Drawing({ paths, size }: DrawingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Illustration size={size}>
      <Path d={paths.shapes} fill={colors.surface} />
      <Path d={paths.lines} />
      <Path d={paths.accent} stroke={colors.primary} strokeWidth={6} />
    </Illustration>
  );
}
