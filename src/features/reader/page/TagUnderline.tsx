import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import type { HighlightTag } from "@/domain/study/types";
import { useTheme } from "@/theme";

const UNDERLINE_HEIGHT = 5;
const HALF_WAVE_LENGTH = 4;

interface UnderlineShape {
  readonly d: string;
  readonly strokeWidth: number;
  readonly strokeDasharray?: string;
}

const SHAPES: Record<HighlightTag, (width: number) => UnderlineShape> = {
  definition: (width) => ({ d: `M0 1.5H${width}M0 4.5H${width}`, strokeWidth: 1 }),
  date: (width) => ({ d: `M0 4H${width}`, strokeWidth: 2, strokeDasharray: "2 2" }),
  keypoint: (width) => ({ d: `M0 4.25H${width}`, strokeWidth: 1.5 }),
  unclear: (width) => ({
    d: `M0 2.5q2 -3 4 0${`t${HALF_WAVE_LENGTH} 0`.repeat(Math.ceil(width / HALF_WAVE_LENGTH))}`,
    strokeWidth: 1.25,
  }),
};

interface TagUnderlineProps {
  readonly tag: HighlightTag;
  readonly width: number;
}

/**
 * A double, dotted, solid or wavy line, so that colour is not a tag's only signal. It is SVG
 * because Android ignores `textDecorationStyle` and a dashed border is not drawn on one side only.
 */
export function TagUnderline({ tag, width }: TagUnderlineProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Svg width={width} height={UNDERLINE_HEIGHT}>
      <Path {...SHAPES[tag](width)} fill="none" stroke={tones[tag].text} />
    </Svg>
  );
}
