import { suggestMode } from "./suggestMode";

it.each([
  [3, false, { mode: "spot", wpm: 250 }],
  [3, true, { mode: "spot", wpm: 250 }],
  [2, true, { mode: "line", wpm: 250 }],
  [2, false, { mode: "spot", wpm: 200 }],
  [1, true, { mode: "page", wpm: null }],
  [0, false, { mode: "page", wpm: null }],
])("for %i correct and isLineUnlocked %s suggests %j", (correctCount, isLineUnlocked, expected) => {
  expect(suggestMode(correctCount, isLineUnlocked)).toEqual(expected);
});
