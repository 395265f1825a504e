import type { PageBlock, Word } from "@/domain/document";

/** A line or a table cell. It has no words when the line or the cell is empty. */
export interface Span {
  readonly words: readonly Word[];
  readonly startWordIndex: number;
  /** Whitespace before the first word. */
  readonly indent: string;
}

/** Divides `block` into lines at "\n", or into cells at "\t". */
export function splitSpans(block: PageBlock, delimiter: "\n" | "\t"): Span[] {
  const spans: { words: Word[]; startWordIndex: number; indent: string }[] = [];
  function startSpans(indents: readonly string[], startWordIndex: number): void {
    for (const indent of indents) spans.push({ words: [], startWordIndex, indent });
  }

  startSpans((block.indent ?? "").split(delimiter), block.startWordIndex);
  block.words.forEach((word, offset) => {
    spans[spans.length - 1]?.words.push(word);
    if (offset < block.words.length - 1) {
      startSpans(word.separator.split(delimiter).slice(1), block.startWordIndex + offset + 1);
    }
  });
  return spans;
}
