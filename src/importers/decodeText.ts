import { legacyHookDecode } from "@exodus/bytes/encoding.js";

import { ImportError } from "./ImportError";
import { readAscii } from "./readAscii";

const DECLARATION_SEARCH_LENGTH = 1024;
/** A declaration that is legible as ASCII is not in UTF-16, whatever it says. */
const ENCODING_DECLARATION =
  /^(?=\s*<)[^]*?<(?:\?xml[^>]*\sencoding|meta[^>]*charset)\s*=\s*["']?(?!utf-?16|unicode)([\w-]+)/i;

/** Decodes `bytes` in the encoding called `label`, or in the one that their byte order mark names. */
export function decodeText(bytes: Uint8Array, label: string): string {
  try {
    return legacyHookDecode(bytes, label);
  } catch (error) {
    throw new ImportError("unsupportedFormat", `Cannot decode "${label}".`, { cause: error });
  }
}

/** Returns the encoding in an XML declaration or in an HTML `meta` element. */
export function findDeclaredEncoding(bytes: Uint8Array): string | undefined {
  return ENCODING_DECLARATION.exec(readAscii(bytes, 0, DECLARATION_SEARCH_LENGTH))?.[1];
}
