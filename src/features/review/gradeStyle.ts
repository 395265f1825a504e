import type { Grade } from "@/domain/scheduling";
import type { Tone } from "@/theme";

export const GRADE_TONES: Record<Grade, Tone> = {
  again: "unclear",
  hard: "date",
  good: "keypoint",
};

/** "Show answer" has the same height, so that the card keeps its size when the answer appears. */
export const GRADE_BUTTON_HEIGHT = 62;
