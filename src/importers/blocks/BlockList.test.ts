import { BlockList } from "./BlockList";

jest.mock("@/domain/document/limits", () => ({ MAX_WORD_COUNT: 4 }));

it("refuses the block that exceeds MAX_WORD_COUNT", () => {
  const blockList = new BlockList();
  blockList.add({ kind: "paragraph" }, "Sand settles very slowly.");
  expect(() => blockList.add({ kind: "paragraph" }, "Clay")).toThrow(
    expect.objectContaining({ reason: "wordCount" }),
  );
});

it("makes a paragraph of a heading that is too long to be one", () => {
  const blockList = new BlockList();
  blockList.add({ kind: "heading", level: 1 }, "x".repeat(300));
  expect(blockList.blocks).toEqual([{ kind: "paragraph", text: "x".repeat(300) }]);
});
