import fc from "fast-check";

import { abbreviateQuestion } from "./cloze";
import { generateQuestion } from "./generateQuestion";

const SENTENCE = "The fluid model was proposed by Singer and Nicolson in 1972.";
const inSentence = (sentenceText) => ({ sentenceText, languageCode: "en" });

describe("a key point", () => {
  it.each([
    ["The membrane decides what enters.", "The ____ decides what enters.", "membrane"],
    [
      "Nevertheless, cells divide throughout life.",
      "Nevertheless, cells ____ throughout life.",
      "divide",
    ],
    ["Surprisingly, plants breathe.", "Surprisingly, plants ____.", "breathe"],
    ["Plants absorb light.", "____ absorb light.", "Plants"],
    ["Darwin’s idea won.", "____’s idea won.", "Darwin"],
    ["Praise lifts self-esteem.", "Praise lifts ____.", "self-esteem"],
    ["Enzymes bind, and enzymes let go.", "____ bind, and ____ let go.", "Enzymes"],
    ["Membranes differ, as each membrane ages.", "____ differ, as each ____ ages.", "Membranes"],
    ["Colonies grew, and one colony fell.", "____ grew, and one ____ fell.", "Colonies"],
  ])("blanks the longest content word of %j", (text, question, answer) => {
    expect(generateQuestion("keypoint", text)).toEqual({ question, answer });
  });

  it.each([
    "https://example.org/Sedimentation",
    "www.sedimentation.org",
    "hydrographer@example.org",
  ])("takes no word from the address %s", (address) => {
    expect(generateQuestion("keypoint", `Maps of deltas: ${address}.`).answer).toBe("deltas");
  });

  it("takes the word from the highlight and shows its whole sentence", () => {
    const { question } = generateQuestion(
      "keypoint",
      "The fluid model was proposed by",
      inSentence(SENTENCE),
    );
    expect(question).toBe("The fluid model was ____ by Singer and Nicolson in 1972.");
  });

  it("gives only the initial of a highlight that is a single word", () => {
    expect(generateQuestion("keypoint", "Osmosis")).toEqual({
      question: "O____",
      answer: "Osmosis",
    });
  });
});

describe("a highlight of a few words", () => {
  it.each(["definition", "date", "keypoint"])("becomes the blank when tagged %s", (tag) => {
    expect(generateQuestion(tag, "Singer and Nicolson", inSentence(SENTENCE))).toEqual({
      question: "The fluid model was proposed by ____ in 1972.",
      answer: "Singer and Nicolson",
    });
  });

  it("leaves its punctuation in the question", () => {
    const { question } = generateQuestion(
      "keypoint",
      "“free will”.",
      inSentence("We call it “free will”."),
    );
    expect(question).toBe("We call it “____”.");
  });

  it("is not blanked inside a longer word", () => {
    const { question } = generateQuestion("keypoint", "ion", inSentence("An ion is in motion."));
    expect(question).toBe("An ____ is in motion.");
  });

  it("blanks only its date when tagged as one", () => {
    expect(generateQuestion("date", "in 1972.", inSentence(SENTENCE)).answer).toBe("1972");
  });
});

describe("a date", () => {
  /** Brackets mark the expected answer. */
  it.each([
    "On [July 4, 1776], the Congress adopted the text.",
    "The battle raged on [July 1–3, 1863], near a small town.",
    "The landings began on [6 June 1944].",
    "A crowd gathered on the [14th of July, 1789].",
    "The treaty was signed on [Sept. 3, 1783].",
    "The probe landed on [2021-02-18].",
    "The strike lasted from [April to July 1894].",
    "The crisis of [2008–09] spread.",
    "She governed from [1848 to 1856].",
    "Augustus ruled from [27 BCE to 14 CE].",
    "By [10,000 BCE], the ice had retreated.",
    "Vesuvius erupted in [AD 79].",
    "In [622] the group left with 200 followers.",
    "The plague of [541] killed millions.",
    "Justinian (r. [527–565]) rebuilt the church.",
    "Some 1500 soldiers died at the fort in [1757].",
    "Resolution 1441 cost $2000 and passed in [2002].",
    "In [1848] revolutions swept Europe.",
    "Darwin (1809–1882) published his theory in [1859].",
    "In the [1960s and early 1970s], protests spread.",
    "Canals declined in the [mid-1800s].",
    "Millions left in the [late nineteenth and early twentieth centuries].",
    "By the [fifth century BCE], Athens was a democracy.",
    "Farming began about [12,000 years ago].",
    "Bombs fell on [August 6 and 9, 1945].",
    "The oldest tools date from [3.3 MYA].",
    "Debts from the War of 1812 led to a new bank in [1816].",
    "Die Bastille fiel im Jahr [1789].",
    "辛亥革命于[1911年10月10日]爆发。",
  ])("is found in %j", (markedText) => {
    expect(generateQuestion("date", markedText.replace(/[[\]]/g, ""))).toEqual({
      question: markedText.replace(/\[.*\]/, "____"),
      answer: /\[(.*)\]/.exec(markedText)[1],
    });
  });

  it("does not leave its year elsewhere in the question", () => {
    expect(generateQuestion("date", "The War of 1812 began on June 18, 1812.").question).toBe(
      "The War of ____ began on ____.",
    );
  });

  it("falls back to the cloze when the numbers are quantities", () => {
    expect(generateQuestion("date", "Riots broke out in 257 districts.").answer).toBe("districts");
  });
});

describe("text in another language", () => {
  it.each([
    ["Osmose: Bewegung von Wasser durch eine Membran", null, "Bewegung"],
    ["Osmose is de verplaatsing van water.", "en", "verplaatsing"],
    ["Osmose: Wasserbewegung", "de", "Wasserbewegung"],
    ["Осмос — это движение воды.", null, "движение"],
    ["細胞膜はリボソームを含まない。", "ja", "リボソーム"],
  ])("gets a cloze for the definition %j", (text, languageCode, answer) => {
    expect(generateQuestion("definition", text, { sentenceText: null, languageCode })).toEqual({
      question: text.replace(answer, "____"),
      answer,
    });
  });
});

it("never gives away the answer, whatever the words", () => {
  const words = `Osmosis osmosis is are the a of called known as which , . : ( ) “ ” — 1972 May 4
    cells cell refers to term water C++ $5 в году 水`.split(/\s+/);
  const textArbitrary = fc
    .array(fc.constantFrom(...words), { minLength: 1, maxLength: 14 })
    .map((parts) => parts.join(" "))
    .filter((text) => /\w{2}/.test(text));
  const toWords = (text) => ` ${(text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).join(" ")} `;
  fc.assert(
    fc.property(fc.constantFrom("definition", "date", "keypoint"), textArbitrary, (tag, text) => {
      const { question, answer } = generateQuestion(tag, text);
      expect(answer).not.toBe("");
      expect(toWords(question)).not.toContain(toWords(answer));
    }),
    { seed: 20270301, numRuns: 2_000 },
  );
});

it.each([
  ["What is osmosis?", "What is osmosis?"],
  ["The model we use today was proposed by Singer in ____.", "…proposed by Singer in ____."],
  ["____ decides what enters the cell and what leaves it.", "____ decides what enters the…"],
])("abbreviates %j around its blank", (question, expected) => {
  expect(abbreviateQuestion(question, 30)).toBe(expected);
});
