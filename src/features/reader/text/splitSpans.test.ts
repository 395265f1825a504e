import { joinWords, type SourceBlock } from "@/domain/document";
import { createTestDocument } from "@/domain/document/testing/createTestDocument";

import { splitSpans } from "./splitSpans";

async function getSpans(block: SourceBlock, delimiter: "\n" | "\t") {
  const { pages } = await createTestDocument([block]);
  return splitSpans(pages[0]!.blocks[0]!, delimiter);
}

const getCells = (text: string) => getSpans({ kind: "tableRow", text }, "\t");

it("keeps the indentation, blank lines and word indexes of code", async () => {
  const lines = await getSpans({ kind: "preformatted", text: "if a:\n\n  b c" }, "\n");

  expect(lines.map((line) => [line.indent, joinWords(line.words), line.startWordIndex])).toEqual([
    ["", "if a:", 0],
    ["", "", 2],
    ["  ", "b c", 2],
  ]);
});

it("keeps each cell in its column when others are empty", async () => {
  const cells = await getCells("\ta b\t\tc");

  expect(cells.map((cell) => joinWords(cell.words))).toEqual(["", "a b", "", "c"]);
});
