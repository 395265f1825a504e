import { isFunctionWord, isPluralNoun } from "./englishWords";

const MONTH =
  "(?:January|February|March|April|May|June|July|August|September|October|November|December" +
  "|(?:Jan|Feb|Mar|Apr|Jun|Jul|Aug|Sept?|Oct|Nov|Dec)\\b\\.?)";
const DAY = "(?:3[01]|[12]\\d|0?[1-9])(?:st|nd|rd|th)?\\b";
const ERA = "(?:(?:BCE|BC|CE|AD|AH|BP)\\b|B\\.C\\.(?:E\\.)?|C\\.E\\.|A\\.D\\.)";
const NUMBER = "(?:\\d{1,3}(?:,\\d{3})+|\\d+)";
const ERA_YEAR = `(?:${NUMBER} ?${ERA}|(?:AD|A\\.D\\.) ?\\d{1,4})`;
const YEAR = `(?:${ERA_YEAR}|\\d{3,4})`;
const DASH = " ?[-–—/] ?";
const RANGE_SEPARATOR = `(?:${DASH}| (?:to|and|or|through|until) )`;
const PERIOD_PART = "(?:(?:[Ee]arly|[Mm]id|[Ll]ate)(?:[- ]to[- ](?:mid|late))?[- ])?";
const ORDINAL =
  "(?:\\d{1,2}(?:st|nd|rd|th)|(?:[Tt]wenty-)?(?:[Ff]irst|[Ss]econd|[Tt]hird|[Ff]ourth|[Ff]ifth" +
  "|[Ss]ixth|[Ss]eventh|[Ee]ighth|[Nn]inth)|[Tt]enth|[Ee]leventh|[Tt]welfth|[A-Za-z]+teenth" +
  "|[Tt]wentieth)";

const DAY_AND_MONTH = `(?:${DAY}(?:${RANGE_SEPARATOR}${DAY})? (?:of )?${MONTH}|${MONTH} ${DAY}(?:${DASH}${DAY}| (?:to|and) ${DAY}(?=,))?)`;
const FULL_DATE = `${DAY_AND_MONTH},? ${YEAR}`;
const MONTH_AND_YEAR = `${MONTH}(?:,| of)? ${YEAR}`;
const DECADE = `${PERIOD_PART}(?:\\d{2,3}0['’]?s|['’]\\d0s)(?: ${ERA})?`;
const CENTURY = `${PERIOD_PART}${ORDINAL}[- ](?:[Cc]entur(?:y|ies)|[Mm]illenni(?:um|a))(?: ${ERA})?`;
const AMOUNT = `${NUMBER}(?:\\.\\d+)?(?: (?:thousand|million|billion))?`;

/** Matches `end` alone or as the end of a range that begins with `start`. */
function createRangePattern(start: string, end: string): RegExp {
  const range = `(?:(?:${start})${RANGE_SEPARATOR}(?:the )?)?(?:${end})`;
  return new RegExp(`(?<![\\w$£€#]|\\d[.,])${range}(?![\\w%°]|[.,]\\d)`, "g");
}

interface DateFormat {
  readonly pattern: RegExp;
  /** True when the same digits can also be a quantity or a label. */
  readonly isAmbiguous?: boolean;
}

/** From the most precise to the least. */
const DATE_FORMATS: readonly DateFormat[] = [
  { pattern: createRangePattern(`${FULL_DATE},?|${DAY_AND_MONTH}`, FULL_DATE) },
  { pattern: /\b(?:\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{4})\b|\d{3,4}年(?:\d\d?月(?:\d\d?日)?)?/g },
  { pattern: createRangePattern(`${MONTH_AND_YEAR}|${MONTH}`, MONTH_AND_YEAR) },
  { pattern: createRangePattern(`${ERA_YEAR}|${NUMBER}`, `${ERA_YEAR}(?:${DASH}\\d{1,4})?`) },
  {
    pattern: createRangePattern("\\d{3,4}", `\\d{3,4}(?:${DASH}\\d{1,2})?|(?<=year )\\d\\d?`),
    isAmbiguous: true,
  },
  { pattern: createRangePattern(DAY_AND_MONTH, DAY_AND_MONTH) },
  { pattern: createRangePattern(DECADE, DECADE) },
  { pattern: createRangePattern(`${CENTURY}|${PERIOD_PART}${ORDINAL}-?`, CENTURY) },
  { pattern: createRangePattern(AMOUNT, `${AMOUNT} (?:years ago|MYA|[mbk]ya)`) },
];

const TIME_PREPOSITION =
  /\b(?:in|by|since|until|till|from|between|before|after|during|year|early|late|circa|c\.|ca\.)(?: about| around)? $|^Around $/i;
const LABEL_OR_QUANTIFIER =
  /\b(?:order|resolution|no\.|number|article|section|room|flight|route|bill|law|page|pages|pp?\.|figure|table|model|than|nearly|almost|some|least|over) $/i;
const UNIT =
  /^[ -](?:percent|per cent|hundred|thousand|million|billion|k?m|k?g|[cm]m|ml|mph|k?Hz|ft|square|mile|foot|year|man|strong)\b/;
/** A three-digit year without a preposition of time: "on Christmas Day 800", "the plague of 541". */
const UNMARKED_YEAR = /(?<=\b(?:of|Day) )\d{3}(?=[.,;]?$|[,;] | [a-z]+ed\b)/;
const NAME_START = /[A-Z][a-z]+ of $/;
const MAX_YEAR = 2100;

/** Returns the most precise date in `text`, preferring one outside parentheses, or null. */
export function findDate(text: string): string | null {
  // Parentheses tend to hold life dates and citations rather than the date of the event.
  return (
    findMostPreciseDate(text.replace(/\([^()]*\)/g, "()")) ??
    findMostPreciseDate(text) ??
    UNMARKED_YEAR.exec(text)?.[0] ??
    null
  );
}

function findMostPreciseDate(text: string): string | null {
  for (const { pattern, isAmbiguous } of DATE_FORMATS) {
    const matches = [...text.matchAll(pattern)].filter(
      ({ 0: date, index }) =>
        !isAmbiguous || isYear(date, text.slice(0, index), text.slice(index + date.length)),
    );
    // The year in a name such as "the War of 1812" is seldom the date of the event.
    const match = matches.find(({ index }) => !NAME_START.test(text.slice(0, index))) ?? matches[0];
    if (match) return match[0];
  }
  return null;
}

function isYear(digits: string, textBefore: string, textAfter: string): boolean {
  const year = Number.parseInt(digits, 10);
  if (year > MAX_YEAR || UNIT.test(textAfter)) return false;
  const hasTimePreposition = TIME_PREPOSITION.test(textBefore);
  const nextWord = /^ ([a-z]+)/.exec(textAfter)?.[1] ?? "";
  const isCount = isPluralNoun(nextWord) && !isFunctionWord(nextWord);
  if (year < 1000) {
    const isReign = /\((?:r\. )?$/.test(textBefore) && /\D/.test(digits);
    return isReign || (hasTimePreposition && !isCount);
  }
  if (hasTimePreposition || /\bthe $/i.test(textBefore)) return true;
  return !isCount && !LABEL_OR_QUANTIFIER.test(textBefore);
}
