import { findPageIndex } from "@/domain/document";
import { createProse, createTestSource } from "@/domain/document/testing/createTestDocument";
import { createExam } from "@/domain/plan";
import { launchStores } from "@/stores/testing/launchStores";

import { ReadingSession } from "./ReadingSession";
import { SAVE_INTERVAL_MS } from "./SessionRecorder";

const SETTINGS = { mode: "spot", wpm: 250, noiseOn: false } as const;
/** Two chapters of 600 words, in pages of 300. */
const SOURCE = createTestSource(
  [0, 300, 600, 900].map((firstNumber) => createProse(300, firstNumber)),
  { chapters: [0, 2].map((startBlockIndex) => ({ title: "Chapter", level: 1, startBlockIndex })) },
);
/** Eight reading days, so the quota is 150 words. */
const EXAM = createExam("2027-03-11", "2027-03-01");

afterEach(() => jest.useRealTimers());

async function startSession({ wordIndex = 0, exam = null, readRanges = [] } = {}) {
  const { stores, services } = await launchStores();
  const { id } = await stores.addDocument(SOURCE, {});
  await Promise.all([stores.loadProgress(id), stores.loadStudy(id)]);
  stores.updateStudy(id, (study) => ({ ...study, exam }));
  stores.updateProgress(id, (progress) => ({ ...progress, readRanges }));
  const text = await stores.openDocumentText(id);
  const page = await text.loadPage(findPageIndex(text.index, wordIndex));
  jest.useFakeTimers();
  const session = new ReadingSession(stores, id, { text, page, wordIndex });
  session.updateSettings(SETTINGS);
  session.start(3);
  const { player } = session;
  return {
    session,
    player,
    stores,
    services,
    getProgress: () => stores.getProgress(id)!,
    getSessions: () => stores.getStudy(id)!.sessions,
    /** Plays until playback stops or `maxWordCount` words are finished. */
    playWords(maxWordCount = Infinity) {
      player.play();
      for (let count = 0; count < maxWordCount && player.store.getState().isPlaying; count++) {
        player.finishStep(player.store.getState().stepId);
      }
    },
  };
}

describe("the stored Session", () => {
  it("exists from the start of reading", async () => {
    const { getSessions, stores, services } = await startSession();

    const startedAt = services.clock.now();
    expect(getSessions()).toMatchObject([
      { ...SETTINGS, startedAt, endedAt: null, breathingMin: 3 },
    ]);
    expect(stores.getLibrary().documents[0]?.lastReadAt).toBe(startedAt);
  });

  it("counts a word that was read twice once", async () => {
    const { session, player, playWords, getSessions } = await startSession();
    playWords(25);
    player.seek(20);
    playWords(8);

    session.end();

    expect(getSessions()[0]?.wordsRead).toBe(28);
  });

  it("keeps its end time when it is ended again", async () => {
    const { session, services, getSessions } = await startSession();
    session.end();
    const endedAt = services.clock.now();

    services.clock.advance(60_000);
    session.end();

    expect(getSessions()[0]?.endedAt).toBe(endedAt);
  });

  it("records noise that was on for only part of it", async () => {
    const { session, getSessions } = await startSession();
    session.updateSettings({ ...SETTINGS, noiseOn: true });
    session.updateSettings({ mode: "page", wpm: null, noiseOn: false });

    session.end();

    expect(getSessions()[0]).toMatchObject({ mode: "page", wpm: null, noiseOn: true });
  });

  it("is closed at its last save after the app is killed", async () => {
    const { session, stores, services, playWords } = await startSession();
    playWords(12);
    services.clock.advance(SAVE_INTERVAL_MS);
    jest.advanceTimersByTime(SAVE_INTERVAL_MS);
    playWords(5);
    jest.useRealTimers();
    await stores.flush();

    const relaunch = await launchStores(services.disk);

    expect((await relaunch.stores.loadStudy(session.documentId)).sessions).toMatchObject([
      { endedAt: services.clock.now(), wordsRead: 12 },
    ]);
  });
});

