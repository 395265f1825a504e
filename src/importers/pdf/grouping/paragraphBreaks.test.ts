import { describePages, stackLines } from "../testing/analyzeRuns";

const FULL_SENTENCE = "The river carried its sand down to the weir all year.";
const WRAPPED_LINE = "Nobody in the village could remember a time when the";
const LAST_LINE = "water had been clear.";
const EXPECTED_PARAGRAPH = `paragraph: ${WRAPPED_LINE} ${LAST_LINE}`;

it.each([
  ["an indented line", 87],
  ["a flush line", 72],
])("starts a paragraph at an indent after %s that is full", async (_, x) => {
  const blocks = await describePages([
    { text: FULL_SENTENCE, x, y: 200, width: 352 - x },
    { text: WRAPPED_LINE, x: 87, y: 212, width: 265 },
    { text: LAST_LINE, x: 72, y: 224 },
  ]);
  expect(blocks).toEqual([`paragraph: ${FULL_SENTENCE}`, EXPECTED_PARAGRAPH]);
});

it("starts a paragraph at 2 points of extra spacing after a full line", async () => {
  const blocks = await describePages([
    ...stackLines(["Every spring the snow melted on the hills, and then", FULL_SENTENCE]),
    ...stackLines([WRAPPED_LINE, LAST_LINE], { y: 226 }),
  ]);
  expect(blocks).toEqual([expect.stringMatching(/all year\.$/), EXPECTED_PARAGRAPH]);
});

it("keeps right-aligned lines together after the end of a sentence", async () => {
  const blocks = await describePages([
    { text: FULL_SENTENCE, x: 80, y: 200, width: 272 },
    { text: WRAPPED_LINE, x: 87, y: 212, width: 265 },
    { text: "water had been clear enough to show the stones below it.", x: 72, y: 224, width: 280 },
  ]);
  expect(blocks).toHaveLength(1);
});

it("continues a sentence whose long next word wrapped to the next page", async () => {
  const blocks = await describePages(
    stackLines([
      "Every spring the snow melted on the hills, and the water rose to a",
      "height that the village had last seen in the flood of the",
    ]),
    stackLines(["Nineteen-Twenties, when the mill and both of the bridges were swept", "away."]),
  );
  expect(blocks).toEqual([expect.stringContaining("flood of the Nineteen-Twenties")]);
});
