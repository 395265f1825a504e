import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { AbortError, createYieldPoint } from "@/domain/createYieldPoint";

import { ImportError } from "../ImportError";
import type { ImportOptions, ParsedDocument } from "../types";
import { analyzeLayout } from "./analyzeLayout";
import { createPageLayout } from "./createPageLayout";
import { openPdf } from "./openPdf";
import { readOutline } from "./readOutline";
import { readPageContent } from "./readPageContent";
import type { PageLayout } from "./types";

async function readPages(
  pdf: PDFDocumentProxy,
  { onProgress }: ImportOptions,
  yieldIfDue: () => Promise<void>,
): Promise<PageLayout[]> {
  const pages: PageLayout[] = [];
  for (let pageIndex = 0; pageIndex < pdf.numPages; pageIndex += 1) {
    const page = await pdf.getPage(pageIndex + 1);
    pages.push(createPageLayout(await readPageContent(page, yieldIfDue), pageIndex));
    onProgress?.({ unit: "page", completedCount: pageIndex + 1, totalCount: pdf.numPages });
    await yieldIfDue();
  }
  return pages;
}

async function readMetadata(
  pdf: PDFDocumentProxy,
): Promise<Pick<ParsedDocument, "title" | "languageCode">> {
  const { info, metadata } = await pdf.getMetadata();
  const { Title }: { Title?: unknown } = info;
  const title: unknown = Title || metadata?.get("dc:title");
  // The catalog's /Lang is the locale of the author's software, so the text decides instead.
  return { title: typeof title === "string" ? title : null, languageCode: null };
}

function toImportError(error: unknown): Error {
  if (error instanceof ImportError || error instanceof AbortError) return error;
  if (error instanceof Error && error.name === "PasswordException") {
    return new ImportError("password", "The PDF requires a user password.", { cause: error });
  }
  return new ImportError("damaged", `pdf.js could not read the file: ${String(error)}`, {
    cause: error,
  });
}

/** Extracts the text of a PDF. Rejects with an `ImportError`, or an `AbortError` on `signal`. */
export async function parsePdf(bytes: Uint8Array, options: ImportOptions): Promise<ParsedDocument> {
  const yieldIfDue = createYieldPoint(options.signal);
  const loadingTask = openPdf(bytes, options.loadCMap);
  try {
    const pdf = await loadingTask.promise;
    const pages = await readPages(pdf, options, yieldIfDue);
    const outline = await readOutline(pdf, yieldIfDue);
    const layout = await analyzeLayout(
      { pages, outline, declaredLabels: await pdf.getPageLabels() },
      yieldIfDue,
    );
    if (layout.blocks.every(({ text }) => text === "")) {
      const reason = pages.some(({ images }) => images.length > 0) ? "scanned" : "empty";
      throw new ImportError(reason, `None of the PDF's ${pages.length} pages has a text layer.`);
    }
    return { ...(await readMetadata(pdf)), ...layout };
  } catch (error) {
    throw toImportError(error);
  } finally {
    await loadingTask.destroy();
  }
}
