export interface WordBox {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** The pointer rests under a word for this fraction of its duration and then glides on. */
const REST_FRACTION = 0.3;

/** Returns the box to underline when `fraction` of the word in `box` has been played. */
export function getPointerBox(box: WordBox, nextBox: WordBox | null, fraction: number): WordBox {
  "worklet";
  const staysOnRow = nextBox !== null && Math.abs(nextBox.y - box.y) < box.height / 2;
  if (!staysOnRow) return box;

  const glideFraction = Math.max(0, fraction - REST_FRACTION) / (1 - REST_FRACTION);
  const easedFraction = glideFraction * glideFraction * (3 - 2 * glideFraction);
  return {
    x: box.x + (nextBox.x - box.x) * easedFraction,
    y: box.y,
    width: box.width + (nextBox.width - box.width) * easedFraction,
    height: box.height,
  };
}
