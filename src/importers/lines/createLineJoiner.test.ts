import { createLineJoiner } from "./createLineJoiner";

const HYPHENATED_TEXT = ["the river car-", "ries what it carries"];

function joinLines(before, after, otherLines = HYPHENATED_TEXT) {
  const joiner = createLineJoiner();
  joiner.addLines(otherLines.map((text) => ({ text })));
  joiner.addLines([{ text: before }, { text: after }]);
  const { trimCount, separator } = joiner.getJoint(before, after);
  return before.slice(0, before.length - trimCount) + separator + after;
}

it.each([
  ["two words", "the old", "bridge", "the old bridge"],
  ["a split word", "the sedi-", "ment sinks", "the sediment sinks"],
  ["a split Cyrillic word", "тече-", "ние реки", "течение реки"],
  ["a split word in capitals", "SEDI-", "MENT", "SEDIMENT"],
  ["a soft hyphen", "sedi\u00ad", "ment", "sediment"],
  ["a blackletter hyphen that OCR misread", "er=", "halten", "erhalten"],
  ["an equation", "so that x =", "y holds", "so that x = y holds"],
  ["a double name", "the Navier-", "Stokes model", "the Navier-Stokes model"],
  ["a number", "a 12-", "metre span", "a 12-metre span"],
  ["a single letter", "an n-", "sided pier", "an n-sided pier"],
  ["a usual prefix", "a self-", "cleaning weir", "a self-cleaning weir"],
  ["a usual suffix", "a gravel-", "based filter", "a gravel-based filter"],
  ["a suspended hyphen", "the up-", "and downstream", "the up- and downstream"],
  ["a closed dash at the end", "the bank—", "all of it", "the bank—all of it"],
  ["a closed dash at the start", "the bank", "—all of it", "the bank—all of it"],
  ["a pair with a slash", "sand and/", "or clay", "sand and/or clay"],
  ["a path", "under /usr/local/", "is free", "under /usr/local/ is free"],
  ["an open dash", "the bank –", "all of it", "the bank – all of it"],
  [
    "an address",
    "see https://example.org/",
    "maps/east.html",
    "see https://example.org/maps/east.html",
  ],
  [
    "an address that ends",
    "see https://example.org/",
    "for maps",
    "see https://example.org/ for maps",
  ],
  [
    "an address after a dot",
    "see http://example.",
    "org for maps",
    "see http://example.org for maps",
  ],
  [
    "an address before a dot",
    "see http://example",
    ".org for maps",
    "see http://example.org for maps",
  ],
  ["an address with a hyphen", "http://example.org/east-", "bank", "http://example.org/east-bank"],
  [
    "an address before a value",
    "see https://example.org/?q=",
    "Sand",
    "see https://example.org/?q=Sand",
  ],
  [
    "an address that is hyphenated after a slash",
    "https://example.org/-",
    "maps",
    "https://example.org/maps",
  ],
  ["a list of paths", "in /usr/bin/sand,", "/usr/bin/silt", "in /usr/bin/sand, /usr/bin/silt"],
  ["an acronym", "the GPS-", "guided boat", "the GPS-guided boat"],
  ["a word and a participle", "the network-", "mounted gauge", "the network-mounted gauge"],
  ["a participle and a word", "the mixed-", "case name", "the mixed-case name"],
  ["two common words", "a variable-", "length pier", "a variable-length pier"],
  ["a common word that is made of two", "the frame-", "work", "the framework"],
  ["a prefix that is a word", "the under-", "watered field", "the underwatered field"],
  ["Japanese", "川は山", "から", "川は山から"],
])("joins %s", (_, before, after, expected) => {
  expect(joinLines(before, after)).toBe(expected);
});

it("keeps the hyphen of a compound that the text spells with one elsewhere", () => {
  expect(joinLines("the flood-", "plain", ["a flood-plain"])).toBe("the flood-plain");
});

it("drops the hyphen of a word that the text spells whole elsewhere", () => {
  expect(joinLines("the flood-", "plain", ["a floodplain, flood or plain"])).toBe("the floodplain");
});

it("drops the hyphen between two words by chance when the text is hyphenated", () => {
  expect(joinLines("to under-", "stand", [...HYPHENATED_TEXT, "stand under it"])).toBe(
    "to understand",
  );
});

it("keeps every hyphen in a long text that never splits a word", () => {
  expect(joinLines("a red-", "hot poker", Array(200).fill("the river runs"))).toBe(
    "a red-hot poker",
  );
});

it("drops the hyphen of a word whose plural the text spells whole", () => {
  const otherLines = [...HYPHENATED_TEXT, "floodplains, each a plain in flood, are flood-prone"];
  expect(joinLines("the flood-", "plain", otherLines)).toBe("the floodplain");
});

it("drops the hyphen of a common word in a long text that splits no other", () => {
  expect(joinLines("it is nec-", "essary", Array(200).fill("the river runs"))).toBe(
    "it is necessary",
  );
});

it("drops the hyphen between two German words", () => {
  const otherLines = [...HYPHENATED_TEXT, "nicht überein, sie stimmen nicht überein-ander"];
  expect(joinLines("die überein-", "stimmen", otherLines)).toBe("die übereinstimmen");
});

describe("after the slash of a web address", () => {
  const getSeparator = (after) =>
    createLineJoiner().getJoint("see https://example.org/", after).separator;

  it.each(["map=east) for", "TideTables and", "maps#east and", "2017/ and", "tidetables. Then"])(
    "joins the segment in %s",
    (after) => expect(getSeparator(after)).toBe(""),
  );

  it.each(["today.", "und weiter", "The map", "(see below)"])(
    "keeps the space before %s",
    (after) => expect(getSeparator(after)).toBe(" "),
  );
});
