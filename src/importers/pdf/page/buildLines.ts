import { normalizeText } from "../../normalizeText";
import { isSameSize } from "../geometry";
import { addToTally, findMode } from "../tally";
import type { Line, Span } from "../types";
import { createLine } from "./createLine";
import { deferMarginNotes } from "./deferMarginNotes";

// Distances are in multiples of the font size.
const MAX_BASELINE_SHIFT = 0.55;
const MAX_FRAGMENT_GAP = 0.5;
const MAX_MARKER_GAP = 3;
const MIN_COLUMN_GAP = 2;
const MIN_DROP_CAP_SIZE = 1.8;
const MAX_RUBY_SIZE = 0.62;

const MAX_ROW_FRAGMENT_COUNT = 40;

const KANA = /^[\u3041-\u30ff ]+$/;

/** Spans that follow each other in the content stream and share a baseline. */
interface Fragment {
  spans: Span[];
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

/** Drops the small kana that are printed beside kanji as a reading aid. */
function dropRuby(spans: readonly Span[]): readonly Span[] {
  if (!spans.some(({ text }) => KANA.test(text))) return spans;
  const sizeTally = new Map<number, number>();
  for (const { fontSize, text } of spans) addToTally(sizeTally, Math.round(fontSize), text.length);
  const maxRubySize = (findMode(sizeTally) ?? 0) * MAX_RUBY_SIZE;
  return spans.filter(({ fontSize, text }) => fontSize > maxRubySize || !KANA.test(text));
}

/** True when `span` is the large initial of the word that `next` completes, a few lines higher. */
function isDropCap(span: Span, next: Span): boolean {
  return (
    span.fontSize >= next.fontSize * MIN_DROP_CAP_SIZE &&
    /^["“‘]?\p{Lu}['’]? ?$/u.test(span.text) &&
    /^\p{L}/u.test(next.text) &&
    Math.abs(next.left - span.right) < next.fontSize &&
    Math.abs(next.baseline - span.baseline) < span.fontSize
  );
}

function addSpan(fragment: Fragment, span: Span): void {
  fragment.spans.push(span);
  fragment.left = Math.min(fragment.left, span.left);
  fragment.right = Math.max(fragment.right, span.right);
  if (span.fontSize <= fragment.fontSize) return;
  fragment.fontSize = span.fontSize;
  fragment.baseline = span.baseline;
}

/** True when `span` goes back to an earlier column in another size, as a caption does. */
function startsEarlierColumn(fragment: Fragment, span: Span): boolean {
  return (
    fragment.left - span.right > fragment.fontSize * MIN_COLUMN_GAP &&
    !isSameSize(span.fontSize, fragment.fontSize) &&
    /\p{L}{3}/u.test(span.text)
  );
}

function collectFragments(spans: readonly Span[]): Fragment[] {
  const fragments: Fragment[] = [];
  let fragment: Fragment | undefined;
  spans.forEach((original, index) => {
    const next = spans[index + 1];
    const span =
      next && isDropCap(original, next)
        ? { ...next, text: original.text.trim(), left: original.left, right: next.left }
        : original;
    const { left, right, baseline, fontSize } = span;
    const maxShift = Math.max(fontSize, fragment?.fontSize ?? 0) * MAX_BASELINE_SHIFT;
    if (
      fragment &&
      Math.abs(baseline - fragment.baseline) <= maxShift &&
      !startsEarlierColumn(fragment, span)
    ) {
      addSpan(fragment, span);
    } else {
      fragment = { spans: [span], left, right, baseline, fontSize };
      fragments.push(fragment);
    }
  });
  return fragments;
}

function isBareMarker({ spans }: Fragment): boolean {
  return spans.length === 1 && /^(?:[•◦▪●○■–-]|\d{1,3}[.)]) ?$/.test(spans[0]?.text ?? "");
}

function isAdjacent(first: Fragment, second: Fragment): boolean {
  const leading = first.left <= second.left ? first : second;
  const gap = Math.max(first.left, second.left) - Math.min(first.right, second.right);
  return gap < leading.fontSize * (isBareMarker(leading) ? MAX_MARKER_GAP : MAX_FRAGMENT_GAP);
}

/** Rejoins lines whose parts are far apart in the content stream, such as one font after another. */
function mergeFragments(fragments: readonly Fragment[]): Fragment[] {
  const fragmentsByBaseline = new Map<number, Fragment[]>();
  return fragments.filter((fragment) => {
    const baseline = Math.round(fragment.baseline);
    const row = fragmentsByBaseline.get(baseline) ?? [];
    fragmentsByBaseline.set(baseline, row);
    const target = row
      .slice(-MAX_ROW_FRAGMENT_COUNT)
      .find((candidate) => isAdjacent(candidate, fragment));
    if (target) fragment.spans.forEach((span) => addSpan(target, span));
    else row.push(fragment);
    return !target;
  });
}

/** Groups `spans` into lines, in the order of the content stream. */
export function buildLines(spans: readonly Span[], pageIndex: number, isRtlPage: boolean): Line[] {
  return mergeFragments(collectFragments(deferMarginNotes(dropRuby(spans))))
    .map((fragment) => createLine(fragment.spans, pageIndex, isRtlPage))
    .filter(({ text }) => normalizeText(text) !== "");
}
