import { BlockWriter } from "../blocks/BlockWriter";
import { createParsedDocument } from "../blocks/createParsedDocument";
import { writeHtml } from "../html/writeHtml";
import { parseMarkup } from "../markup/parseMarkup";
import { createPercentReporter, forEachInBatches, type ParseContext } from "../parseContext";
import { SliceReader } from "../text/SliceReader";
import type { ParsedDocument } from "../types";
import { renderMarkdown } from "./renderMarkdown";
import { splitMarkdown } from "./splitMarkdown";

const FRONT_MATTER = /^---[ \t]*\n(\w[\w-]*:[^]{0,4000}?)\n(?:---|\.\.\.)[ \t]*\n/;
const LINK_DEFINITION = /^ {0,3}\[([^\]\n^][^\]\n]{0,200})\]:[ \t]*\S/gm;

export async function parseMarkdown(
  slices: readonly string[],
  context: ParseContext,
): Promise<ParsedDocument> {
  const reader = new SliceReader(await normalizeLineBreaks(slices, context));
  const frontMatter = FRONT_MATTER.exec(reader.peekText());
  reader.skipText(frontMatter?.[0].length ?? 0);
  const parts: string[] = [];
  const linkLabels = new Set<string>();
  for (const part of splitMarkdown(reader)) {
    parts.push(part);
    for (const [, label = ""] of part.matchAll(LINK_DEFINITION))
      linkLabels.add(label.toLowerCase());
    await context.yieldPoint();
  }

  const reportFraction = createPercentReporter(context);
  const writer = new BlockWriter();
  for (const [index, part] of parts.entries()) {
    const html = renderMarkdown(defineLinks(part, linkLabels) + part);
    await writeHtml(await parseMarkup([html], { syntax: "html" }, context), writer, context);
    reportFraction((index + 1) / parts.length);
  }

  const { blocks } = writer;
  const declaredTitle = /^title:\s*["']?(.*?)["']?\s*$/m.exec(frontMatter?.[1] ?? "")?.[1];
  const [firstHeading, ...laterHeadings] = blocks.filter(({ kind }) => kind === "heading");
  const isTitle = firstHeading?.level === 1 && laterHeadings.every(({ level }) => level !== 1);
  return createParsedDocument({
    blocks,
    title: declaredTitle ?? (isTitle ? firstHeading.text : undefined),
  });
}

async function normalizeLineBreaks(
  slices: readonly string[],
  context: ParseContext,
): Promise<string[]> {
  const normalizedSlices: string[] = [];
  await forEachInBatches(slices, context, (slice, index) => {
    const endsInsideBreak = slice.endsWith("\r") && slices[index + 1]?.startsWith("\n");
    normalizedSlices.push((endsInsideBreak ? slice.slice(0, -1) : slice).replace(/\r\n?/g, "\n"));
  });
  return normalizedSlices;
}

/** Repeats the definitions that `part` refers to, since they may stand in another part. */
function defineLinks(part: string, linkLabels: ReadonlySet<string>): string {
  return Array.from(part.matchAll(/\[([^[\]\n]+)\]/g), ([, label = ""]) => label)
    .filter((label) => linkLabels.has(label.toLowerCase()))
    .map((label) => `[${label}]: #\n\n`)
    .join("");
}
