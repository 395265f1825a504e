import type { HostInstance, ScrollView } from "react-native";

import { WordSurface } from "../text/WordSurface";
import { PageScroller } from "./PageScroller";

const RANGE = { start: 1_000, end: 1_300 };
const VIEWPORT_HEIGHT = 300;

/** Lays out ten words a line, on lines of `layout.lineHeight`. */
function createScroller() {
  const layout = { lineHeight: 30 };
  const createView = (getBox: () => { y: number; height: number }) =>
    ({ getBoundingClientRect: () => ({ x: 0, width: 30, ...getBox() }) }) as HostInstance;
  const surface = new WordSurface();
  surface.setOriginView(createView(() => ({ y: 0, height: 30 * layout.lineHeight })));
  for (let wordIndex = RANGE.start; wordIndex < RANGE.end; wordIndex += 1) {
    const lineIndex = Math.floor((wordIndex - RANGE.start) / 10);
    const getBox = () => ({ y: lineIndex * layout.lineHeight, height: layout.lineHeight });
    surface.setWordView(wordIndex, createView(getBox));
  }

  const scroller = new PageScroller(surface, RANGE);
  scroller.setViewportHeight(VIEWPORT_HEIGHT);
  const offsets: number[] = [];
  const scrollTo = ({ y }: { y: number }) => void offsets.push(y);
  scroller.setScrollView({ scrollTo } as ScrollView);
  return { scroller, layout, offsets };
}

it("reports the first word of the first line that is half in view, once", () => {
  const { scroller } = createScroller();

  const reports = [10, 20, 25, 50].map((offset) => scroller.handleScroll(offset));

  expect(reports).toEqual([null, 1_010, null, 1_020]);
});

it("does not report its own scrolling, even to a word that cannot reach the top", () => {
  const { scroller, offsets } = createScroller();

  scroller.pinWord(1_295);

  expect(offsets).toEqual([600]);
  expect([200, 500, 600].map((offset) => scroller.handleScroll(offset))).toEqual([
    null,
    null,
    null,
  ]);
});

it("reports the user's scrolling after its own", () => {
  const { scroller } = createScroller();
  scroller.pinWord(1_105);
  scroller.handleScroll(300);

  expect(scroller.handleScroll(240)).toBe(1_080);
});

it("ignores a scroll event that arrives after the page has unmounted", () => {
  const { scroller } = createScroller();

  scroller.setScrollView(null);

  expect(scroller.handleScroll(150)).toBeNull();
});

it("returns to the top word after the text is laid out again", () => {
  const { scroller, layout, offsets } = createScroller();
  scroller.handleScroll(150);

  layout.lineHeight = 50;
  scroller.restorePinnedWord();

  expect(offsets).toEqual([250]);
});

it("follows the spoken word only when it reaches the last visible line", () => {
  const { scroller, offsets } = createScroller();

  for (const wordIndex of [1_000, 1_089, 1_090, 1_091]) scroller.followWord(wordIndex, true);

  expect(offsets).toEqual([240]);
});

it.each([
  ["stays for a range that is clear of it", { start: 1_110, end: 1_115 }, []],
  ["scrolls down to a range under it", { start: 1_180, end: 1_190 }, [406]],
  ["scrolls up to a range above the viewport", { start: 1_020, end: 1_025 }, [44]],
  ["shows the start of a range that is too long", { start: 1_130, end: 1_290 }, [374]],
])("with a sheet open, %s", (_, range, expected) => {
  const { scroller, offsets } = createScroller();
  scroller.handleScroll(300);

  scroller.revealRange(range, 120, true);

  expect(offsets).toEqual(expected);
});
