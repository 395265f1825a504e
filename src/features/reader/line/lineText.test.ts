import { createProse, createTestDocument } from "@/domain/document/testing/createTestDocument";

import { createPartFinder, getPrecedingText } from "./lineText";

describe("createPartFinder", () => {
  it("returns one object for all the words of a sentence that fits", async () => {
    const { pages } = await createTestDocument([createProse(30)]);
    const findPart = createPartFinder({ rowWidthEm: 40, rowCount: 4 });

    expect(findPart(pages[0]!, 10)).toEqual({ start: 10, end: 20 });
    expect(findPart(pages[0]!, 19)).toBe(findPart(pages[0]!, 10));
  });

  it("returns the part of a long sentence that holds the word", async () => {
    const { pages } = await createTestDocument([createProse(30)]);
    const findPart = createPartFinder({ rowWidthEm: 3, rowCount: 4 });

    expect(findPart(pages[0]!, 15)).toEqual({ start: 14, end: 18 });
  });
});

describe("getPrecedingText", () => {
  it.each([
    ["nothing at the start of the text", 0, ""],
    ["the previous sentence", 2, "One two."],
    ["the start of the same sentence for a later part", 4, "Three four"],
    ["the prose before a note", 7, "Three four five."],
  ])("returns %s", async (_, wordIndex, expectedText) => {
    const note = { kind: "note", text: "A note." } as const;
    const { text, pages } = await createTestDocument(["One two. Three four five.", note, "Six."]);

    expect(getPrecedingText(text, pages[0]!, wordIndex)).toBe(expectedText);
  });

  it("returns the last sentence of the previous page", async () => {
    const { text, pages } = await createTestDocument([createProse(300), createProse(300, 300)]);

    expect(getPrecedingText(text, pages[1]!, 300)).toBe(createProse(10, 290));
  });
});
