import { utf16fromString } from "@exodus/bytes/utf16.js";

import { AbortError } from "@/domain/createYieldPoint";

import { decodeSlices } from "./decodeText";
import { createParseContext } from "./parseContext";
import { toBytes } from "./testing/bytes";

const LONG_TEXT = "Песок 砂 🌊 ".repeat(10_000);
const context = createParseContext({});

it.each([
  ["UTF-8", toBytes(LONG_TEXT)],
  ["UTF-16 with a byte order mark", utf16fromString(`\ufeff${LONG_TEXT}`, "uint8-be")],
])("keeps the characters of %s whole across parts and slices", async (_, bytes) => {
  const parts = [bytes.subarray(0, 3), bytes.subarray(3)];
  expect((await decodeSlices(parts, "utf-8", context)).join("")).toBe(LONG_TEXT);
});

it("stops inside a long text when it is cancelled", async () => {
  const yieldPoint = jest.fn().mockResolvedValueOnce(undefined).mockRejectedValue(new AbortError());
  await expect(
    decodeSlices([toBytes(LONG_TEXT)], "utf-8", { ...context, yieldPoint }),
  ).rejects.toBeInstanceOf(AbortError);
});

it("refuses an unknown encoding", async () => {
  await expect(decodeSlices([toBytes("Sand")], "ebcdic", context)).rejects.toMatchObject({
    reason: "encoding",
  });
});
