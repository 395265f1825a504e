import { endsSentence, getInitialCase, type Line } from "./lines";

const MAX_HEADING_WIDTH = 80;
const MAX_UNMARKED_HEADING_WIDTH = 50;
const MAX_UNDERLINE_DIFFERENCE = 2;
const MIN_BODY_WIDTH = 80;
const MIN_SENTENCE_WIDTH = 48;

const PART_WORDS = "part|book|volume|act|partie|livre|teil|buch|parte|libro|часть|книга|том";
const CHAPTER_WORDS =
  "chapter|section|lecture|lesson|unit|week|appendix|canto|scene|stave|letter|chapitre|kapitel|" +
  "capítulo|capitolo|hoofdstuk|rozdział|kapitola|глава|розділ|песнь|лекция";
const NUMBER_WORDS =
  "(?:the )?(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|" +
  "(?:twen|thir|for|fif)ty(?:-[a-z]+)?|first|second|third|[a-z]+th|last|premier|[а-яё]+(?:ая|[ьи]я))";
const NUMBERED_LABEL = new RegExp(
  `^(?:${PART_WORDS}|${CHAPTER_WORDS}) +(?:\\d+|[ivxlc]+|[a-h]|${NUMBER_WORDS})(?:[.:]|$|(?=[ [(]))`,
  "i",
);
const STANDARD_TITLE =
  /^(preface|foreword|introduction|prologue|epilogue|conclusions?|summary|references|bibliography|glossary|предисловие|введение|пролог|эпилог|заключение)$/i;
const PART_LABEL = new RegExp(`^(?:${PART_WORDS}) |^第.{1,7}[卷部篇]`, "i");
const CJK_LABEL =
  /^(?:第[\d０-９〇零一二两三四五六七八九十百千]{1,7}[章回节節卷部篇話]|제 ?\d+ ?장)(?:\s|$|[^。，]*$)/;
