import { MAX_SENTENCE_WORD_COUNT, splitLines, splitSentences } from "./splitSentences";
import { splitCodeWords, splitWords } from "./splitWords";

function getSentences(text: string, languageCode = "en") {
  const tokens = splitWords(text);
  let index = 0;
  return splitSentences(tokens, languageCode).map((wordCount) => {
    const start = tokens[index]!.offset;
    index += wordCount;
    return text.slice(start, tokens[index]?.offset).trimEnd();
  });
}

it.each([
  "Dr. Watson met Mrs. Hudson in St. Albans.",
  "Some gases, e.g. Helium, are inert.",
  "Pi is about 3.14 in most sums.",
  "J. R. R. Tolkien taught at Oxford.",
  "The U.S. Senate met at 9 a.m. on Monday.",
  "See Fig. 3 and p. 12 of vol. II for more.",
  "Smith et al. (2004) found apples, pears, etc. in the soil.",
  '"Why?" he asked.',
  "Well... perhaps not.",
  "1. Introduction",
  "Roe v. Wade was decided in 1973.",
  "E. coli lives in the gut.",
  "— Привет! — сказал А. С. Пушкин.",
  "「どこで生れたか？」と言った。",
])("keeps one sentence: %s", (text) => {
  expect(getSentences(text)).toEqual([text]);
});

it.each([
  ["It rained.", "We stayed in."],
  ['He said, "Stop."', "She did not."],
  ["She asked, “Why?”", "“Because,” he said."],
  ["(It was late.)", "Nobody came."],
  ["Take vitamin C.", "It helps."],
  ["They moved to the U.S.", "The war had ended."],
  ["The answer was no.", "Nobody argued."],
  ["Call the value v.", "It never changes."],
  ["It is 5 mm.", "Cells are smaller."],
  ["Cells divide.[12]", "Tissues grow."],
  ["It is read by a cell.", "mRNA carries it."],
  ["my notes have no capitals.", "they still have sentences."],
  ["It ended in 1918.", "1919 was quieter."],
  ["Il crie : « Pars ! »", "Elle reste."],
  ["¿Vienes?", "¡Claro!"],
  ["Er rief: „Halt!“", "Sie blieb."],
  ["هل أنت بخير؟", "نعم."],
  ["यह घर है।", "वह बड़ा है।"],
])("splits between %s and %s", (first, second) => {
  expect(getSentences(`${first} ${second}`)).toEqual([first, second]);
});

it("splits Chinese after the closing quote", () => {
  expect(getSentences("他说：“你好。”然后走了。")).toEqual(["他说：“你好。”", "然后走了。"]);
});

it("splits Thai at a space", () => {
  const sentence = "ภาษาไทยเป็นภาษาที่มีระดับเสียงของคำแน่นอนหรือวรรณยุกต์เช่นเดียวกับภาษาจีน";

  expect(getSentences(`${sentence} ${sentence}`, "th")).toEqual([sentence, sentence]);
});

it("reads German ordinals and spaced abbreviations as part of the sentence", () => {
  const text = "Am 3. Oktober kamen z. B. Gäste.";

  expect(getSentences(text, "de")).toEqual([text]);
});

it("cuts text that has no terminator at the maximum sentence length", () => {
  const tokens = splitWords("word ".repeat(MAX_SENTENCE_WORD_COUNT + 5));

  expect(splitSentences(tokens, "en")).toEqual([MAX_SENTENCE_WORD_COUNT, 5]);
});

it("cuts an overlong sentence at its last comma", () => {
  const tokens = splitWords(`${"word ".repeat(89)}word, ${"word ".repeat(50)}`);

  expect(splitSentences(tokens, "en")).toEqual([90, 50]);
});

it("takes each line of code as a sentence", () => {
  const text = "if x. Y:\n    return 1\n\nend";

  expect(splitLines(text, splitCodeWords(text))).toEqual([3, 2, 1]);
});
