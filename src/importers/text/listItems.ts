import { joinStart } from "../joinStart";

const LIST_ITEM =
  /^(?:[-*+]\s+|[•◦▪▫‣●○■·\uf0b7\uf0a7]\s*|(\d{1,3}[.)]|[a-z]\)|\((?:\d{1,3}|[a-z])\))\s+)(?=[^\s*-])/;
const HYPHEN_AS_DIALOGUE_DASH = /[,!?] - /g;
const MIN_DIALOGUE_DASH_COUNT = 3;
const SAMPLE_LENGTH = 32 * 1024;

export interface ListItem {
  /** Absent for a bullet. */
  readonly marker: string | undefined;
  /** Length of the bullet or number and the space after it. */
  readonly prefixLength: number;
}

/** Returns a function that finds the typed bullet or number at the start of a line of the text. */
export function createListItemParser(
  slices: readonly string[],
): (lineText: string) => ListItem | null {
  const dashCount = joinStart(slices, SAMPLE_LENGTH).match(HYPHEN_AS_DIALOGUE_DASH)?.length ?? 0;
  const isHyphenBullet = dashCount < MIN_DIALOGUE_DASH_COUNT;
  return (lineText) => {
    if (!isHyphenBullet && lineText.startsWith("-")) return null;
    const match = LIST_ITEM.exec(lineText.slice(0, 16));
    return match && { marker: match[1], prefixLength: match[0].length };
  };
}
