import { legacyHookDecode } from "@exodus/bytes/encoding.js";

import { ImportError } from "./ImportError";
import { readAscii } from "./readAscii";

const DECLARATION_SEARCH_LENGTH = 1024;
const XML_DECLARATION = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w-]+)/i;
const META_CHARSET = /^(?=\s*<(?!\?xml))[^]*?<meta[^>]*charset\s*=\s*["']?([\w-]+)/i;

/** Decodes `bytes` in the encoding called `label`, or in the one that their byte order mark names. */
export function decodeText(bytes: Uint8Array, label: string): string {
  try {
    return legacyHookDecode(bytes, label);
  } catch (error) {
    throw new ImportError("unsupportedFormat", `Cannot decode "${label}".`, { cause: error });
  }
}

/** Returns the encoding in the declaration of an XML file or in the `meta` element of an HTML file. */
export function findDeclaredEncoding(bytes: Uint8Array): string | undefined {
  const header = readAscii(bytes, 0, DECLARATION_SEARCH_LENGTH);
  const label = (XML_DECLARATION.exec(header) ?? META_CHARSET.exec(header))?.[1];
  // A declaration that is legible as ASCII is not in UTF-16, whatever it says.
  return /^(utf-?16|unicode)/i.test(label ?? "") ? undefined : label;
}
