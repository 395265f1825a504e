import { FADING_ROUND_COUNT, getCueLevel, getCueText } from "./fading";

const getCues = (roundIndex: number, revealedIndexes: number[] = []) =>
  ["“Stay", "here,”"].map((word, index) =>
    getCueText(word, getCueLevel({ roundIndex, revealedIndexes }, index)),
  );

it("fades from whole words through initials to nothing", () => {
  expect(Array.from({ length: FADING_ROUND_COUNT }, (_, index) => getCues(index))).toEqual([
    ["“Stay", "here,”"],
    ["“Stay", "h"],
    ["S", "h"],
    ["S", ""],
    ["", ""],
  ]);
});

it("shows a revealed word whole", () => {
  expect(getCues(FADING_ROUND_COUNT - 1, [1])).toEqual(["", "here,”"]);
});
