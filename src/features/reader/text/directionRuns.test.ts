import { splitDirectionRuns } from "./directionRuns";

function getReversedRuns(text: string, rowDirection: "ltr" | "rtl") {
  const texts = text.split(" ");
  const words = texts.map((word) => ({ text: word, separator: " ", isSentenceEnd: false }));
  return splitDirectionRuns(words, rowDirection)
    .filter((run) => run.direction !== rowDirection)
    .map((run) => texts.slice(run.start, run.end).join(" "));
}

it("leaves text of one direction in its row", () => {
  expect(getReversedRuns("One two 3", "ltr")).toEqual([]);
  expect(getReversedRuns("1 אחת שתיים", "rtl")).toEqual([]);
});

it("groups an English name inside Arabic", () => {
  expect(getReversedRuns("وصفها Robert Hooke عام 1665", "rtl")).toEqual(["Robert Hooke"]);
});

it("groups a Hebrew phrase inside English", () => {
  expect(getReversedRuns("It is תא חי here", "ltr")).toEqual(["תא חי"]);
});

it("keeps a number with the word before it", () => {
  expect(getReversedRuns("עם Windows 11 חדש", "rtl")).toEqual(["Windows 11"]);
});

it("does not group a single word", () => {
  expect(getReversedRuns("עם DNA חדש", "rtl")).toEqual([]);
});
