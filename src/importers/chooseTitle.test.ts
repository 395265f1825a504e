import { chooseTitle } from "./chooseTitle";

it.each(["River Notes", "1984", "草枕", "Unknown Waters", "The Document Trail", "Node.js"])(
  "keeps the title %j",
  (title) => {
    expect(chooseTitle(title, "file.pdf")).toBe(title);
  },
);

it.each([
  null,
  " ",
  "Untitled",
  "Untitled document",
  "Unknown",
  "Document1",
  "PowerPoint Presentation",
  "Microsoft Word - draft3",
  "thesis-final.docx",
  "C:\\Users\\ann\\thesis",
  "ch04_final_v2",
  "9780000000002",
  "3f2a9c1e-77b0-4c2d-9e1f-000000000000",
  "[Type the document title]",
  "???",
])("replaces the title %j with the file name", (title) => {
  expect(chooseTitle(title, "River_notes.pdf")).toBe("River notes");
});

it.each([
  ["book.fb2.zip", "book"],
  ["Lecture 3.1", "Lecture 3.1"],
  [".txt", ".txt"],
])("makes the file name %j the title %j", (fileName, title) => {
  expect(chooseTitle(null, fileName)).toBe(title);
});
