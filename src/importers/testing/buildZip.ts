import JSZip from "jszip";

export type ZipEntries = Record<string, string | Uint8Array>;

const FIXED_DATE = new Date(Date.UTC(2020, 0, 1));

export function buildZip(entries: ZipEntries): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(entries)) {
    zip.file(path, content, { date: FIXED_DATE, createFolders: false });
  }
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}
