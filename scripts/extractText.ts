// Prints one JSON line for each file: its title, text and chapter count, or its error code.
// Usage: npm run -s extract-text -- FILE...
import { readFile } from "node:fs/promises";
import { basename } from "node:path";

import type { SourceBlock } from "@/domain/document/source";
import { importDocument, ImportError } from "@/importers";

import { loadCMap } from "./loadCMap";

function formatBlock({ marker, text }: SourceBlock): string {
  return marker ? `${marker} ${text}` : text;
}

async function extractText(filePath: string): Promise<object> {
  try {
    const bytes = new Uint8Array(await readFile(filePath));
    const { title, blocks, chapters } = await importDocument(bytes, basename(filePath), {
      loadCMap,
    });
    const text = blocks.map(formatBlock).filter(Boolean).join("\n\n");
    return { filePath, title, text, chapterCount: chapters.length };
  } catch (error) {
    console.error(`${filePath}: ${String(error)}`);
    return { filePath, error: error instanceof ImportError ? error.code : "unreadable" };
  }
}

async function main(filePaths: readonly string[]): Promise<void> {
  if (filePaths.length === 0) {
    console.error("Usage: npm run -s extract-text -- FILE...");
    process.exitCode = 2;
  }
  for (const filePath of filePaths) console.log(JSON.stringify(await extractText(filePath)));
}

void main(process.argv.slice(2));
