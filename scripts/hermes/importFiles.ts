// The program of the Hermes test. It runs unchanged on Hermes and in Node.
import { encodeDocument, type DocumentIndex, type SourceDocument } from "@/domain/document";
import { importDocument, ImportError } from "@/importers";

import { getFileBytes, type PortableFile } from "./portableFiles";

export interface ImportInput {
  readonly files: readonly PortableFile[];
  readonly cMaps: readonly PortableFile[];
}

export type ImportOutcome =
  | { readonly source: SourceDocument; readonly index: DocumentIndex; readonly chunks: string[] }
  | { readonly failureReason: string; readonly message: string };

async function importFile(file: PortableFile, cMaps: ImportInput["cMaps"]): Promise<ImportOutcome> {
  async function loadCMap(name: string): Promise<Uint8Array> {
    const cMap = cMaps.find(({ fileName }) => fileName === name);
    if (!cMap) throw new Error(`There is no CMap called "${name}".`);
    return getFileBytes(cMap);
  }

  try {
    const source = await importDocument(getFileBytes(file), file.fileName, { loadCMap });
    const chunks: string[] = [];
    const index = await encodeDocument(source, {
      writeChunk: async (_chunkIndex, json) => void chunks.push(json),
    });
    return { source, index, chunks };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { failureReason: error.reason, message: error.message };
  }
}

export async function run({ files, cMaps }: ImportInput): Promise<ImportOutcome[]> {
  if ("pdfjsLib" in globalThis) throw new Error("pdf.js was loaded before the first import.");
  const outcomes: ImportOutcome[] = [];
  for (const file of files) outcomes.push(await importFile(file, cMaps));
  return outcomes;
}
