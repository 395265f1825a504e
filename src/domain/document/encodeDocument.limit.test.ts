import { WordLimitError } from "./limits";
import { createProse, createTestDocument } from "./testing/createTestDocument";

jest.mock("./limits", () => ({ ...jest.requireActual("./limits"), MAX_WORD_COUNT: 1_000 }));

it("accepts a document of exactly MAX_WORD_COUNT words", async () => {
  const { text } = await createTestDocument([createProse(1_000)]);

  expect(text.index.wordCount).toBe(1_000);
});

it("rejects a document with one word more", async () => {
  await expect(createTestDocument([createProse(1_001)])).rejects.toThrow(WordLimitError);
});
