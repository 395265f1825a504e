import { francAll } from "franc-min";

import type { SourceBlock } from "@/domain/document/source";

const CANDIDATE_BLOCK_COUNT = 64;
const MIN_SAMPLED_BLOCK_COUNT = 8;
const SAMPLE_LENGTH = 2048;
/** Below this length, franc confuses languages that share a script. */
const MIN_SAMPLE_LENGTH = 100;
/** A declared language that scores less than this, where the best scores 1, is overruled. */
const MIN_DECLARED_SCORE = 0.95;

/** ISO 639-1 codes by the ISO 639-3 codes that franc returns. */
// prettier-ignore
const LANGUAGE_CODES: Readonly<Record<string, string>> = {
  amh: "am", arb: "ar", azj: "az", bel: "be", ben: "bn", bul: "bg", ces: "cs", cmn: "zh",
  deu: "de", ell: "el", eng: "en", fra: "fr", guj: "gu", hin: "hi", hrv: "hr", hun: "hu",
  ind: "id", ita: "it", jpn: "ja", kan: "kn", kaz: "kk", kor: "ko", mal: "ml", mar: "mr",
  mya: "my", nld: "nl", npi: "ne", pan: "pa", pes: "fa", pol: "pl", por: "pt", ron: "ro",
  rus: "ru", sin: "si", spa: "es", srp: "sr", swe: "sv", swh: "sw", tam: "ta", tel: "te",
  tgl: "tl", tha: "th", tur: "tr", ukr: "uk", urd: "ur", uzn: "uz", vie: "vi",
};

/**
 * Returns the ISO 639-1 code for `declaredTag` (such as "en-GB"), or the detected language when
 * there is no tag or the text contradicts it: many tools write "en" whatever the text is.
 */
export function chooseLanguageCode(
  declaredTag: string | null,
  blocks: readonly SourceBlock[],
): string | null {
  const declaredCode = parseLanguageTag(declaredTag ?? "");
  if (declaredCode && !Object.values(LANGUAGE_CODES).includes(declaredCode)) return declaredCode;

  const sample = takeSample(blocks);
  const scores = francAll(sample, { only: Object.keys(LANGUAGE_CODES) });
  const isIdentifiedByScript = scores.length === 1;
  if (sample.length < MIN_SAMPLE_LENGTH && !isIdentifiedByScript) return declaredCode;

  const plausibleCodes = scores
    .filter(([, score]) => score >= MIN_DECLARED_SCORE)
    .map(([code]) => LANGUAGE_CODES[code]);
  if (declaredCode && plausibleCodes.includes(declaredCode)) return declaredCode;
  return plausibleCodes[0] ?? declaredCode;
}

function parseLanguageTag(tag: string): string | null {
  const [language = ""] = tag.trim().toLowerCase().split(/[-_]/);
  if (/^[a-z]{3}$/.test(language)) return LANGUAGE_CODES[language] ?? null;
  return /^[a-z]{2}$/.test(language) ? language : null;
}

/** Takes the longest blocks from all over the document: front matter may be in another language. */
function takeSample(blocks: readonly SourceBlock[]): string {
  const candidateCount = Math.min(CANDIDATE_BLOCK_COUNT, blocks.length);
  const texts = Array.from(
    { length: candidateCount },
    (_, index) => blocks[Math.floor((index * blocks.length) / candidateCount)],
  )
    .map((block) => (block?.kind === "preformatted" ? "" : (block?.text ?? "")))
    .sort((first, second) => second.length - first.length);
  const lengthPerBlock = SAMPLE_LENGTH / Math.min(MIN_SAMPLED_BLOCK_COUNT, texts.length);
  return texts
    .map((text) => text.slice(0, lengthPerBlock))
    .join(" ")
    .slice(0, SAMPLE_LENGTH);
}
