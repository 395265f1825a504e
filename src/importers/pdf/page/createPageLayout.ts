import { RTL_LETTER } from "../characters";
import type { FontStyle, PageContent, TextItem } from "../pdfjs/readPageContent";
import { addToTally, findMode } from "../tally";
import type { Extent, PageLayout, Span } from "../types";
import { buildLines } from "./buildLines";
import { cleanGlyphText } from "./cleanGlyphText";
import { decodeMathGlyphs } from "./decodeMathGlyphs";
import { decodeTexGlyphs } from "./decodeTexGlyphs";
import {
  createReadingFrame,
  getDirection,
  getImageBox,
  isMostlyRtl,
  type Direction,
  type ReadingFrame,
} from "./readingFrame";
import { removeLineNumbers } from "./removeLineNumbers";

const BOLD_FONT_NAME =
  /bold|black|heavy|demi|-medi(?!um)|-bd|(?:CM|SF|EC)(?:SS)?BX|CMB\d|SFSX|T[BZ]I?$|^Adv.*\.BI?\b/i;
const MONOSPACE_FONT_NAME =
  /mono(?!type)|courier|consol|menlo|typewriter|MonL|(?:CM|SF|EC|tx|t1x)(?:SL|I)?TT/i;

/** Fixed pitch does not mean code in Tesseract's invisible font, in symbols or in CJK text. */
const NON_CODE_FONT_NAME = /GlyphLess|Symbol|Math|CMB?SY|CMEX|CMMI|MS[AB]M/;
const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7a3\uff00-\uffef]/;

/** Text in another direction is kept from this length; less is a stamp or an axis label. */
const MIN_ROTATED_CHARACTER_COUNT = 400;

type FontTraits = Pick<Span, "isBold" | "isMonospace">;

function getFontTraits({ name = "", fontFamily }: FontStyle): FontTraits {
  const isFixedPitch = fontFamily === "monospace" && !NON_CODE_FONT_NAME.test(name);
  const baseName = name.replace(/^[A-Z]{6}\+/, "");
  return {
    isBold: BOLD_FONT_NAME.test(baseName),
    isMonospace: isFixedPitch || MONOSPACE_FONT_NAME.test(baseName),
  };
}

function createSpan(
  item: TextItem,
  text: string,
  frame: ReadingFrame,
  traits: FontTraits,
  isVerticalFont: boolean,
): Span {
  const { transform } = item;
  const left = frame.getAlong(transform[4], transform[5]);
  return {
    text,
    left,
    right: left + (isVerticalFont ? item.height : item.width),
    baseline: frame.getAcross(transform[4], transform[5]),
    fontSize: isVerticalFont ? item.width : item.height,
    isBold: traits.isBold,
    isMonospace: traits.isMonospace && !FULL_WIDTH_CHARACTER.test(text),
  };
}

/** Returns the visible items, each with the space that pdf.js reports after it. */
function collectVisibleItems(items: readonly TextItem[]): { items: TextItem[]; texts: string[] } {
  const visibleItems: TextItem[] = [];
  const texts: string[] = [];
  for (const item of items) {
    const text = item.str === " " ? " " : cleanGlyphText(item.str);
    if (text === " ") {
      // A space lies to the right of its item, which in right-to-left text is before it.
      if (texts.length > 0 && !RTL_LETTER.test(texts[texts.length - 1] ?? ""))
        texts[texts.length - 1] += " ";
    } else if (text !== "" && item.height > 0) {
      visibleItems.push(item);
      texts.push(text);
    }
  }
  return { items: visibleItems, texts };
}

function mirrorShape<Shape extends Extent>(shape: Shape, pageWidth: number): Shape {
  return { ...shape, left: pageWidth - shape.right, right: pageWidth - shape.left };
}

/** Turns the text items of a page into lines in the reading frame of its main text direction. */
export function createPageLayout(content: PageContent, pageIndex: number): PageLayout {
  const { view, styles } = content;
  const { items, texts } = collectVisibleItems(
    decodeMathGlyphs({ items: decodeTexGlyphs(content), styles }),
  );
  const traitsByFont = new Map(
    Object.entries(styles).map(([id, style]) => [id, getFontTraits(style)]),
  );
  const flows = new Map<Direction, { frame: ReadingFrame; spans: Span[] }>();
  const characterCounts = new Map<Direction, number>();
  items.forEach((item, index) => {
    const traits = traitsByFont.get(item.fontName);
    const isVerticalFont = styles[item.fontName]?.vertical === true;
    const direction = getDirection(items, index, isVerticalFont);
    if (direction === null || !traits) return;
    const flow = flows.get(direction) ?? { frame: createReadingFrame(view, direction), spans: [] };
    flows.set(direction, flow);
    flow.spans.push(createSpan(item, texts[index] ?? "", flow.frame, traits, isVerticalFont));
    addToTally(characterCounts, direction, item.str.length);
  });

  const mainDirection = findMode(characterCounts) ?? 0;
  const frame = createReadingFrame(view, mainDirection);
  const rotatedSpans = [...flows]
    .filter(([direction]) => direction !== mainDirection)
    .filter(([direction]) => (characterCounts.get(direction) ?? 0) >= MIN_ROTATED_CHARACTER_COUNT)
    .flatMap(([, flow]) => flow.spans);
  const spans = (flows.get(mainDirection)?.spans ?? []).concat(rotatedSpans);
  const images = content.imageTransforms.map((transform) => getImageBox(transform, frame));
  const isRtl = isMostlyRtl(spans);
  return {
    pageIndex,
    width: frame.width,
    height: frame.height,
    topY: mainDirection === 0 ? (view[3] ?? null) : null,
    lines: removeLineNumbers(
      buildLines(
        isRtl
          ? spans.map((span) => mirrorShape({ ...span, text: span.text.trim() }, frame.width))
          : spans,
        pageIndex,
        isRtl,
      ),
    ),
    images: isRtl ? images.map((image) => mirrorShape(image, frame.width)) : images,
  };
}
