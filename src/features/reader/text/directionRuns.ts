import {
  findStrongDirection,
  hasRightToLeftLetter,
  joinWords,
  type TextDirection,
  type Word,
} from "@/domain/document";

/** Offsets into a row's words, from `start` up to, but not including, `end`. */
export interface DirectionRun {
  readonly start: number;
  readonly end: number;
  readonly direction: TextDirection;
}

/** Divides `words` by direction, since a flex row does no bidirectional ordering of its own. */
export function splitDirectionRuns(
  words: readonly Word[],
  rowDirection: TextDirection,
): DirectionRun[] {
  if (rowDirection === "ltr" && !hasRightToLeftLetter(joinWords(words))) {
    return [{ start: 0, end: words.length, direction: "ltr" }];
  }

  const runs: DirectionRun[] = [];
  words.forEach((word, offset) => {
    const previous = runs[runs.length - 1];
    // A number or a symbol continues the run before it, as in "Windows 11".
    const direction = findStrongDirection(word.text) ?? previous?.direction ?? rowDirection;
    if (previous?.direction === direction) runs[runs.length - 1] = { ...previous, end: offset + 1 };
    else runs.push({ start: offset, end: offset + 1, direction });
  });
  // A single word needs no reordering, and its punctuation belongs to the row around it.
  return runs.map((run) => (run.end - run.start > 1 ? run : { ...run, direction: rowDirection }));
}
