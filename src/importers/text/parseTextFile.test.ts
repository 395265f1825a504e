import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";

import { buildEncodedSamples } from "../testing/buildEncodedSamples";
import { toBytes } from "../testing/bytes";
import { describeBlocks, importFixture } from "../testing/importFixture";

describe("encodings", () => {
  it("decodes Unicode and legacy encodings", async () => {
    for (const { fileName, bytes, expectedText } of await buildEncodedSamples()) {
      const { blocks } = await importFixture(bytes, fileName);
      expect({ fileName, text: blocks[0]?.text }).toEqual({ fileName, text: expectedText });
    }
  });

  it("reads English with a single curly apostrophe as UTF-8", async () => {
    const text = "It’s the end of the river and the start of the delta.";
    expect((await importFixture(text, "notes.txt")).blocks[0]?.text).toBe(text);
  });

  it("finds the encoding when the first accent comes late", async () => {
    const bytes = toBytes("The river is slow.\n".repeat(2000), "The caf", [0xe9], " is shut.");
    const { blocks } = await importFixture(bytes, "notes.txt");
    expect(blocks.at(-1)?.text).toBe("The café is shut.");
  });

  it.each([
    ["CP850", toBytes("Der Flu", [0xe1], " tr", [0x84], "gt den Sand ", [0x81], "ber die Felder.")],
    ["Mac OS Roman", toBytes("La rivi", [0x8f], "re d", [0x8e], "pose son sable dans la baie.")],
    [
      "English in Mac OS Roman",
      createSinglebyteEncoder("macintosh")("It’s the river’s sand, and we don’t move it."),
    ],
    [
      "CP866",
      createSinglebyteEncoder("ibm866")(
        "Река несёт песок с холмов, и через много лет вырастает отмель. Теперь там растёт трава.",
      ),
    ],
    ["UTF-32", toBytes([0, 0, 0xfe, 0xff], ...[..."Sand"].map((letter) => `\0\0\0${letter}`))],
  ])("names the encoding as the cause when it refuses %s", async (_, bytes) => {
    await expect(importFixture(bytes, "notes.txt")).rejects.toMatchObject({ reason: "encoding" });
  });

  it.each([
    "The unit is W/m²K, and a×b is the area of the bank at 20°C or 68°F.",
    "The sand of the rivers na hÉireann, i nÉirinn and an tÓr is the finest.",
  ])("reads the signs and capitals inside the words of %j", async (text) => {
    const bytes = createSinglebyteEncoder("windows-1252")(text);
    expect((await importFixture(bytes, "notes.txt")).blocks[0]?.text).toBe(text);
  });

  it("reads a long Windows text with one stray byte", async () => {
    const lines = Array(300).fill(toBytes("The caf", [0xe9], " is shut.\n\n"));
    const { blocks } = await importFixture(toBytes(...lines, "The end.", [0x9d]), "notes.txt");
    expect([blocks[0]?.text, blocks.at(-1)?.text]).toEqual(["The café is shut.", "The end."]);
  });

  it("ignores an encoding declaration that the text only quotes", async () => {
    const text = 'Write <meta charset="koi8-r"> for the café’s old page.';
    expect((await importFixture(text, "notes.txt")).blocks[0]?.text).toBe(text);
  });
});

describe("a saved web page", () => {
  const page = `<!DOCTYPE html><html><head><title>Deltas</title><style>p { color: red }</style></head>
    <body><nav>Home</nav><main><h1>Deltas</h1><script>track()</script><p>Sand &amp; clay.</p></main>`;

  it("yields its main content without markup", async () => {
    expect(describeBlocks(await importFixture(page, "page.txt"))).toEqual([
      "heading1: Deltas",
      "paragraph: Sand & clay.",
    ]);
  });

  it("takes the title of the page", async () => {
    expect((await importFixture(page, "page.html")).title).toBe("Deltas");
  });
});
