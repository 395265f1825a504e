import type { WordBox } from "@/domain/pacing";

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** A finger this close to the top or bottom of the viewport scrolls the page. */
const EDGE_HEIGHT = 56;
/** Reached when the finger is on the edge or beyond it, in points per millisecond. */
const MAX_SCROLL_SPEED = 0.6;
/** Boxes that are this close are treated as touching, since layout rounds to pixels. */
const ROUNDING_TOLERANCE = 1.5;

function getDistance(value: number, start: number, length: number): number {
  return Math.max(0, start - value, value - (start + length));
}

/** Returns the index in `boxes` of the word nearest to `point`: nearest row first, then column. */
export function findNearestBoxIndex(boxes: readonly WordBox[], point: Point): number {
  let nearest = { index: 0, distanceY: Infinity, distanceX: Infinity };
  boxes.forEach((box, index) => {
    const distanceY = getDistance(point.y, box.y, box.height);
    const distanceX = getDistance(point.x, box.x, box.width);
    const isSameRow = Math.abs(distanceY - nearest.distanceY) < ROUNDING_TOLERANCE;
    if (isSameRow ? distanceX < nearest.distanceX : distanceY < nearest.distanceY) {
      nearest = { index, distanceY, distanceX };
    }
  });
  return nearest.index;
}

/** Merges the boxes of consecutive words into one box for each line of text. */
export function mergeLineBoxes(boxes: readonly WordBox[]): WordBox[] {
  const lines: WordBox[] = [];
  for (const box of boxes) {
    const line = lines[lines.length - 1];
    if (line && Math.abs(line.y - box.y) < ROUNDING_TOLERANCE) {
      const x = Math.min(line.x, box.x);
      const width = Math.max(line.x + line.width, box.x + box.width) - x;
      lines[lines.length - 1] = { ...line, x, width };
    } else {
      lines.push(box);
    }
  }
  return lines;
}

/** Returns the signed scroll speed, in points per millisecond, for a finger at `viewportY`. */
export function getEdgeScrollSpeed(viewportY: number, viewportHeight: number): number {
  const topDepth = Math.max(0, EDGE_HEIGHT - viewportY);
  const bottomDepth = Math.max(0, viewportY - (viewportHeight - EDGE_HEIGHT));
  const depthFraction = (bottomDepth - topDepth) / EDGE_HEIGHT;
  return Math.max(-1, Math.min(1, depthFraction)) * MAX_SCROLL_SPEED;
}
