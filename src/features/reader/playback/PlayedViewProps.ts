import type { Player } from "./Player";

/** The props of Spot and Line. */
export interface PlayedViewProps {
  readonly documentId: string;
  readonly player: Player;
  /** Null while speech drives the position. */
  readonly wpm: number | null;
  readonly onWordPress: (wordIndex: number) => void;
  readonly onHighlight: () => void;
}
