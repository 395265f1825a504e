import { AbortError } from "@/domain/createYieldPoint";

import { importPastedText } from "./importPastedText";
import { describeBlocks } from "./testing/importFixture";

it("keeps the given title, even one that would be junk in a file", async () => {
  expect(await importPastedText(" notes_1 ", "Sand.")).toMatchObject({
    title: "notes_1",
    format: "paste",
  });
});

it.each([
  ["Deltas\n\nSand settles.", "Deltas"],
  [
    "A river carries sand from the hills and drops it, where it slows.",
    "A river carries sand from the hills and drops…",
  ],
])("names %j after its first words", async (text, title) => {
  expect((await importPastedText("", text)).title).toBe(title);
});

it("keeps pasted tags as text", async () => {
  const document = await importPastedText("Tags", "<p>Use &amp; here.</p>");
  expect(describeBlocks(document)).toEqual(["paragraph: <p>Use &amp; here.</p>"]);
});

it("reads pasted Markdown without its markup", async () => {
  const document = await importPastedText("Notes", "## Sand\n\n**Silt** is finer.");
  expect(describeBlocks(document)).toEqual(["heading2: Sand", "paragraph: Silt is finer."]);
});

it.each(["", " \n\t ", "\u200b"])("finds no text in %j", async (text) => {
  await expect(importPastedText("Notes", text)).rejects.toMatchObject({ reason: "empty" });
});

it("rejects with AbortError when it is cancelled", async () => {
  await expect(
    importPastedText("Notes", "Sand.", { signal: AbortSignal.abort() }),
  ).rejects.toBeInstanceOf(AbortError);
});
