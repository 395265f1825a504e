import "./installPdfJsGlobals";

import {
  getDocument,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
} from "pdfjs-dist/legacy/build/pdf.mjs";
import { WorkerMessageHandler } from "pdfjs-dist/legacy/build/pdf.worker.mjs";

import type { ImportOptions } from "../../types";
import { createLoopbackPort } from "./createLoopbackPort";
import { restoreBuiltins } from "./restoreBuiltins";

/** Options that the project's patch adds. Without them pdf.js does the work that it does as published. */
interface PatchOptions {
  /**
   * Computes a position for each run of letters instead of each glyph. The text is the same, except
   * that a word which runs off the page stays whole.
   */
  readonly mergeGlyphs: boolean;
  /** Awaited before each font, during a long drawing, and between the rounds of an AES-256 key. */
  readonly yieldPoint: () => Promise<void>;
}

/** Starts loading `bytes` for text extraction. The caller must `destroy()` the returned task. */
export function openPdf(
  bytes: Uint8Array,
  loadCMap: ImportOptions["loadCMap"],
  patchOptions?: PatchOptions,
): PDFDocumentLoadingTask {
  class CMapReaderFactory {
    async fetch({ name }: { name: string }): Promise<object> {
      return { cMapData: await loadCMap(name), isCompressed: true };
    }
  }

  const port = createLoopbackPort();
  WorkerMessageHandler.initializeFromPort(port);
  const parameters = {
    // pdf.js refuses Node's Buffer subclass.
    data: new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength),
    // pdf.js declares a DOM Worker here but uses only the two methods of `LoopbackPort`.
    worker: PDFWorker.create({ port: port as unknown as Worker, verbosity: VerbosityLevel.ERRORS }),
    verbosity: VerbosityLevel.ERRORS,
    CMapReaderFactory,
    useSystemFonts: true,
    disableFontFace: true,
    isEvalSupported: false,
    useWorkerFetch: false,
    useWasm: false,
    patchOptions,
  };
  const loadingTask = getDocument(parameters);
  restoreBuiltins();
  return loadingTask;
}
