import { MATERIAL_RULES, splitList, validateMaterial } from "./material";

describe("splitList", () => {
  it.each([
    ["Rat\n\n Ox \r\n", ["Rat", "Ox"]],
    ["Rat, Ox; Tiger\n", ["Rat", "Ox", "Tiger"]],
    ["Paris, France\nRome, Italy", ["Paris, France", "Rome, Italy"]],
    ["1. Rat\n2) Ox\n• Tiger\n- Rabbit", ["Rat", "Ox", "Tiger", "Rabbit"]],
    ["3.14\n-5", ["3.14", "-5"]],
    ["Rat\n---\nOx", ["Rat", "Ox"]],
  ])("splits %j", (text, expected) => {
    expect(splitList(text)).toEqual(expected);
  });
});

describe("validateMaterial", () => {
  it.each([
    [" \n…", { code: "empty" }],
    ["Rat", { code: "tooFew", count: 1 }],
    ["Rat, Ox", null],
    ["Rat\n".repeat(10), null],
    ["Rat\n".repeat(11), { code: "tooMany", count: 11 }],
    [`Rat\n${"x".repeat(41)}`, { code: "itemTooLong", itemIndex: 1 }],
  ])("validates the pegword list %j", (text, expected) => {
    expect(validateMaterial(text, MATERIAL_RULES.pegwords)).toEqual(expected);
  });

  it.each([
    [0, { code: "empty" }],
    [1, { code: "tooFew", count: 1 }],
    [4, null],
    [80, null],
    [81, { code: "tooMany", count: 81 }],
    [1_000_000, { code: "tooLong" }],
  ])("validates a passage of %i words", (wordCount, expected) => {
    expect(validateMaterial("word ".repeat(wordCount), MATERIAL_RULES.fading)).toEqual(expected);
  });
});
