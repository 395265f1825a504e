import type { Voice } from "./types";

/** Codes that Android or iOS reports in place of the ISO 639-1 code that documents carry. */
const LANGUAGE_ALIASES: Readonly<Record<string, string>> = {
  iw: "he",
  in: "id",
  ji: "yi",
  nb: "no",
  fil: "tl",
};

/** Google's online voices, which send the text to a server. */
const NETWORK_VOICE_PATTERN = /-network$/i;
const LOCAL_VOICE_PATTERN = /-local$/i;
/** Apple's novelty voices (Bells, Zarvox) and its robotic Eloquence voices. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

/** Returns the language subtag of `languageTag`: "de" for "de-AT". */
export function getLanguageCode(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, "");
}

function getCanonicalLanguage(languageTag: string): string {
  const languageCode = getLanguageCode(languageTag);
  return LANGUAGE_ALIASES[languageCode] ?? languageCode;
}

/** Each criterion outweighs all those after it. */
function scoreVoice(voice: Voice, deviceLanguageTag: string): number {
  const criteria = [
    LOCAL_VOICE_PATTERN.test(voice.identifier),
    !NOVELTY_VOICE_PATTERN.test(voice.identifier),
    voice.languageTag.toLowerCase() === deviceLanguageTag.toLowerCase(),
    voice.isEnhanced,
  ];
  return criteria.reduce((score, isMet) => score * 2 + Number(isMet), 0);
}

/**
 * Returns the best offline voice for `languageCode`, or null when there is none. A document whose
 * `languageCode` is null is read in the language of `deviceLanguageTag`.
 */
export function selectVoice(
  voices: readonly Voice[],
  languageCode: string | null,
  deviceLanguageTag: string,
): Voice | null {
  const language = getCanonicalLanguage(languageCode ?? deviceLanguageTag);
  const candidates = voices
    .filter((voice) => getCanonicalLanguage(voice.languageTag) === language)
    .filter((voice) => !NETWORK_VOICE_PATTERN.test(voice.identifier))
    .sort((a, b) => scoreVoice(b, deviceLanguageTag) - scoreVoice(a, deviceLanguageTag));
  return candidates[0] ?? null;
}
