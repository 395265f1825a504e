import { loadFb2Parser, loadHtmlParser, loadMarkdownParser } from "../lazyModules";
import type { ParseContext } from "../parseContext";
import type { ParsedFile } from "../types";
import { decodeTextFile } from "./decodeTextFile";
import { detectTextSyntax } from "./detectTextSyntax";
import { parsePlainText } from "./parsePlainText";

/** Parses a file that has no binary signature: plain text, Markdown, FB2 or a saved web page. */
export async function parseTextFile(
  bytes: Uint8Array,
  fileName: string,
  context: ParseContext,
): Promise<ParsedFile> {
  const slices = await decodeTextFile(bytes, fileName, context);
  switch (detectTextSyntax(slices, fileName)) {
    case "fb2":
      return { format: "fb2", parsed: await loadFb2Parser().parseFb2(slices, context) };
    case "html":
      return { format: "txt", parsed: await loadHtmlParser().parseHtmlPage(slices, context) };
    case "markdown":
      return { format: "txt", parsed: await loadMarkdownParser().parseMarkdown(slices, context) };
    case "plain":
      return { format: "txt", parsed: await parsePlainText(slices, context) };
  }
}
