import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js";

import { ImportError } from "./ImportError";
import type { ParseContext } from "./parseContext";
import { readAscii } from "./readAscii";

const SLICE_BYTES = 16 * 1024;
const DECLARATION_SEARCH_LENGTH = 1024;
const XML_DECLARATION = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w-]+)/i;
const META_CHARSET = /^(?=\s*<(?!\?xml))[^]*?<meta[^>]*charset\s*=\s*["']?([\w-]+)/i;

/**
 * Decodes consecutive `parts` in the encoding called `label`, or in the one that their byte order
 * mark names. The text stays in slices, because one call on a large file would block the app.
 */
export async function decodeSlices(
  parts: readonly Uint8Array[],
  label: string,
  context: ParseContext,
): Promise<string[]> {
  const decoder = createDecoder(getBOMEncoding(parts[0] ?? new Uint8Array()) ?? label);
  const slices: string[] = [];
  for (const part of parts) {
    for (let start = 0; start < part.length; start += SLICE_BYTES) {
      slices.push(decoder.decode(part.subarray(start, start + SLICE_BYTES), { stream: true }));
      await context.yieldPoint();
    }
  }
  slices.push(decoder.decode());
  return slices;
}

/** Decodes a short value, such as a title, in the encoding called `label`. */
export function decodeText(bytes: Uint8Array, label: string): string {
  return createDecoder(label).decode(bytes);
}

function createDecoder(label: string): InstanceType<typeof TextDecoder> {
  try {
    return new TextDecoder(label);
  } catch (error) {
    throw new ImportError("encoding", `Cannot decode "${label}".`, { cause: error });
  }
}

/** Returns the encoding in the declaration of an XML file or in the `meta` element of an HTML file. */
export function findDeclaredEncoding(bytes: Uint8Array): string | undefined {
  const header = readAscii(bytes, 0, DECLARATION_SEARCH_LENGTH);
  const label = (XML_DECLARATION.exec(header) ?? META_CHARSET.exec(header))?.[1];
  // A declaration that is legible as ASCII is not in UTF-16, whatever it says.
  return /^(utf-?16|unicode)/i.test(label ?? "") ? undefined : label;
}
