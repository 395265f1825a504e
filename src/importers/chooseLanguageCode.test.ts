import { chooseLanguageCode } from "./chooseLanguageCode";

const ENGLISH =
  "A river carries sand from the hills and drops it where the current slows. Over many years the sand builds a bank, and grass takes root on it.";
const GERMAN =
  "Ein Fluss trägt Sand aus den Bergen und lässt ihn dort liegen, wo die Strömung langsamer wird. Nach vielen Jahren entsteht daraus eine Bank, auf der Gras wächst.";

it.each([
  ["detects an undeclared language", null, GERMAN, "de"],
  ["drops the region of a declared language", "en-GB", ENGLISH, "en"],
  ["converts a three-letter code", "deu", "Sand.", "de"],
  ["overrules a declaration that the text contradicts", "en-US", GERMAN, "de"],
  ["keeps a declared language that it cannot detect", "da", GERMAN, "da"],
  ["treats an undetermined language as undeclared", "und", ENGLISH, "en"],
  ["makes no guess for a few Latin words", null, "Sand settles slowly.", null],
  ["identifies a short text by its script", null, "川は山から砂を運びます。", "ja"],
])("%s", (_, declaredTag, text, expectedCode) => {
  expect(chooseLanguageCode(declaredTag, [{ kind: "paragraph", text }])).toBe(expectedCode);
});

it("is not misled by front matter in another language", () => {
  const texts = [...Array(10).fill(ENGLISH), ...Array(200).fill(GERMAN)];
  expect(
    chooseLanguageCode(
      null,
      texts.map((text) => ({ kind: "paragraph", text })),
    ),
  ).toBe("de");
});
