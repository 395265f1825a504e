import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

import { ImportError } from "../../ImportError";
import type { ParseContext } from "../../parseContext";

/** A newspaper page that is set letter by letter has about a quarter of this. */
const MAX_ITEM_COUNT = 200_000;

export type Matrix = readonly [a: number, b: number, c: number, d: number, x: number, y: number];

export interface TextItem {
  readonly str: string;
  readonly transform: Matrix;
  readonly width: number;
  readonly height: number;
  readonly fontName: string;
}

/** Reported by the project's pdf.js patch. `transform` maps the unit square onto the image. */
interface ImageItem {
  readonly type: "image";
  readonly transform: Matrix;
}

export interface FontStyle {
  /** Reported by the project's pdf.js patch; a Type 3 font may have none. */
  readonly name?: string;
  readonly fontFamily: string;
  readonly vertical?: boolean;
}

interface TextChunk {
  readonly items: readonly (TextItem | ImageItem)[];
  readonly styles: Readonly<Record<string, FontStyle>>;
}

export interface PageContent {
  /** The page's box in PDF coordinates: left, bottom, right, top. */
  readonly view: readonly number[];
  readonly items: readonly TextItem[];
  readonly styles: Readonly<Record<string, FontStyle>>;
  readonly imageTransforms: readonly Matrix[];
}

/** Streams the text of `page`, so that a dense page can yield and be cancelled part-way. */
export async function readPageContent(
  page: PDFPageProxy,
  context: ParseContext,
): Promise<PageContent> {
  const items: TextItem[] = [];
  const styles: Record<string, FontStyle> = {};
  const imageTransforms: Matrix[] = [];
  // pdf.js would expand Arabic ligatures before it reorders them, which swaps their letters.
  const stream: ReadableStream<TextChunk> = page.streamTextContent({ disableNormalization: true });
  const reader = stream.getReader();
  try {
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      Object.assign(styles, result.value.styles);
      for (const item of result.value.items) {
        if ("type" in item) imageTransforms.push(item.transform);
        else items.push(item);
      }
      if (items.length + imageTransforms.length > MAX_ITEM_COUNT) {
        throw new ImportError(
          "unpackedSize",
          `Page ${page.pageNumber} exceeds ${MAX_ITEM_COUNT} items.`,
        );
      }
      await context.yieldPoint();
    }
  } catch (error) {
    // An unread stream would keep the worker's task, and with it `destroy()`, pending. The worker
    // never answers when it has just closed the stream, so the cancellation is not awaited.
    reader.cancel(new Error("Text extraction was stopped.", { cause: error })).catch(() => {});
    throw error;
  }
  return { view: page.view, items, styles, imageTransforms };
}
