import { createParseContext } from "../../parseContext";
import { describeBlocks } from "../../testing/importFixture";
import { analyzeLayout } from "../analyzeLayout";
import { createPageLayout } from "../page/createPageLayout";
import type { Matrix, TextItem } from "../pdfjs/readPageContent";
import type { OutlineEntry } from "../types";
import { PAGE_HEIGHT, PAGE_WIDTH, type TextRun } from "./buildPdf";

const STYLES = {
  Regular: { name: "Times-Roman", fontFamily: "serif" },
  Bold: { name: "ABCDEF+Times-Bold", fontFamily: "serif" },
  Code: { name: "Courier", fontFamily: "monospace" },
  Bitmap: { name: "Type3", fontFamily: "sans-serif" },
  MathSymbols: { name: "ABCDEF+CMSY10", fontFamily: "sans-serif" },
  MathExtension: { name: "ABCDEF+CMEX10", fontFamily: "sans-serif" },
  JournalBold: { name: "ABCDEF+AdvOT1ef757c0.B", fontFamily: "serif" },
  JournalSymbols: { name: "ABCDEF+AdvMacMthSyN", fontFamily: "sans-serif" },
  JournalGreek: { name: "ABCDEF+AdvPi1", fontFamily: "sans-serif" },
  JournalEntities: { name: "ABCDEF+AdvEls-ent5", fontFamily: "sans-serif" },
  Vertical: { name: "Mincho", fontFamily: "monospace", vertical: true },
};

/** Every character is half as wide as the font size, unless the run has a `width`. */
interface Run extends Omit<TextRun, "font"> {
  readonly font?: keyof typeof STYLES;
  readonly width?: number;
  /** Anticlockwise, in degrees. */
  readonly angle?: number;
}

interface Picture {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

type PageItems = readonly (Run | Picture)[];

interface Options {
  readonly outline?: readonly OutlineEntry[];
  readonly declaredLabels?: readonly string[];
  readonly pageWidth?: number;
}

function toItem({ text, x, y, size = 10, font = "Regular", width, angle = 0 }: Run): TextItem {
  const cosine = size * Math.cos((angle * Math.PI) / 180);
  const sine = size * Math.sin((angle * Math.PI) / 180);
  const transform: Matrix = [cosine, sine, -sine, cosine, x, PAGE_HEIGHT - y];
  return {
    str: text,
    transform,
    width: width ?? (text.length * size) / 2,
    height: size,
    fontName: font,
  };
}

/** Sets `texts` one under another, by default in 10 points on a pitch of 12. */
export function stackLines(
  texts: readonly string[],
  style: Partial<Run> & { pitch?: number } = {},
): Run[] {
  const { x = 72, y = 200, pitch = 12 } = style;
  return texts.map((text, index) => ({ ...style, text, x, y: y + index * pitch }));
}

/** One paragraph of two lines that differs for each `seed`, to give a page its body text. */
export function createFiller(seed: number, style: Partial<Run> = {}): Run[] {
  const name = "abcdefghijklmnopqrstuvwxyz".charAt(seed).repeat(4);
  return stackLines(
    [`Filler ${name} runs along the whole width of the column and`, `ends with ${name}.`],
    style,
  );
}

/** Runs the layout analysis on synthetic text items, as pdf.js would report them. */
export async function analyzeRuns(pageItems: readonly PageItems[], options: Options = {}) {
  const { outline = [], declaredLabels = null, pageWidth = PAGE_WIDTH } = options;
  const pages = pageItems.map((items, pageIndex) => {
    const imageTransforms = items.flatMap((item): Matrix[] =>
      "text" in item
        ? []
        : [[item.width, 0, 0, item.height, item.x, PAGE_HEIGHT - item.y - item.height]],
    );
    const runs = items.filter((item) => "text" in item);
    const content = {
      view: [0, 0, pageWidth, PAGE_HEIGHT],
      items: runs.map(toItem),
      styles: STYLES,
      imageTransforms,
    };
    return createPageLayout(content, pageIndex);
  });
  return analyzeLayout({ pages, outline, declaredLabels }, createParseContext({}));
}

/** Returns the blocks of the pages as "kind: text", without the filler paragraphs. */
export async function describePages(...pageItems: PageItems[]): Promise<string[]> {
  const document = await analyzeRuns(pageItems);
  const descriptions = describeBlocks({
    ...document,
    title: "",
    format: "pdf",
    languageCode: null,
  });
  return descriptions.filter(
    (description) => !/^paragraph: Filler (\w+) .* with \1\.$/.test(description),
  );
}
