const HEADER_LENGTH = 4000;
const ITALIC_MARKUP = /(^|[^\w])_([^_]+)_(?!\w)/g;
const ILLUSTRATION = /^\[Illustration(?::\s*([^\]]*))?\]$/;

export function isGutenbergText(text: string): boolean {
  return /Project Gutenberg('s)? e-?(book|text)/i.test(text.slice(0, HEADER_LENGTH));
}

export function findGutenbergTitle(text: string): string | undefined {
  return /^Title: (.+)/m.exec(text.slice(0, HEADER_LENGTH))?.[1];
}

/** Project Gutenberg writes italics as `_text_`. */
export function removeItalicMarkup(text: string): string {
  return text.includes("_") ? text.replace(ITALIC_MARKUP, "$1$2") : text;
}

/** Returns the caption of an "[Illustration: …]" line, which may be empty, or null for other text. */
export function parseIllustration(text: string): string | null {
  const match = ILLUSTRATION.exec(text);
  return match && (match[1] ?? "");
}
