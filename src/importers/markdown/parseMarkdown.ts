import { Marked } from "marked";

import { BlockWriter } from "../blocks/BlockWriter";
import { createParsedDocument } from "../blocks/createParsedDocument";
import { writeHtml } from "../html/writeHtml";
import { parseMarkup } from "../markup/parseMarkup";
import { createPercentReporter, type ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import { splitMarkdown } from "./splitMarkdown";

const FRONT_MATTER = /^---\r?\n(\w[\w-]*:[^]{0,4000}?)\r?\n(?:---|\.\.\.)\r?\n/;
const LINK_DEFINITION = /^ {0,3}\[([^\]\n^][^\]\n]{0,200})\]:[ \t]*\S/gm;
const NOTE_DEFINITION = /^\[\^([^\]\s]{1,40})\]:[ \t]*/;
const NOTE_REFERENCE = /^\[\^[^\]\s]{1,40}\]/;

/** marked has no footnotes of its own, and would take a one-word note for a link definition. */
const marked = new Marked({
  extensions: [
    {
      name: "noteDefinition",
      level: "block",
      tokenizer(source) {
        const prefix = NOTE_DEFINITION.exec(source)?.[0];
        if (prefix === undefined) return undefined;
        const [raw = prefix] = source.split(/\n(?=\s*\n|\[\^)/, 1);
        return { type: "noteDefinition", raw, tokens: this.lexer.inline(raw.slice(prefix.length)) };
      },
      renderer({ tokens = [] }) {
        return `<p role="doc-footnote">${this.parser.parseInline(tokens)}</p>`;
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

export async function parseMarkdown(text: string, context: ParseContext): Promise<ParsedDocument> {
  const frontMatter = FRONT_MATTER.exec(text);
  const body = text.slice(frontMatter?.[0].length ?? 0);
  const linkLabels = new Set(
    Array.from(body.matchAll(LINK_DEFINITION), ([, label = ""]) => label.toLowerCase()),
  );
  const reportFraction = createPercentReporter(context);
  const writer = new BlockWriter();
  let parsedLength = 0;
  for (const part of splitMarkdown(body)) {
    const html = marked.parse(defineLinks(part, linkLabels) + part, { async: false });
    await writeHtml(await parseMarkup(html, { syntax: "html" }, context), writer, context);
    parsedLength += part.length;
    reportFraction(parsedLength / body.length);
  }

  const { blocks } = writer;
  const declaredTitle = /^title:\s*["']?(.*?)["']?\s*$/m.exec(frontMatter?.[1] ?? "")?.[1];
  const [topHeading, otherTopHeading] = blocks.filter(
    ({ kind, level }) => kind === "heading" && level === 1,
  );
  return createParsedDocument({
    blocks,
    title: declaredTitle ?? (otherTopHeading ? undefined : topHeading?.text),
  });
}

/** Repeats the definitions that `part` refers to, since they may stand in another part. */
function defineLinks(part: string, linkLabels: ReadonlySet<string>): string {
  return Array.from(part.matchAll(/\[([^[\]\n]+)\]/g), ([, label = ""]) => label)
    .filter((label) => linkLabels.has(label.toLowerCase()))
    .map((label) => `[${label}]: #\n\n`)
    .join("");
}
