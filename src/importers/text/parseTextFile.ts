import { decodeText, findDeclaredEncoding } from "../decodeText";
import { ImportError } from "../ImportError";
import { isBinaryText } from "../isBinaryText";
import { loadFb2Parser, loadHtmlParser, loadMarkdownParser } from "../lazyModules";
import type { ParseContext } from "../parseContext";
import type { ParsedFile } from "../types";
import { detectEncoding } from "./detectEncoding";
import { detectTextSyntax } from "./detectTextSyntax";
import { parsePlainText } from "./parsePlainText";

/** Parses a file that has no binary signature: plain text, Markdown, FB2 or a saved web page. */
export async function parseTextFile(
  bytes: Uint8Array,
  fileName: string,
  context: ParseContext,
): Promise<ParsedFile> {
  const declaredEncoding = findDeclaredEncoding(bytes);
  const encoding = declaredEncoding ?? (await detectEncoding(bytes, context));
  await context.yieldPoint();
  const text = decodeText(bytes, encoding);
  await context.yieldPoint();
  if (isBinaryText(text)) {
    const reason = declaredEncoding ? "damaged" : "unsupportedFormat";
    throw new ImportError(reason, `"${fileName}" is not text in "${encoding}".`);
  }
  switch (detectTextSyntax(text, fileName)) {
    case "fb2":
      return { format: "fb2", parsed: await loadFb2Parser().parseFb2(text, context) };
    case "html":
      return { format: "txt", parsed: await loadHtmlParser().parseHtmlPage(text, context) };
    case "markdown":
      return { format: "txt", parsed: await loadMarkdownParser().parseMarkdown(text, context) };
    case "plain":
      return { format: "txt", parsed: await parsePlainText(text, context) };
  }
}