const BARE_NUMBER = /^(?:[IVXL]{1,7}|\d{1,3})\.?$/;
const ROMAN_NUMBERED_TITLE = /^[IVXL]{1,7}\. /;
const SECTION_NUMBER = /^\d{1,2}(?:\.\d{1,2})+(?=\.? )/;
const HASH_PREFIX = /^(#{1,6}) +(?=\S)/;
const UNDERLINE = /^(={3,}|-{3,})$/;
const SHELL_PROMPT = /^\S*\$ /;
const RULE_LINE = /^(?:[-=_~*] *){3,}$/;

interface Heading {
  readonly text: string;
  readonly level: number;
  /** 2 when the heading includes an underline or a title on the next line. */
  readonly lineCount: number;
}

export function isRuleLine(text: string): boolean {
  return RULE_LINE.test(text);
}

/** Whether `text` is like "Chapter 3" or "Part Two: Cells", and not "Chapter 3 shows that…". */
export function isChapterLabel(text: string): boolean {
  if (text.length > MAX_HEADING_WIDTH) return false;
  if (CJK_LABEL.test(text)) return true;
  const label = NUMBERED_LABEL.exec(text)?.[0];
  if (label === undefined || getInitialCase(text) === "lower") return false;
  return getInitialCase(text.slice(label.length).trimStart()) !== "lower";
}

/** Returns the heading that starts at `lines[index]`, judged by its wording and its neighbours. */
export function findHeading(lines: readonly Line[], index: number): Heading | null {
  const line = lines[index];
  const nextLine = lines[index + 1];
  if (!line || !nextLine || line.width - line.indentWidth > MAX_HEADING_WIDTH) return null;
  const { text } = line;

  // An indented "#" is a comment or a shell prompt.
  const hashes = line.indentWidth === 0 ? HASH_PREFIX.exec(text)?.[1] : undefined;
  if (hashes) return { text: text.slice(hashes.length), level: hashes.length, lineCount: 1 };
  if (isUnderlined(line, nextLine, lines[index - 1])) {
    return { text, level: nextLine.text.startsWith("=") ? 1 : 2, lineCount: 2 };
  }
  if (isChapterLabel(text)) return readChapterHeading(line, lines, index);
  if (!isUnmarkedHeading(line, lines, index)) return null;
  const sectionDepth = SECTION_NUMBER.exec(text)?.[0].split(".").length ?? 1;
  return { text, level: sectionDepth + 1, lineCount: 1 };
}

/** A rule of another length may also close a code listing, after its last command. */
function isUnderlined(line: Line, nextLine: Line, previousLine: Line | undefined): boolean {
  if (nextLine.precedingBlankCount > 0 || !UNDERLINE.test(nextLine.text)) return false;
  if (SHELL_PROMPT.test(line.text)) return false;
  const isFitted = Math.abs(nextLine.width - line.width) <= MAX_UNDERLINE_DIFFERENCE;
  const isSetOff = !previousLine || line.precedingBlankCount > 0 || isRuleLine(previousLine.text);
  return isFitted || isSetOff || isTitleLike(line.text);
}

function readChapterHeading(line: Line, lines: readonly Line[], index: number): Heading | null {
  const level = getLabelLevel(line.text);
  const isListedWith = (first: Line | undefined, second: Line | undefined): boolean =>
    [first, second].every(
      (entry) => entry && isChapterLabel(entry.text) && getLabelLevel(entry.text) === level,
    ) && (second?.precedingBlankCount ?? 0) <= 1;
  const isInContentsList =
    isListedWith(lines[index - 1], line) || isListedWith(line, lines[index + 1]);
  if (isInContentsList) return null;

  const titleLine = lines[index + 1];
  const hasTitleLine =
    titleLine?.precedingBlankCount === 0 &&
    titleLine.width <= MAX_HEADING_WIDTH &&
    (lines[index + 2]?.precedingBlankCount ?? 0) > 0 &&
    NUMBERED_LABEL.exec(line.text)?.[0] === line.text &&
    !isChapterLabel(titleLine.text);
  return hasTitleLine
    ? { text: `${line.text} ${titleLine.text}`, level, lineCount: 2 }
    : { text: line.text, level, lineCount: 1 };
}

function getLabelLevel(text: string): number {
  return PART_LABEL.test(text) ? 1 : 2;
}

/** A short line without closing punctuation that stands before body text and is set off above. */
function isUnmarkedHeading(line: Line, lines: readonly Line[], index: number): boolean {
  const { text, precedingBlankCount } = line;
  const previousLine = lines[index - 1];
  const nextLine = lines[index + 1];
  if (!nextLine || getInitialCase(text) === "lower" || !isTitleLike(text)) return false;

  const isAlone = nextLine.precedingBlankCount > 0 && (precedingBlankCount > 0 || !previousLine);
  if (isAlone && STANDARD_TITLE.test(text) && !isChapterLabel(nextLine.text)) return true;
  if (startsNumberedSection(lines, index)) return true;

  const isAfterProse =
    !previousLine ||
    isBodyText(previousLine) ||
    (precedingBlankCount > 0 && previousLine.listItem !== null);
  const isSetOffAbove =
    precedingBlankCount >= 2 ||
    (precedingBlankCount === 1 && nextLine.precedingBlankCount === 0) ||
    (isAfterProse && (!previousLine || precedingBlankCount >= nextLine.precedingBlankCount));
  if (!isSetOffAbove) return false;

  if (BARE_NUMBER.test(text)) return isAlone || isBodyText(nextLine);
  if (line.listItem) return isAlone && isBodyText(nextLine) && !nextLine.listItem;
  // The first line of a couplet is also short and unpunctuated.
  if (
    nextLine.precedingBlankCount === 0 &&
    nextLine.width < MIN_BODY_WIDTH &&
    text.length * 2 > nextLine.text.length &&
    !nextLine.listItem
  )
    return false;
  return isBodyText(nextLine) || nextLine.listItem !== null;
}

/** Whether a line such as "4.1 Sand" stands before body text, or before its first subsection does. */
function startsNumberedSection(lines: readonly Line[], index: number): boolean {
  const [previousNumber, number, nextNumber] = [index - 1, index, index + 1].map(
    (lineIndex) => SECTION_NUMBER.exec(lines[lineIndex]?.text ?? "")?.[0],
  );
  const isInContentsList = previousNumber !== undefined && number !== `${previousNumber}.1`;
  const bodyLine = lines[nextNumber === `${number}.1` ? index + 2 : index + 1];
  return (
    number !== undefined && !isInContentsList && bodyLine !== undefined && isBodyText(bodyLine)
  );
}

function isTitleLike(text: string): boolean {
  if (BARE_NUMBER.test(text) || (SECTION_NUMBER.test(text) && text.endsWith("?"))) return true;
  if (/[,;:，；：\]—-]$|^["“«—–[(*#$-]|\t|:\/\//.test(text)) return false;
  const isUpperCase = text === text.toUpperCase() && text !== text.toLowerCase();
  if (ROMAN_NUMBERED_TITLE.test(text) && isUpperCase) return true;
  const hasLongForm = isUpperCase || SECTION_NUMBER.test(text);
  return (
    !endsSentence(text) &&
    !text.includes("。") &&
    (hasLongForm || text.length <= MAX_UNMARKED_HEADING_WIDTH)
  );
}

function isBodyText(line: Line): boolean {
  const isSentence =
    line.indentWidth === 0 && getInitialCase(line.text) !== "lower" && endsSentence(line.text);
  return line.width - line.indentWidth >= (isSentence ? MIN_SENTENCE_WIDTH : MIN_BODY_WIDTH);
}
