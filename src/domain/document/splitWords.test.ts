import { splitCodeWords, splitWords } from "./splitWords";

const getWords = (text: string) => splitWords(text).map((token) => token.text);

it.each([
  ["an em dash", "word—word", ["word—", "word"]],
  ["a double hyphen", "word--word", ["word--", "word"]],
  ["an ellipsis", "wait…what", ["wait…", "what"]],
  ["a no-break space", "10\u00a0km", ["10", "km"]],
])("splits at %s", (_, text, expected) => {
  expect(getWords(text)).toEqual(expected);
});

it.each(["well-known", "1914–1918", "don’t", "3.14", "and/or", "한국어입니다", "👩‍🔬"])(
  "keeps %s as one word",
  (text) => {
    expect(getWords(text)).toEqual([text]);
  },
);

it.each([
  ["a spaced dash", "one – two", ["one –", "two"]],
  ["French punctuation", "« Bonjour ! » dit-il", ["« Bonjour ! »", "dit-il"]],
  ["a dialogue dash", "— Да. — Нет.", ["— Да.", "— Нет."]],
  ["a quote after a dash", 'said "wait—" and', ["said", '"wait—"', "and"]],
])("joins %s to its word", (_, text, expected) => {
  expect(getWords(text)).toEqual(expected);
});

it("does not join punctuation across a table cell or a line", () => {
  expect(getWords("a\t-\tb\n!")).toEqual(["a", "-", "b", "!"]);
});

it("leaves punctuation in code as words of its own", () => {
  expect(splitCodeWords("a - b ;").map((token) => token.text)).toEqual(["a", "-", "b", ";"]);
});

it("splits Chinese into pairs of characters and keeps Latin terms whole", () => {
  expect(getWords("细胞含有DNA分子，“很长”。")).toEqual([
    "细胞",
    "含有",
    "DNA",
    "分子，",
    "“很长”。",
  ]);
});

it("keeps a Japanese stem with its particle and a loan word whole", () => {
  expect(getWords("吾輩はコンピューターを使う。")).toEqual([
    "吾輩は",
    "コンピューターを",
    "使う。",
  ]);
});

it.each([
  ["Thai", "ภาษาไทยเป็นภาษาที่มีระดับเสียงของคำแน่นอน"],
  ["Lao", "ພາສາລາວເປັນພາສາທາງການຂອງປະເທດລາວ"],
  ["Khmer", "ភាសាខ្មែរជាភាសាកំណើតរបស់ជនជាតិខ្មែរ"],
  ["Myanmar", "မြန်မာဘာသာစကားသည်မြန်မာနိုင်ငံ၏ရုံးသုံးဘာသာစကားဖြစ်သည်"],
])("splits %s into short units that never start with a combining mark", (_, text) => {
  const words = getWords(text);

  expect(words.join("")).toBe(text);
  expect(words.length).toBeGreaterThan(3);
  expect(words.filter((word) => /^\p{M}/u.test(word))).toEqual([]);
});

it("splits a 5,000-character word into parts of 40 characters", () => {
  expect(getWords("a".repeat(5_000))).toEqual(Array(125).fill("a".repeat(40)));
});

it("never splits a surrogate pair", () => {
  expect(getWords(`a${"😀".repeat(60)}`).filter((word) => /\p{Cs}/u.test(word))).toEqual([]);
});
