import { decodeSlices, findDeclaredEncoding } from "../decodeText";
import { ImportError } from "../ImportError";
import { isBinaryText } from "../isBinaryText";
import type { ParseContext } from "../parseContext";
import { detectEncoding } from "./detectEncoding";
import { isMisdecodedText } from "./isMisdecodedText";

/** Decodes `bytes` in their declared or detected encoding, and throws when they are not text. */
export async function decodeTextFile(
  bytes: Uint8Array,
  fileName: string,
  context: ParseContext,
): Promise<string[]> {
  const declaredEncoding = findDeclaredEncoding(bytes);
  const encoding = declaredEncoding ?? (await detectEncoding(bytes, context));
  const slices = await decodeSlices([bytes], encoding, context);
  if (isBinaryText(slices)) {
    const reason = declaredEncoding ? "damaged" : "unsupportedFormat";
    throw new ImportError(reason, `"${fileName}" is not text in "${encoding}".`);
  }
  const isDetectedCodePage = !declaredEncoding && !encoding.startsWith("UTF");
  if (isDetectedCodePage && isMisdecodedText(slices)) {
    throw new ImportError("encoding", `"${fileName}" is not in the detected "${encoding}".`);
  }
  return slices;
}
