const LIST_ITEM =
  /^(?:[-*+]\s+|[•◦▪▫‣●○■·\uf0b7\uf0a7]\s*|(\d{1,3}[.)]|[a-z]\)|\((?:\d{1,3}|[a-z])\))\s+)(?=[^\s*-])/;

interface ListItem {
  /** Absent for a bullet. */
  readonly marker: string | undefined;
  readonly text: string;
}

/** Splits a line that starts with a typed bullet or number. */
export function parseListItem(lineText: string): ListItem | null {
  const match = LIST_ITEM.exec(lineText.slice(0, 16));
  return match && { marker: match[1], text: lineText.slice(match[0].length) };
}
