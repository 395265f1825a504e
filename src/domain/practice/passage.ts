import { splitWords } from "../document/splitWords";
import { normalizeAnswer } from "./normalizeAnswer";

export interface PassageWord {
  readonly text: string;
  readonly isLineEnd: boolean;
}

/** Splits `text` into the words to recall. It keeps line breaks, since a passage may be verse. */
export function splitPassage(text: string): PassageWord[] {
  return text.split("\n").flatMap((line) =>
    splitWords(line)
      .filter((word) => normalizeAnswer(word.text) !== "")
      .map((word, index, words) => ({ text: word.text, isLineEnd: index === words.length - 1 })),
  );
}