describe("progress", () => {
  it("is not written by a word change, even across a page", async () => {
    const { playWords, getProgress } = await startSession();
    const progress = getProgress();

    playWords(350);

    expect(getProgress()).toBe(progress);
  });

  it("is not written while nothing changes", async () => {
    const { getProgress } = await startSession();
    const progress = getProgress();

    jest.advanceTimersByTime(60_000);

    expect(getProgress()).toBe(progress);
  });

  it.each([
    ["within five seconds", () => jest.advanceTimersByTime(5000)],
    ["on a pause", ({ player }) => player.pause()],
    [
      "when the app leaves the foreground",
      ({ services }) => services.appLifecycle.setForeground(false),
    ],
    ["when the session ends", ({ session }) => session.end()],
  ])("is saved %s", async (_, triggerSave) => {
    const context = await startSession();
    context.playWords(12);

    triggerSave(context);

    expect(context.getProgress()).toMatchObject({
      progressWord: 12,
      readRanges: [{ start: 0, end: 12 }],
    });
  });

  it("is saved on a page turn", async () => {
    const { player, getProgress } = await startSession();

    player.finishPage();

    expect(getProgress()).toMatchObject({
      progressWord: 300,
      readRanges: [{ start: 0, end: 300 }],
    });
  });

  it("is saved when the last page is finished", async () => {
    const { player, getProgress } = await startSession({ wordIndex: 900 });

    player.finishPage();

    expect(getProgress().readRanges).toEqual([{ start: 900, end: 1200 }]);
  });
});

it("pauses when the app leaves the foreground and stays paused on its return", async () => {
  const { player, services } = await startSession();
  player.play();

  services.appLifecycle.setForeground(false);
  services.appLifecycle.setForeground(true);

  expect(player.store.getState().isPlaying).toBe(false);
});

it("opens a finished text at its end panel", async () => {
  const { player } = await startSession({ wordIndex: 1199, readRanges: [{ start: 0, end: 1200 }] });

  expect(player.store.getState().stop?.kind).toBe("textEnd");
});

describe("a jump", () => {
  it("moves the resume position and counts nothing as read", async () => {
    const { session, getProgress } = await startSession();

    session.jumpTo(700);

    expect(getProgress()).toMatchObject({ progressWord: 700, readRanges: [] });
  });

  it("leads back to where reading stopped, also after further jumps", async () => {
    const { session, getProgress } = await startSession({ wordIndex: 42 });
    session.jumpTo(700);
    session.jumpTo(900);

    session.jumpBack();

    expect(getProgress().progressWord).toBe(42);
    expect(session.store.getState().returnWordIndex).toBeNull();
  });

  it("leads back to the new position when the user has read on", async () => {
    const { session, playWords } = await startSession();
    session.jumpTo(700);
    playWords(5);

    session.jumpTo(900);

    expect(session.store.getState().returnWordIndex).toBe(705);
  });

  it("stops offering the way back after a page of reading", async () => {
    const { session, playWords } = await startSession();
    session.jumpTo(700);

    playWords(301);

    expect(session.store.getState().returnWordIndex).toBeNull();
  });

  it("past the target sets a new one instead of reaching it", async () => {
    const { session, player, playWords } = await startSession();
    session.jumpTo(700);

    playWords(50);

    expect(player.store.getState().isPlaying).toBe(true);
  });
});

describe("the target", () => {
  it("pauses at the chapter's end without a plan", async () => {
    const { player, playWords } = await startSession();

    playWords();

    expect(player.store.getState()).toMatchObject({ wordIndex: 600, stop: { kind: "target" } });
  });

  it("pauses at the end of the sentence that completes today's quota", async () => {
    const { player, playWords } = await startSession({ exam: EXAM, wordIndex: 5 });
    player.seek(5);

    playWords();

    expect(player.store.getState()).toMatchObject({ wordIndex: 160, stop: { kind: "target" } });
  });

  it("does not count a skipped sentence towards the quota", async () => {
    const { player, playWords } = await startSession({ exam: EXAM });
    player.seekNextSentence();

    playWords();

    expect(player.store.getState().wordIndex).toBe(160);
  });

  it("is replaced, not reached, when the user steps over it", async () => {
    const { player, playWords } = await startSession({ wordIndex: 400 });
    for (let stepCount = 0; stepCount < 20; stepCount++) player.seekNextSentence();

    playWords(50);

    expect(player.store.getState()).toMatchObject({ wordIndex: 650, isPlaying: true });
  });

  it("follows the user back into the previous chapter", async () => {
    const { session, player } = await startSession({ wordIndex: 600 });

    player.seekPreviousPage();

    expect(session.store.getState().target.range).toEqual({ start: 300, end: 600 });
  });

  it("pauses only once", async () => {
    const { player, playWords } = await startSession({ exam: EXAM });
    playWords();

    playWords();

    expect(player.store.getState().stop?.kind).toBe("textEnd");
  });

  it("is reached by the page turn that completes the quota", async () => {
    const { session, player } = await startSession({ exam: EXAM });

    player.finishPage();

    expect(player.store.getState().stop?.kind).toBe("target");
    expect(session.store.getState().reachedTarget?.kind).toBe("quota");
  });
});
