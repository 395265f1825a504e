import { EMPTY_STUDY } from "../study/types";
import { setRecallSentence, summarizeSession } from "./recall";

const session = {
  id: "current",
  startedAt: 60_000,
  endedAt: 420_000,
  wordsRead: 1310,
  recallSentence: null,
};

it("stores the sentence on the named session only", () => {
  const study = { ...EMPTY_STUDY, sessions: [{ ...session, id: "earlier" }, session] };
  const { sessions } = setRecallSentence(study, "current", " Water\nmoves. ");
  expect(sessions.map(({ recallSentence }) => recallSentence)).toEqual([null, "Water moves."]);
});

it("reports the session's words and minutes", () => {
  const summary = summarizeSession({ ...EMPTY_STUDY, sessions: [session] }, "current");
  expect(summary).toMatchObject({ wordCount: 1310, minuteCount: 6 });
});

it("counts only the cards that were made during the session", () => {
  const highlights = [
    { tag: "date", createdAt: 59_999 },
    { tag: "definition", createdAt: 100_000 },
    { tag: "unclear", createdAt: 100_000 },
  ];
  expect(
    summarizeSession({ ...EMPTY_STUDY, highlights, sessions: [session] }, "current").cardCount,
  ).toBe(1);
});
