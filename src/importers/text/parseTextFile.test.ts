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
