import { createTestDocument } from "@/domain/document/testing/createTestDocument";

import { getCellLabels, getTableLayout } from "./getTableLayout";
import { splitSpans } from "./splitSpans";

const PHASES = "Interphase\tProphase\tMetaphase\tAnaphase\tTelophase";

async function createRows(...texts: string[]) {
  const { pages } = await createTestDocument(texts.map((text) => ({ kind: "tableRow", text })));
  return pages[0]!.blocks;
}

async function getLayout(...texts: string[]) {
  const cells = (await createRows(...texts)).map((row) => splitSpans(row, "\t"));
  return getTableLayout(cells, { tableWidth: 340, emWidth: 15, cellPadding: 16 });
}

it("fills one line, and gives more width to the column with more text", async () => {
  const layout = await getLayout("Part\tJob", "Wall\tIt holds the cell in shape");

  const [first, second] = layout.columnPercentages;
  expect(layout.isWrapped).toBe(false);
  expect(first! + second!).toBeCloseTo(100);
  expect(second).toBeGreaterThan(2 * first!);
});

it("wraps columns whose longest words do not fit side by side", async () => {
  expect((await getLayout(PHASES)).isWrapped).toBe(true);
});

it("gives a wrapped column of numbers a quarter, a long word half and prose a whole line", async () => {
  const prose = "It is the part of the cell in which all of the genes are kept";

  const layout = await getLayout(`Mitochondrion\t47.0\t64.3\t77.8\t80.1\t${prose}`);

  expect(layout.columnPercentages).toEqual([50, 25, 25, 25, 25, 100]);
});

it.each([
  ["the header's cells for a full row", "Nucleus\t\t1", ["Part", "Main job", "Count"]],
  ["none for a row with a cell missing", "Nucleus\t1", []],
  ["none for a row with an extra cell", "Nucleus\tStores\tDNA\t1", []],
])("labels: %s", async (_, text, expected) => {
  const [header, row] = await createRows("Part\tMain job\tCount", text);

  expect(getCellLabels(row!, header!)).toEqual(expected);
});

it("does not label the header with itself", async () => {
  const [header] = await createRows(PHASES);

  expect(getCellLabels(header!, header!)).toEqual([]);
});
