import { readFile } from "node:fs/promises";

/** Reads the pdf.js CMap called `name` from the installed package, for scripts and tests in Node. */
export async function loadCMap(name: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(require.resolve(`pdfjs-dist/cmaps/${name}.bcmap`)));
}
