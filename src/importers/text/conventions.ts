import { joinStart } from "../joinStart";

const HEADER_LENGTH = 4000;
const GUTENBERG_HEADER = /Project Gutenberg('s)? e-?(book|text)/i;
const GUTENBERG_ITALICS = /(^|[^\w])_([^_]+)_(?!\w)/g;
const ILLUSTRATION = /^\[Illustration(?::\s*([^\]]*))?\]$/;
const AOZORA_RUBY = /[\u4e00-\u9fff々]《[ぁ-ゖ]+》/;
const AOZORA_MARKUP = /《[ぁ-ゖァ-ヾ／＼″]+》|［＃[^］]*］|｜/g;

/** What the digital library that a text comes from adds to it. Other text is never altered. */
interface TextConventions {
  readonly title: string | undefined;
  readonly removeMarkup: (blockText: string) => string;
}

/** Project Gutenberg writes italics as `_text_`, and Aozora Bunko writes ruby as `漢字《かんじ》`. */
export function detectConventions(slices: readonly string[]): TextConventions {
  const header = joinStart(slices, HEADER_LENGTH);
  if (GUTENBERG_HEADER.test(header)) {
    return {
      title: /^Title: (.+)/m.exec(header)?.[1],
      removeMarkup: (blockText) => blockText.replace(GUTENBERG_ITALICS, "$1$2"),
    };
  }
  const hasRuby = AOZORA_RUBY.test(header);
  return {
    title: undefined,
    removeMarkup: (blockText) => (hasRuby ? blockText.replace(AOZORA_MARKUP, "") : blockText),
  };
}

/** Returns the caption of an "[Illustration: …]" line, which may be empty, or null for other text. */
export function parseIllustration(text: string): string | null {
  const match = ILLUSTRATION.exec(text);
  return match && (match[1] ?? "");
}
