import type { SpeechPassage } from "../types";

/** Splits `text` at spaces; a word that ends in a full stop ends a sentence. */
export function createPassage(text: string, startWordIndex = 0): SpeechPassage {
  const words = text
    .split(" ")
    .map((word) => ({ text: word, separator: " ", isSentenceEnd: word.endsWith(".") }));
  return { startWordIndex, words };
}
