import { createFiller, describePages, stackLines } from "../testing/analyzeRuns";

const LEFT_TEXTS = Array(7).fill("the sand moves down the river");
const RIGHT_TEXTS = Array(7).fill("and the silt stays on the bed");
const LEFT_COLUMN = stackLines(LEFT_TEXTS);
const RIGHT_COLUMN = stackLines(RIGHT_TEXTS, { x: 230 });

it.each([
  ["in order", [...LEFT_COLUMN, ...RIGHT_COLUMN]],
  ["right column first", [...RIGHT_COLUMN, ...LEFT_COLUMN]],
  ["row by row", LEFT_COLUMN.flatMap((line, index) => [line, RIGHT_COLUMN[index]])],
])("reads two columns that are drawn %s", async (_, page) => {
  expect(await describePages(page)).toEqual([
    `paragraph: ${[...LEFT_TEXTS, ...RIGHT_TEXTS].join(" ")}`,
  ]);
});

it("reads a title first when it is drawn last", async () => {
  const blocks = await describePages([
    { text: "It floods in May.", x: 72, y: 140 },
    ...createFiller(0),
    { text: "Floods", x: 72, y: 100, size: 18 },
  ]);
  expect(blocks).toEqual(["heading1: Floods", "paragraph: It floods in May."]);
});
