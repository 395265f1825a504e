import { describePages } from "../testing/analyzeRuns";

/** Sets each piece directly after the one before it, plus its `gap`. */
async function readLine(...pieces) {
  let right = 72;
  const runs = pieces.map((piece) => {
    const {
      text,
      gap = 0,
      size = 10,
      ...style
    } = typeof piece === "string" ? { text: piece } : piece;
    const x = right + gap;
    right = x + (style.width ?? (text.length * size) / 2);
    return { text, x, y: 100, size, ...style };
  });
  return (await describePages(runs)).join("\n").replace("paragraph: ", "");
}

const raise = (text, style) => ({ text, y: 96, size: 7, ...style });
const lower = (text) => ({ text, y: 101.5, size: 7 });
const createSymbol = (text, style) => ({ text, font: "MathSymbols", ...style });

it.each([
  ["a negated relation", ["if x ", createSymbol("6", { width: 0 }), "= y"], "if x ≠ y"],
  ["a negated symbol of the same font", ["if x ", createSymbol("6∈ "), "A"], "if x ∉ A"],
  [
    "a mapping arrow",
    ["so x ", createSymbol("7", { width: 0 }), createSymbol("→"), " y"],
    "so x ↦ y",
  ],
  ["a symbol at a control code", ["for k ", createSymbol("\x1c"), " n"], "for k ≪ n"],
  ["a large operator", ["take ", { text: "X", font: "MathExtension" }, " x"], "take ∑ x"],
  ["a symbol of two overlapping glyphs", ["if x /", { text: "∈ A", gap: -4 }], "if x ∉ A"],
  [
    "an operator of a journal's font",
    ["at T ", { text: "¼", font: "JournalSymbols" }, " 6"],
    "at T = 6",
  ],
  [
    "a micro sign of a journal's font",
    ["1.2 ", { text: "m", font: "JournalGreek" }, "m"],
    "1.2 μm",
  ],
  [
    "a degree sign of a journal's font",
    ["at 650 ", { text: "1", font: "JournalEntities" }, "C"],
    "at 650 °C",
  ],
  [
    "the unmapped sign of an exponent as a minus",
    ["rate of 10", raise("\x02", { font: "JournalSymbols" }), raise("8")],
    "rate of 10⁻⁸",
  ],
  [
    "no minus for an unmapped operator on the baseline",
    ["area 5 ", { text: "\x02", font: "JournalSymbols" }, " 5"],
    "area 5 5",
  ],
  ["no symbol at the same code in a text font", ["page 6 = X"], "page 6 = X"],
  ["no pieces of a tall bracket", ["the matrix ⎛ a"], "the matrix a"],
])("reads %s", async (_, pieces, expected) => {
  expect(await readLine(...pieces)).toBe(expected);
});

it.each([
  ["a negative exponent", ["rate of 10", raise("−"), raise("5")], "rate of 10⁻⁵"],
  ["a spaced exponent", ["rate of 10 ", raise("− "), raise("5")], "rate of 10⁻⁵"],
  ["the radix of a number", ["below 11000", lower("8"), " words"], "below 11000₈ words"],
  ["an index after a letter as a plain digit", ["pure H", lower("2"), "O"], "pure H2O"],
  ["the power of a unit", ["per cm", raise("−2")], "per cm⁻²"],
  ["the charge of an ion", ["free Ca", raise("2+")], "free Ca²⁺"],
  ["a raised ring as degrees", ["at 90", raise("◦")], "at 90°"],
  ["the exponent n", ["take x", raise("n+1")], "take xⁿ⁺¹"],
  ["another letter", ["take 2", raise("k")], "take 2^k"],
  ["a letter before a factor", ["take 2", raise("k"), "b"], "take 2^(k)b"],
  ["a longer exponent", ["take e", raise("−"), raise("x")], "take e^(−x)"],
  ["an ordinal suffix as plain letters", ["the 2", raise("nd"), " weir"], "the 2nd weir"],
  [
    "an index under an equal exponent",
    ["take x", raise("2"), raise("2", { y: 102, gap: -3.5 })],
    "take x²2",
  ],
])("writes %s", async (_, pieces, expected) => {
  expect(await readLine(...pieces)).toBe(expected);
});

it.each([
  ["before a full stop", ["a subset of Y", { text: ". Then", gap: 2.2 }], "a subset of Y. Then"],
  ["before an argument", ["take f ", { text: "(x)", gap: -0.5 }], "take f(x)"],
  ["before an exponent", ["take T", raise("2", { gap: 1.6 })], "take T²"],
])("closes the gap after a slanted letter %s", async (_, pieces, expected) => {
  expect(await readLine(...pieces)).toBe(expected);
});

it("keeps the word space before the mass number of an isotope", async () => {
  expect(await readLine("the decay of", raise("14", { gap: 2.4 }), "C")).toBe("the decay of ¹⁴C");
});
