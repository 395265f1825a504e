import type { Page, PageBlock, Word } from "../../document/types";

type BlockInput = string | (Pick<PageBlock, "kind" | "isCaptioned"> & { text?: string });

export function buildWords(text: string): Word[] {
  const tokens = text.split(" ").filter(Boolean);
  return tokens.map((token, offset) => ({
    text: token,
    separator: " ",
    isSentenceEnd: token.endsWith(".") || offset === tokens.length - 1,
  }));
}

/** Builds one page of any length from space-separated words. A string is a paragraph. */
export function buildPage(inputs: readonly BlockInput[]): Page {
  let wordCount = 0;
  const blocks = inputs.map((input): PageBlock => {
    const { text = "", ...block } =
      typeof input === "string" ? { kind: "paragraph" as const, text: input } : input;
    const words = buildWords(text);
    wordCount += words.length;
    return { ...block, words, startWordIndex: wordCount - words.length };
  });
  return { pageIndex: 0, range: { start: 0, end: wordCount }, blocks };
}
