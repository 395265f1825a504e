import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { AbortError } from "@/domain/createYieldPoint";

import { toImportFailure } from "../completeDocument";
import { countWords } from "../countWords";
import { ImportError } from "../ImportError";
import { checkLimit } from "../limits";
import { createParseContext, type ParseContext } from "../parseContext";
import type { ImportOptions, ParsedDocument } from "../types";
import { analyzeLayout } from "./analyzeLayout";
import { createPageLayout } from "./page/createPageLayout";
import { openPdf } from "./pdfjs/openPdf";
import { readOutline } from "./pdfjs/readOutline";
import { readPageContent } from "./pdfjs/readPageContent";
import { watchCMapFailures } from "./pdfjs/watchCMapFailures";
import type { PageLayout } from "./types";

const MAX_PAGE_COUNT = 25_000;

/** From the project's pdf.js patch. Only the message of an error crosses the worker port. */
const OVERSIZED_STREAM_MESSAGE = "Decoded stream is too large.";

async function readPages(pdf: PDFDocumentProxy, context: ParseContext): Promise<PageLayout[]> {
  const totalCount = pdf.numPages;
  if (totalCount > MAX_PAGE_COUNT) {
    throw new ImportError("wordCount", `The page count ${totalCount} exceeds ${MAX_PAGE_COUNT}.`);
  }
  const pages: PageLayout[] = [];
  let wordCount = 0;
  for (let pageIndex = 0; pageIndex < totalCount; pageIndex += 1) {
    await context.yieldPoint();
    const content = await readPageContent(await pdf.getPage(pageIndex + 1), context);
    const page = createPageLayout(content, pageIndex);
    pages.push(page);
    for (const { text } of page.lines) wordCount += countWords(text);
    checkLimit("wordCount", wordCount);
    context.reportProgress({ unit: "page", completedCount: pages.length, totalCount });
  }
  return pages;
}

async function readTitle(pdf: PDFDocumentProxy): Promise<string | null> {
  const { info, metadata } = await pdf.getMetadata();
  const { Title }: { Title?: unknown } = info;
  const title: unknown = Title || metadata?.get("dc:title");
  return typeof title === "string" ? title : null;
}

async function readDocument(pdf: PDFDocumentProxy, context: ParseContext): Promise<ParsedDocument> {
  const pages = await readPages(pdf, context);
  const outline = await readOutline(pdf, context);
  const declaredLabels = await pdf.getPageLabels();
  const layout = await analyzeLayout({ pages, outline, declaredLabels }, context);
  if (layout.blocks.every(({ text }) => text === "")) {
    const reason = pages.some(({ images }) => images.length > 0) ? "scanned" : "empty";
    throw new ImportError(reason, `None of the PDF's ${pages.length} pages has a text layer.`);
  }
  // The catalog's /Lang is the locale of the author's software, not the language of the text.
  return { title: await readTitle(pdf), languageCode: null, ...layout };
}

function toPdfFailure(error: unknown): ImportError | AbortError {
  if (error instanceof Error && error.name === "PasswordException") {
    return new ImportError("password", "The PDF requires a user password.", { cause: error });
  }
  if (error instanceof Error && error.message.includes(OVERSIZED_STREAM_MESSAGE)) {
    return new ImportError("unpackedSize", "A stream of the PDF exceeds 64 MB.", { cause: error });
  }
  return toImportFailure(error);
}

/** Extracts the text of a PDF. Rejects with an `ImportError`, or an `AbortError` on `signal`. */
export async function parsePdf(bytes: Uint8Array, options: ImportOptions): Promise<ParsedDocument> {
  const { loadCMap, context } = watchCMapFailures(options.loadCMap, createParseContext(options));
  const loadingTask = openPdf(bytes, loadCMap, {
    mergeGlyphs: true,
    yieldPoint: context.yieldPoint,
  });
  try {
    return await readDocument(await loadingTask.promise, context);
  } catch (error) {
    // An error that is thrown inside pdf.js loses its class.
    throw options.signal?.aborted ? new AbortError() : toPdfFailure(error);
  } finally {
    await loadingTask.destroy();
  }
}
