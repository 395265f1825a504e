import { fromBase64 } from "@exodus/bytes/base64.js";

import { decodeSlices } from "../decodeText";
import { ImportError } from "../ImportError";
import type { ParseContext } from "../parseContext";
import { readAscii } from "../readAscii";

const HEADER_SEARCH_LENGTH = 8 * 1024;
const STEP_LENGTH = 8 * 1024;
const LINE_FEED = 0x0a;
const HYPHEN = 0x2d;
const EQUALS_SIGN = 0x3d;
const BLANK_LINE = /\r?\n\r?\n/g;
const HTML_CONTENT_TYPE = /^Content-Type:\s*text\/html/im;
/** An escaped byte, or a soft line break. */
const QUOTED_PRINTABLE_ESCAPE = /^=(?:([\dA-F]{2})|\r?\n)/i;

/** Returns the text of the page in an MHT file (RFC 2557), which is its first HTML part. */
export async function decodeWebArchive(
  bytes: Uint8Array,
  context: ParseContext,
): Promise<string[]> {
  const start = readAscii(bytes, 0, HEADER_SEARCH_LENGTH);
  const { headers, bodyOffset } = findHtmlPart(start);
  const boundary = /boundary=(?:"([^"]+)"|([^\s;]+))/i.exec(start.slice(0, bodyOffset));
  const bodyEnd = boundary
    ? await findDelimiterOffset(bytes, bodyOffset, `--${boundary[1] ?? boundary[2]}`, context)
    : bytes.length;
  const body = bytes.subarray(bodyOffset, bodyEnd);
  const charset = /charset=["']?([\w-]+)/i.exec(headers)?.[1] ?? "utf-8";
  switch (/Content-Transfer-Encoding:\s*([\w-]+)/i.exec(headers)?.[1]?.toLowerCase()) {
    case "quoted-printable":
      return decodeSlices([await decodeQuotedPrintable(body, context)], charset, context);
    case "base64":
      return decodeSlices(await decodeBase64(body, context), charset, context);
    default:
      return decodeSlices([body], charset, context);
  }
}

function findHtmlPart(text: string): { headers: string; bodyOffset: number } {
  let headersOffset = 0;
  for (const { index, 0: blankLine } of text.matchAll(BLANK_LINE)) {
    const headers = text.slice(headersOffset, index);
    headersOffset = index + blankLine.length;
    if (HTML_CONTENT_TYPE.test(headers)) return { headers, bodyOffset: headersOffset };
  }
  throw new ImportError("unsupportedFormat", "The web archive does not start with an HTML part.");
}

/** Returns the offset of the first line after `start` that begins with `delimiter`. */
async function findDelimiterOffset(
  bytes: Uint8Array,
  start: number,
  delimiter: string,
  context: ParseContext,
): Promise<number> {
  for (let offset = start; offset > 0; offset = bytes.indexOf(LINE_FEED, offset) + 1) {
    const isDelimiter =
      bytes[offset] === HYPHEN && readAscii(bytes, offset, delimiter.length) === delimiter;
    if (isDelimiter) return offset;
    await context.yieldPoint();
  }
  return bytes.length;
}

async function decodeQuotedPrintable(body: Uint8Array, context: ParseContext): Promise<Uint8Array> {
  const output = new Uint8Array(body.length);
  let outputLength = 0;
  let offset = 0;

  function decodeNext(): void {
    const byte = body[offset] ?? 0;
    const escape =
      byte === EQUALS_SIGN ? QUOTED_PRINTABLE_ESCAPE.exec(readAscii(body, offset, 3)) : null;
    offset += escape?.[0].length ?? 1;
    if (!escape) output[outputLength++] = byte;
    else if (escape[1]) output[outputLength++] = parseInt(escape[1], 16);
  }

  while (offset < body.length) {
    const stepEnd = Math.min(body.length, offset + STEP_LENGTH);
    while (offset < stepEnd) decodeNext();
    await context.yieldPoint();
  }
  return output.subarray(0, outputLength);
}

async function decodeBase64(body: Uint8Array, context: ParseContext): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [];
  let remainder = "";
  for (const slice of await decodeSlices([body], "ascii", context)) {
    const digits = remainder + slice.replace(/\s/g, "");
    const wholeLength = digits.length - (digits.length % 4);
    parts.push(fromBase64(digits.slice(0, wholeLength)));
    remainder = digits.slice(wholeLength);
    await context.yieldPoint();
  }
  return [...parts, fromBase64(remainder)];
}
