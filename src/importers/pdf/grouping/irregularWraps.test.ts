import { describePages, stackLines } from "../testing/analyzeRuns";

const BODY = stackLines(
  [
    "A river carries sand from the hills and then drops it where the",
    "current slows, and over many years that sand builds a bank that",
    "grass can hold.",
  ],
  { y: 100 },
);
const describePage = async (runs) => (await describePages([...BODY, ...runs])).slice(1);

describe("right-aligned prose", () => {
  const alignRight = (texts) =>
    stackLines(texts).map((line) => ({ ...line, x: 500 - line.text.length * 5 }));
  const OPENING = [
    "The survey began at the weir and followed the towpath down to the",
    "marsh, where the channel divides and the gauges stand in the Old",
  ];

  it("goes on between two capitalised words", async () => {
    const texts = [
      OPENING[0],
      "marsh, where the channel divides and gauges stand in the Old",
      "Cut.",
    ];
    expect(await describePage(alignRight(texts))).toEqual([`paragraph: ${texts.join(" ")}`]);
  });

  it("ends after a short line", async () => {
    const texts = [...OPENING, "cut.", "Floods move the gauges every spring."];
    expect(await describePage(alignRight(texts))).toHaveLength(2);
  });
});

describe("a line that stops a word early", () => {
  it("goes on in prose", async () => {
    const texts = [
      "The survey began at the weir. It followed the towpath down to the",
      "marsh, where the channel divides, and ended at the Old",
      "Cut in June.",
    ];
    expect(await describePage(stackLines(texts))).toEqual([`paragraph: ${texts.join(" ")}`]);
  });

  it("ends an entry in a list of titles", async () => {
    const texts = [
      "Gauges of the Plain and of the Hills, second edition, now online",
      "Tables of the Depth of Sand and Silt, held in the archive",
      "Map of the Weir",
    ];
    expect((await describePage(stackLines(texts))).at(-1)).toBe("paragraph: Map of the Weir");
  });
});

describe("a line that is pushed down", () => {
  const START = "The survey began at the weir and followed the towpath down to";

  it.each([
    ["after a short word", `${START} the`, "Old Cut.", 72, "paragraph"],
    ["after the first word of a sentence", `${START} Leiden. The`, "Cut is dry.", 72, "paragraph"],
    ["after a comma in a list item", `1. ${START} Leiden,`, "then home.", 87, "listItem1"],
    ["before a quotation", `${START} something called`, "“the cut”.", 72, "paragraph"],
    ["in a list item", `1. ${START} Leiden along`, "Old Cut.", 87, "listItem1"],
  ])("goes on %s", async (_, first, second, x, kind) => {
    const runs = [...stackLines([first]), { text: second, x, y: 215.5 }];
    expect(await describePage(runs)).toEqual([`${kind}: ${first} ${second}`]);
  });

  it("starts an entry after one that can be complete", async () => {
    const runs = stackLines([`${START} marshes`, "Second survey"], { pitch: 15.5 });
    expect(await describePage(runs)).toHaveLength(2);
  });
});
