import type { ReactNode } from "react";

import type { RecallTarget } from "@/domain/practice/checkList";

export interface RecallPrompt extends RecallTarget {
  readonly question: string;
  readonly help?: string;
  readonly picture?: ReactNode;
  /** What the item was attached to, such as a locus or a peg. Shown in the result. */
  readonly cue?: string;
  /** The user's description of their mental picture. Shown in the result for a missed item. */
  readonly scene?: string;
}

/** Props of the stage in which the user applies a technique to a list. */
export interface ListEncoderProps {
  readonly items: readonly string[];
  /** Receives one prompt for each item, in the order in which they are asked. */
  readonly onComplete: (prompts: readonly RecallPrompt[]) => void;
}
