import { decodeText } from "../decodeText";
import { ImportError } from "../ImportError";
import type { ParseContext } from "../parseContext";
import type { ParsedFile } from "../types";
import { detectEncoding } from "./detectEncoding";
import { parsePlainText } from "./parsePlainText";

export async function parseTextFile(
  bytes: Uint8Array,
  fileName: string,
  context: ParseContext,
): Promise<ParsedFile> {
  const text = decodeText(bytes, await detectEncoding(bytes, context));
  if (text.slice(0, 4096).includes("\0")) {
    throw new ImportError("unsupportedFormat", `"${fileName}" holds binary data.`);
  }
  return { format: "txt", parsed: await parsePlainText(text, context) };
}
