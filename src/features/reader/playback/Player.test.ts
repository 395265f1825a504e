import { createDocumentText, getWord, type SourceBlock } from "@/domain/document";
import { createProse, createTestDocument } from "@/domain/document/testing/createTestDocument";
import { addRange } from "@/domain/progress";

import { MIXED_BLOCKS } from "../../../../dev/samples/readerSamples";
import { Player } from "./Player";

const THIRTY_WORDS = [createProse(30)];
const TWO_PAGES = [createProse(300), createProse(300, 300)];

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function createPlayer(blocks: readonly (string | SourceBlock)[], wordIndex = 0) {
  const { text: encodedText, chunks } = await createTestDocument(blocks);
  const environment = { nowMs: 0, isDiskFailing: false, readRanges: [] };
  const text = createDocumentText(encodedText.index, async (chunkIndex) => {
    if (environment.isDiskFailing) throw new Error(`Cannot read chunk ${chunkIndex}.`);
    return chunks[chunkIndex]!;
  });
  const player = new Player({
    text,
    page: await text.loadPage(0),
    wordIndex,
    clock: { now: () => environment.nowMs },
    onRead: (range) => (environment.readRanges = addRange(environment.readRanges, range)),
  });
  return { player, environment, getState: player.store.getState };
}

/** Finishes words until playback stops or `maxWordCount` is reached, and returns their text. */
function playWords(player: Player, maxWordCount = Infinity) {
  const shownWords: string[] = [];
  player.play();
  while (player.store.getState().isPlaying && shownWords.length < maxWordCount) {
    const { page, wordIndex, stepId } = player.store.getState();
    shownWords.push(getWord(page, wordIndex).text);
    player.finishStep(stepId);
  }
  return shownWords;
}

describe("playback", () => {
  it("shows every word once across pages and stops on the last", async () => {
    const { player, getState, environment } = await createPlayer(TWO_PAGES);

    expect(playWords(player).join(" ")).toBe(TWO_PAGES.join(" "));
    expect(getState()).toMatchObject({ wordIndex: 599, stop: { kind: "textEnd" } });
    expect(environment.readRanges).toEqual([{ start: 0, end: 600 }]);
  });

  it("never waits for a chunk, because it loads the next page ahead", async () => {
    const { player, getState } = await createPlayer([createProse(30_000)]);
    expect(player.text.index.chunkStartPageIndexes.length).toBeGreaterThan(2);

    for (let wordIndex = 100; wordIndex < 30_000; wordIndex += 100) {
      playWords(player, 100);
      expect(getState().wordIndex).toBe(wordIndex);
      await flushPromises();
    }
  });

  it("ignores the clock's report about a word that a seek has replaced", async () => {
    const { player, getState } = await createPlayer(THIRTY_WORDS);
    player.play();
    const { stepId } = getState();

    player.seek(20);
    player.finishStep(stepId);

    expect(getState().wordIndex).toBe(20);
  });

  it("ignores a report that arrives after a pause", async () => {
    const { player, getState } = await createPlayer(THIRTY_WORDS);
    player.play();

    player.pause();
    player.finishStep(getState().stepId);

    expect(getState().wordIndex).toBe(0);
  });

  it("gives speech one passage for a whole sentence", async () => {
    const { player, getState } = await createPlayer(THIRTY_WORDS);
    player.play();
    const { passage } = getState();

    player.advanceTo(9);
    expect(getState().passage).toBe(passage);
    player.advanceTo(10);
    expect(getState().passage.startWordIndex).toBe(10);
  });
});

describe("resuming", () => {
  it.each([
    [5000, 14],
    [5001, 10],
  ])("after %i ms starts at word %i", async (pauseMs, expectedIndex) => {
    const { player, getState, environment } = await createPlayer(THIRTY_WORDS);
    playWords(player, 14);
    player.pause();

    environment.nowMs += pauseMs;
    player.play();

    expect(getState().wordIndex).toBe(expectedIndex);
  });

  it("restarts the sentence of a position from an earlier session", async () => {
    const { player } = await createPlayer(THIRTY_WORDS, 14);

    expect(playWords(player, 1)).toEqual(["W10"]);
  });

  it("starts at a word that the user chose, however long ago", async () => {
    const { player, environment } = await createPlayer(THIRTY_WORDS);
    player.seek(14);

    environment.nowMs += 60_000;

    expect(playWords(player, 1)).toEqual(["w14"]);
  });
});

