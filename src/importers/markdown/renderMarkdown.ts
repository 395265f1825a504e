import { Marked } from "marked";

import { PANDOC_EXTENSIONS, removeHeadingAttributes } from "./pandocExtensions";
import { readIndentedBlock } from "./readIndentedBlock";

const NOTE_DEFINITION = /^\[\^([^\]\s]{1,40})\]:[ \t]*/;
const NOTE_REFERENCE = /^\[\^[^\]\s]{1,40}\]/;

/** Anything else in angle brackets, such as "List<String>", is the author's text. */
const UNKNOWN_TAG_START =
  /<(?!!--|\/?(?:a|abbr|b|big|blockquote|br|caption|center|code|d[dlt]|del|details|div|em|figcaption|figure|font|h[1-6r]|i|img|ins|kbd|li|mark|[ou]l|p|picture|pre|r[pt]|ruby|s|small|source|span|strong|su[bp]|summary|table|tbody|t[dhrt]|thead|u)[\s/>])/gi;
const NEARBY_EMPHASIS_END = /^[*_][^]{0,2000}?\S[*_]/;
const LINK_END = /^!?\[[^)]*\)/;
const EMBEDDED_CODE = /^\s*<(script|style|svg|iframe|video)[\s>]/i;

const marked = new Marked({
  tokenizer: {
    // marked searches the whole paragraph for each opening mark, which is slow when none closes.
    // Returning false runs its tokenizer, and undefined leaves the mark as text.
    emStrong: (source) => (NEARBY_EMPHASIS_END.test(source) ? false : undefined),
    link: (source) => (LINK_END.test(source) ? false : undefined),
  },
  renderer: {
    html: ({ text, block }) =>
      block && EMBEDDED_CODE.test(text) ? text : text.replace(UNKNOWN_TAG_START, "&lt;"),
  },
  extensions: [
    ...PANDOC_EXTENSIONS,
    // marked has no footnotes of its own, and would take a one-word note for a link definition.
    {
      name: "noteDefinition",
      level: "block",
      tokenizer(source) {
        const prefix = NOTE_DEFINITION.exec(source)?.[0];
        if (prefix === undefined) return undefined;
        const { raw, text } = readIndentedBlock(source, prefix);
        return { type: "noteDefinition", raw, tokens: this.lexer.blockTokens(text) };
      },
      renderer({ tokens = [] }) {
        return `<div role="doc-footnote">${this.parser.parse(tokens)}</div>`;
      },
    },
    {
      name: "noteReference",
      level: "inline",
      tokenizer(source) {
        const raw = NOTE_REFERENCE.exec(source)?.[0];
        return raw === undefined ? undefined : { type: "noteReference", raw };
      },
      renderer: () => "",
    },
  ],
});

export function renderMarkdown(markdown: string): string {
  return marked.parse(removeHeadingAttributes(markdown), { async: false });
}
