import type { TokenizerAndRendererExtension } from "marked";

import { readIndentedBlock } from "./readIndentedBlock";

const ATTRIBUTE = String.raw`(?:[#.][a-zA-Z][^\s{}]*|[\w-]+=(?:"[^"]*"|[^\s{}"]+))`;
const ATTRIBUTE_LIST = String.raw`\{${ATTRIBUTE}(?:\s+${ATTRIBUTE})*\}`;
const LEADING_ATTRIBUTES = new RegExp(`^${ATTRIBUTE_LIST}`);
const SPAN_CHARACTER = String.raw`(?:\\.|[^[\]\\])`;
/** The content may hold links and other spans, one level deep. */
const BRACKETED_SPAN = new RegExp(
  String.raw`^\[((?:${SPAN_CHARACTER}|\[${SPAN_CHARACTER}{0,200}\]){0,500})\]${ATTRIBUTE_LIST}`,
);
/** A list that starts with a key, as in "{x=1}", may be the heading's own text. */
const HEADING_ATTRIBUTES = new RegExp(
  String.raw`^(#{1,6} [^\n]*?) (?:\{-\}|(?=\{[#.])${ATTRIBUTE_LIST})[ \t]*$`,
  "gm",
);
/** The fence with its attributes or class. A title after them is text. */
const DIV_FENCE = /^ {0,3}:{3,} *(?:\{[^{}]*\}|[\w-]+)?[ :]*\n?/;
const DEFINITION_PREFIX = /^: {1,3}(?=\S)/;
const ATTRIBUTED_TOKEN_TYPES = new Set(["link", "image", "codespan"]);

/** The syntax of Pandoc, R Markdown and Quarto that would otherwise be shown as text. */
export const PANDOC_EXTENSIONS: TokenizerAndRendererExtension[] = [
  {
    name: "divFence",
    level: "block",
    start: (source) => source.indexOf("\n:::") + 1 || undefined,
    tokenizer(source) {
      const raw = DIV_FENCE.exec(source)?.[0];
      return raw === undefined ? undefined : { type: "divFence", raw };
    },
    renderer: () => "",
  },
  {
    name: "definition",
    level: "block",
    tokenizer(source) {
      const prefix = DEFINITION_PREFIX.exec(source)?.[0];
      if (prefix === undefined) return undefined;
      const { raw, text } = readIndentedBlock(source, prefix);
      return { type: "definition", raw, tokens: this.lexer.blockTokens(text) };
    },
    renderer({ tokens = [] }) {
      return this.parser.parse(tokens);
    },
  },
  {
    name: "attributes",
    level: "inline",
    tokenizer(source, tokens) {
      if (!ATTRIBUTED_TOKEN_TYPES.has(tokens.at(-1)?.type ?? "")) return undefined;
      const raw = LEADING_ATTRIBUTES.exec(source)?.[0];
      return raw === undefined ? undefined : { type: "attributes", raw };
    },
    renderer: () => "",
  },
  {
    name: "bracketedSpan",
    level: "inline",
    tokenizer(source) {
      const [raw, content = ""] = BRACKETED_SPAN.exec(source) ?? [];
      if (raw === undefined) return undefined;
      return { type: "bracketedSpan", raw, tokens: this.lexer.inlineTokens(content) };
    },
    renderer({ tokens = [] }) {
      return this.parser.parseInline(tokens);
    },
  },
];

/** Removes the attributes at the end of each heading, as in "# Methods {#sec-methods}". */
export function removeHeadingAttributes(markdown: string): string {
  return markdown.includes(" {") ? markdown.replace(HEADING_ATTRIBUTES, "$1") : markdown;
}