describe("blocks that are not prose", () => {
  it("passes over notes and plain figures, and stops at captions, tables and code", async () => {
    const { player, getState } = await createPlayer(MIXED_BLOCKS);

    const runs = Array.from({ length: 4 }, () => {
      const words = playWords(player).join(" ");
      const { stop } = getState();
      return [words, stop?.kind === "gap" ? stop.gap.shownBlocks[0]?.kind : stop?.kind];
    });

    expect(runs).toEqual([
      ["Cells differ. Compare them.", "figure"],
      ["Sizes vary.", "tableRow"],
      ["Volume follows.", "preformatted"],
      ["That is all.", "textEnd"],
    ]);
  });

  it("anchors Page mode at the table that speech pauses for", async () => {
    const { player, getState } = await createPlayer([
      "Look here.",
      { kind: "tableRow", text: "a" },
    ]);

    playWords(player);

    expect(getState().anchor.wordIndex).toBe(2);
  });

  it("leaves no unread words behind", async () => {
    const { player, getState, environment } = await createPlayer(MIXED_BLOCKS);

    while (getState().stop?.kind !== "textEnd") playWords(player);

    expect(environment.readRanges).toEqual([{ start: 0, end: player.text.index.wordCount }]);
  });

  it("passes over several pages of notes", async () => {
    const { player } = await createPlayer([
      "First.",
      { kind: "note", text: createProse(900) },
      "Last.",
    ]);

    expect(playWords(player)).toEqual(["First.", "Last."]);
  });

  it("plays on through a note that the user moved into", async () => {
    const { player } = await createPlayer(["First.", { kind: "note", text: "One. Two." }, "Last."]);

    player.seek(1);

    expect(playWords(player)).toEqual(["One.", "Two.", "Last."]);
  });

  it("shows a figure that ends the text before it shows the end", async () => {
    const figure = { kind: "figure", text: "A cell", isCaptioned: true } as const;
    const { player, getState } = await createPlayer(["Look.", figure]);

    playWords(player);
    expect(getState().stop?.kind).toBe("gap");
    player.play();
    expect(getState().stop?.kind).toBe("textEnd");
  });

  it("steps over a table as one unit", async () => {
    const row = { kind: "tableRow", text: "a\tb" } as const;
    const { player, getState } = await createPlayer(["First one.", row, row, "Last."], 4);

    player.seekNextSentence();
    expect(getState()).toMatchObject({ wordIndex: 6, stop: null });
    player.seekPreviousSentence();
    player.seekPreviousSentence();
    expect(getState()).toMatchObject({ wordIndex: 0, stop: null });
  });
});

describe("stepping by sentence", () => {
  it.each([
    ["from inside a sentence to its start", 304, 300],
    ["from a sentence's start to the previous sentence", 310, 300],
    ["across a page boundary", 300, 290],
    ["no further than the first word", 0, 0],
  ])("goes back %s", async (_, wordIndex, expectedIndex) => {
    const { player, getState } = await createPlayer(TWO_PAGES);
    player.seek(wordIndex);

    player.seekPreviousSentence();

    expect(getState().wordIndex).toBe(expectedIndex);
  });

  it("goes back to the previous sentence when playback has just begun one", async () => {
    const { player, getState } = await createPlayer(THIRTY_WORDS);
    playWords(player, 21);

    player.seekPreviousSentence();

    expect(getState()).toMatchObject({ wordIndex: 10, isPlaying: true });
  });

  it("goes forward without counting the sentence as read", async () => {
    const { player, getState, environment } = await createPlayer(THIRTY_WORDS, 4);

    player.seekNextSentence();

    expect([getState().wordIndex, environment.readRanges]).toEqual([10, []]);
  });
});

describe("Page mode", () => {
  it("counts the whole page as read when it is left with Next", async () => {
    const { player, getState, environment } = await createPlayer(TWO_PAGES, 120);

    player.finishPage();

    expect(getState().anchor.wordIndex).toBe(300);
    expect(environment.readRanges).toEqual([{ start: 0, end: 300 }]);
  });

  it("follows scrolling without moving the anchor", async () => {
    const { player, getState } = await createPlayer(TWO_PAGES);

    player.followScroll(42);

    expect(getState()).toMatchObject({ wordIndex: 42, anchor: { wordIndex: 0 } });
  });
});

describe("loading a distant page", () => {
  it("keeps the position when it fails, and moves on a retry", async () => {
    const { player, getState, environment } = await createPlayer([createProse(30_000)], 5);
    environment.isDiskFailing = true;

    player.seek(29_000);
    await flushPromises();
    expect(getState()).toMatchObject({ wordIndex: 5, stop: { kind: "loadError" } });

    environment.isDiskFailing = false;
    getState().stop.retry();
    await flushPromises();
    expect(getState()).toMatchObject({ wordIndex: 29_000, stop: null });
  });

  it("is cancelled by a later seek", async () => {
    const { player, getState } = await createPlayer([createProse(30_000)]);

    player.seek(29_000);
    player.seek(7);
    await flushPromises();

    expect(getState().wordIndex).toBe(7);
  });
});
