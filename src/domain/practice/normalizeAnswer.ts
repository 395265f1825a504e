const SEPARATOR_PATTERN = /[\p{P}\s]+/u;

/** Splits `text` at whitespace and punctuation into lower-case terms. Accents are kept. */
export function splitIntoTerms(text: string): string[] {
  return text.normalize("NFKC").toLowerCase().split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Two answers are equal when they differ only in case, punctuation and spacing. */
export function normalizeAnswer(text: string): string {
  return splitIntoTerms(text).join("");
}
