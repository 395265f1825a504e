// Coordinates are in points, in the reading frame of their page: `left` is where a line starts and
// `baseline` grows from line to line, whatever the page's rotation and writing direction.

export interface Extent {
  readonly left: number;
  readonly right: number;
}

export interface Box extends Extent {
  readonly top: number;
  readonly bottom: number;
}

/** A piece of text in one font on one baseline. */
export interface Span extends Extent {
  readonly text: string;
  readonly baseline: number;
  readonly fontSize: number;
  readonly isBold: boolean;
  readonly isMonospace: boolean;
}

/** A part of a line between gaps that are wider than a word space. */
export interface Cell extends Extent {
  readonly text: string;
}

/** `isBold` and `isMonospace` hold only when they apply to the whole line. */
export interface Line extends Span {
  readonly startsBold: boolean;
  readonly pageIndex: number;
  readonly cells: readonly Cell[];
}

export interface PageLayout {
  readonly pageIndex: number;
  readonly width: number;
  readonly height: number;
  /** The PDF y coordinate of the top edge; null when the text is rotated or vertical. */
  readonly topY: number | null;
  readonly lines: readonly Line[];
  readonly images: readonly Box[];
}

/** The typography of the running text, against which other lines are classified. */
export interface BodyStyle {
  readonly fontSize: number;
  /** From this size a short line is a heading, even if it is not bold. */
  readonly minHeadingSize: number;
  readonly isBold: boolean;
  readonly isMonospace: boolean;
  /** Returns the usual distance between the baselines of a paragraph set in `fontSize`. */
  getLinePitch(fontSize: number): number;
}

export type GroupKind =
  "heading" | "paragraph" | "listItem" | "verse" | "tableRow" | "preformatted" | "note" | "figure";

/** The lines of one future block. */
export interface LineGroup {
  kind: GroupKind;
  /** Never empty; an uncaptioned figure has one line without text at the image's position. */
  readonly lines: [Line, ...Line[]];
  /** True when the last line reaches the end of its column. */
  isLastLineFull: boolean;
  /** The depth of a heading in the outline, if it is there. */
  outlineLevel?: number;
}

export interface OutlineEntry {
  readonly title: string;
  readonly level: number;
  readonly pageIndex: number;
  /** The PDF y coordinate of the destination, if it has one. */
  readonly y: number | null;
}
