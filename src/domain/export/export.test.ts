import fc from "fast-check";
import { DomUtils, parseDocument } from "htmlparser2";
import { marked } from "marked";

import { buildCard, buildHighlight } from "../study/testing/builders";
import { formatAnkiDeck } from "./formatAnkiDeck";
import { formatMarkdownNotes } from "./formatMarkdownNotes";

const LABELS = {
  definition: "Definition",
  unclear: "Unclear",
  question: "Question",
  answer: "Answer",
  recall: "Recall",
};

const SYNTAX = [..."\t\"'=+-@#*_`~|\\&<>[](){}!.: a1é", "<b>", "&amp;", "[sound:a.mp3]", "---"];
const textArbitrary = fc
  .string({ unit: fc.constantFrom(...SYNTAX), minLength: 1, maxLength: 12 })
  .filter((text) => text.trim() !== "");
const OPTIONS = { seed: 20270301, numRuns: 300 };

function buildNotes({ text = buildHighlight().text, card = {}, ...changes } = {}) {
  const entries = [{ highlight: buildHighlight({ text }), card: buildCard(card) }];
  return { title: "Biology", entries, recallSentences: [], index: null, ...changes };
}

const getCardLines = (deck) => deck.split("\n").slice(4, -1);

describe("formatAnkiDeck", () => {
  it("writes the header and one line a card, without highlights that have none", () => {
    const { entries } = buildNotes();
    const unclear = { highlight: buildHighlight({ tag: "unclear" }), card: null };
    expect(formatAnkiDeck(buildNotes({ entries: [...entries, unclear] }))).toBe(
      "#separator:tab\n#html:true\n#deck:Biology\n#tags column:3\n" +
        "What is osmosis?\tThe movement of water across a membrane.\tdefinition\n",
    );
  });

  it("keeps any text in its own field, where it reads back unchanged as HTML", () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (question, answer) => {
        const [line] = getCardLines(formatAnkiDeck(buildNotes({ card: { question, answer } })));
        const fields = line.split("\t").map((field) => DomUtils.textContent(parseDocument(field)));
        expect(fields).toEqual([question, answer, "definition"]);
      }),
      OPTIONS,
    );
  });

  it.each([
    ["=SUM(A1)", "&#61;SUM(A1)"],
    ["#1 rule", "&#35;1 rule"],
    ['"quoted"', "&#34;quoted&#34;"],
    ["[sound:a.mp3]", "&#91;sound:a.mp3]"],
    ["\\(x\\)", "<span>\\</span>(x\\)"],
    ["two\r\nlines", "two<br>lines"],
  ])("writes %j as %j", (question, expected) => {
    const [line] = getCardLines(formatAnkiDeck(buildNotes({ card: { question } })));
    expect(line.split("\t")[0]).toBe(expected);
  });

  it("keeps the title on one line and in one deck", () => {
    expect(formatAnkiDeck(buildNotes({ title: "C++::\nbasics" }))).toContain("#deck:C++: basics\n");
  });
});

describe("formatMarkdownNotes", () => {
  it("groups highlights by chapter and ends with the recall sentences", () => {
    const chapters = [
      { title: "Cells", startWordIndex: 0 },
      { title: "Genes", startWordIndex: 100 },
    ];
    const unclear = { highlight: buildHighlight({ tag: "unclear", text: "Gates." }), card: null };
    const notes = buildNotes({
      entries: [...buildNotes().entries, unclear],
      index: { chapters },
      recallSentences: [{ writtenAt: new Date(2027, 2, 1).getTime(), text: "Water moves." }],
    });
    expect(formatMarkdownNotes(notes, LABELS).split("\n\n")).toEqual([
      "# Biology",
      "## Cells",
      "**Definition**",
      "> Osmosis is the movement of water across a membrane.",
      "- Question: What is osmosis?\n- Answer: The movement of water across a membrane.",
      "**Unclear**",
      "> Gates.",
      "## Recall",
      "- 2027-03-01: Water moves.\n",
    ]);
  });

  it("renders any highlight as one paragraph of plain text", () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const html = marked.parse(formatMarkdownNotes(buildNotes({ text }), LABELS), {
          gfm: false,
        });
        const [quotation] = DomUtils.getElementsByTagName("blockquote", parseDocument(html));
        const elements = DomUtils.findAll(() => true, quotation.children);
        expect(elements.map(({ name }) => name)).toEqual(["p"]);
        expect(DomUtils.textContent(elements)).toBe(text.replace(/\s+/g, " ").trim());
      }),
      OPTIONS,
    );
  });
});
