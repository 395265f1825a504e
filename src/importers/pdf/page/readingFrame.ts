import { UNSPACED_CHARACTER } from "../../lines/characters";
import { RTL_LETTER } from "../characters";
import type { Matrix, PageContent, TextItem } from "../pdfjs/readPageContent";
import type { Box } from "../types";

/** The direction in which text advances, in quarter turns anticlockwise from the PDF x axis. */
export type Direction = 0 | 1 | 2 | 3;

const DOWNWARD: Direction = 3;
const COSINES = [1, 0, -1, 0] as const;
const SINES = [0, 1, 0, -1] as const;

/** Scans are a little skewed; a steeper slope is a watermark or a label in a diagram. */
const MAX_SKEW_SLOPE = 0.15;

/** Maps PDF coordinates to a frame in which text runs rightwards and lines stack downwards. */
export interface ReadingFrame {
  readonly width: number;
  readonly height: number;
  getAlong(x: number, y: number): number;
  getAcross(x: number, y: number): number;
}

export function createReadingFrame(view: PageContent["view"], direction: Direction): ReadingFrame {
  const [left = 0, bottom = 0, right = 0, top = 0] = view;
  const cosine = COSINES[direction];
  const sine = SINES[direction];
  const alongs = [left * cosine + bottom * sine, right * cosine + top * sine];
  const acrosses = [left * sine - bottom * cosine, right * sine - top * cosine];
  const minAlong = Math.min(...alongs);
  const minAcross = Math.min(...acrosses);
  return {
    width: Math.max(...alongs) - minAlong,
    height: Math.max(...acrosses) - minAcross,
    getAlong: (x, y) => x * cosine + y * sine - minAlong,
    getAcross: (x, y) => x * sine - y * cosine - minAcross,
  };
}

export function getImageBox([a, b, c, d, x, y]: Matrix, frame: ReadingFrame): Box {
  const alongs = [frame.getAlong(x, y), frame.getAlong(x + a + c, y + b + d)];
  const acrosses = [frame.getAcross(x, y), frame.getAcross(x + a + c, y + b + d)];
  return {
    left: Math.min(...alongs),
    right: Math.max(...alongs),
    top: Math.min(...acrosses),
    bottom: Math.max(...acrosses),
  };
}

/** True when `lower` is an upright glyph set directly under `upper`, as browsers print columns. */
function isStackedGlyph(upper: TextItem | undefined, lower: TextItem | undefined): boolean {
  if (upper?.str.length !== 1 || lower?.str.length !== 1) return false;
  if (!UNSPACED_CHARACTER.test(upper.str) || !UNSPACED_CHARACTER.test(lower.str)) return false;
  const drop = (upper.transform[5] - lower.transform[5]) / upper.height;
  const shift = Math.abs(upper.transform[4] - lower.transform[4]) / upper.height;
  return drop > 0.5 && drop < 1.3 && shift < 0.2;
}

/** Returns the direction of `items[index]`, or null when it is set diagonally. */
export function getDirection(
  items: readonly TextItem[],
  index: number,
  isVerticalFont: boolean,
): Direction | null {
  const item = items[index];
  if (!item) return null;
  if (isVerticalFont) return DOWNWARD;
  const a = item.transform[0];
  const b = item.transform[1];
  if (Math.abs(a) <= Math.abs(b) * MAX_SKEW_SLOPE) return b > 0 ? 1 : DOWNWARD;
  if (Math.abs(b) > Math.abs(a) * MAX_SKEW_SLOPE) return null;
  if (isStackedGlyph(items[index - 1], item) || isStackedGlyph(item, items[index + 1])) {
    return DOWNWARD;
  }
  return a > 0 ? 0 : 2;
}

/** True when most of the text is in a right-to-left script. */
export function isMostlyRtl(pieces: readonly { readonly text: string }[]): boolean {
  let balance = 0;
  for (const { text } of pieces) balance += RTL_LETTER.test(text) ? text.length : -text.length;
  return balance > 0;
}
