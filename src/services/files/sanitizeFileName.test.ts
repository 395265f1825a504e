import { sanitizeFileName } from "./sanitizeFileName";

it.each([
  ["Stillpage backup 2027-03-01.stillpage", "Stillpage backup 2027-03-01.stillpage"],
  ["Клетка.md", "Клетка.md"],
  ['Cells: 100% "why?" #1\n.csv', "Cells_ 100_ _why__ _1_.csv"],
  ["../notes.pdf", "_._notes.pdf"],
  ["..", "_."],
  ["", "_"],
])("turns %j into %j", (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

it("shortens a long name to whole characters within 255 bytes and keeps its extension", () => {
  const fileName = sanitizeFileName(`${"𝛑".repeat(300)}.stillpage`);

  expect(fileName).toMatch(/^𝛑+\.stillpage$/u);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
