import { ImportError } from "../ImportError";
import { joinStart } from "../joinStart";

const SAMPLE_LENGTH = 8192;
const FB2_ROOT = /<(\w+:)?FictionBook[\s>]/i;
const HTML_TAG = /<(!doctype html|html|head|body)[\s>]/i;
const HTML_EXTENSION = /\.x?html?$/i;
const MARKDOWN_EXTENSION = /\.(md|markdown|mdown|mkd|rmd|qmd)$/i;
const MARKDOWN_HEADING = /^#{1,6} \S/m;
const MARKDOWN_INLINE = /\*\*\S[^*\n]*\*\*|\]\(\S+\)|^```/m;
/** RTF, PostScript, other XML, saved web archives, LaTeX and notebooks: text, but mostly markup. */
const UNSUPPORTED_SYNTAX =
  /^(\{\\rtf|%!PS|<\?xml|<svg[\s>]|From: <Saved by|MIME-Version:|\{\s*"(cells|metadata)")|^(%[^]*\n)?\\documentclass/;

type TextSyntax = "fb2" | "html" | "markdown" | "plain";

/** Identifies the markup of the text, and throws for markup that would otherwise be shown as text. */
export function detectTextSyntax(slices: readonly string[], fileName: string): TextSyntax {
  const sample = joinStart(slices, SAMPLE_LENGTH).trimStart();
  const startsWithTag = sample.startsWith("<");
  if (startsWithTag && FB2_ROOT.test(sample)) return "fb2";
  if (/\.fb2$/i.test(fileName) && sample !== "") {
    throw new ImportError("damaged", `"${fileName}" has no FictionBook element.`);
  }
  if (MARKDOWN_EXTENSION.test(fileName)) return "markdown";
  const isOpenDocument = /<office:document[\s>]|<\?mso-application/.test(sample);
  if (startsWithTag && HTML_TAG.test(sample) && !isOpenDocument) return "html";
  if (UNSUPPORTED_SYNTAX.test(sample)) {
    throw new ImportError("unsupportedFormat", `"${fileName}" holds unsupported markup.`);
  }
  if (HTML_EXTENSION.test(fileName)) return "html";
  return hasMarkdownSyntax(sample) ? "markdown" : "plain";
}

/** Whether `text` is Markdown by its content, as answers copied from chat assistants are. */
export function hasMarkdownSyntax(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  return MARKDOWN_HEADING.test(sample) && MARKDOWN_INLINE.test(sample);
}
