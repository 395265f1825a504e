import type { HighlightTag } from "../study/types";

export type CardTag = Exclude<HighlightTag, "unclear">;

export interface CardContent {
  readonly question: string;
  readonly answer: string;
}
