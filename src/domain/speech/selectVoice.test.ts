import { selectVoice } from "./selectVoice";

function createVoice(identifier: string, languageTag: string, isEnhanced = false) {
  return { identifier, languageTag, isEnhanced };
}

const english = createVoice("en-us-x-sfg-local", "en-US");
const german = createVoice("de-de-x-nfh-local", "de-DE");

it("selects the language of the document over that of the device", () => {
  expect(selectVoice([english, german], "de", "en-US")).toBe(german);
});

it("selects the language of the device when the document has none", () => {
  expect(selectVoice([english, german], null, "de-AT")).toBe(german);
});

it("returns null instead of a voice of another language", () => {
  expect(selectVoice([english, createVoice("finnish", "fi-FI")], "fil", "en-US")).toBeNull();
});

it("never selects a network voice", () => {
  const networkVoice = createVoice("de-de-x-nfh-network", "de-DE", true);

  expect(selectVoice([networkVoice], "de", "de-DE")).toBeNull();
});

it.each([
  ["he", "iw-IL"],
  ["id", "in-ID"],
  ["no", "nb-NO"],
  ["nb", "no-NO"],
  ["pt", "pt_BR"],
  ["zh", "zh"],
])("matches language %s with a voice tagged %s", (languageCode, languageTag) => {
  const voice = createVoice("voice", languageTag);

  expect(selectVoice([english, voice], languageCode, "en-US")).toBe(voice);
});

it.each([
  [
    "a voice marked local to an unmarked one",
    createVoice("en-us-x-sfg-local", "en-US"),
    createVoice("en-GB-language", "en-GB", true),
  ],
  [
    "a natural voice to a novelty voice",
    createVoice("com.apple.voice.compact.en-US.Samantha", "en-US"),
    createVoice("com.apple.speech.synthesis.voice.Bells", "en-GB"),
  ],
  [
    "a natural voice to an Eloquence voice",
    createVoice("com.apple.voice.compact.en-GB.Daniel", "en-GB"),
    createVoice("com.apple.eloquence.en-GB.Grandpa", "en-GB"),
  ],
  [
    "the region of the device to another",
    createVoice("british", "en-GB"),
    createVoice("australian", "en-AU", true),
  ],
  [
    "an enhanced voice to a compact one",
    createVoice("enhanced", "en-GB", true),
    createVoice("compact", "en-GB"),
  ],
])("prefers %s", (_, expectedVoice, otherVoice) => {
  expect(selectVoice([otherVoice, expectedVoice], "en", "en-GB")).toBe(expectedVoice);
});
