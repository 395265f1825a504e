import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";

/** A file as JSON, which is how input reaches the Hermes VM. */
export interface PortableFile {
  readonly fileName: string;
  readonly base64: string;
}

export function toPortableFile({
  fileName,
  bytes,
}: {
  fileName: string;
  bytes: Uint8Array;
}): PortableFile {
  return { fileName, base64: toBase64(bytes) };
}

export function getFileBytes({ base64 }: PortableFile): Uint8Array {
  return fromBase64(base64);
}
