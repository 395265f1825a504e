import { loadMarkdownParser } from "../lazyModules";
import type { ParseContext } from "../parseContext";
import type { ParsedDocument } from "../types";
import { hasMarkdownSyntax } from "./detectTextSyntax";
import { parsePlainText } from "./parsePlainText";

export function parsePastedText(text: string, context: ParseContext): Promise<ParsedDocument> {
  return hasMarkdownSyntax(text)
    ? loadMarkdownParser().parseMarkdown([text], context)
    : parsePlainText([text], context);
}
