import { normalizeText } from "./normalizeText";

const MAX_TITLE_LENGTH = 200;
const FILE_EXTENSION = /(\.fb2)?\.[a-z][a-z\d]{1,7}$/i;

/** What authoring tools write into the title field when the author sets none. */
const JUNK_TITLE_PATTERNS = [
  /^(untitled|unknown|unnamed|no title|title|none|null|n\/a|default|без названия|sans titre|ohne titel|unbenannt|sin título)([ _-]?(document|presentation))?[ _-]*\d*$/i,
  /^(new |word |powerpoint )?(document|dokument|документ|doc|presentation|slide|book|layout|print|scan|main)[ _-]?\d*$/i,
  /^microsoft (office )?(word|powerpoint|excel)\b.*(-|document$)/i,
  /^\[.*\]$/,
  /\.(pdf|docx?|rtf|odt|txt|md|tex|dvi|e?ps|indd|qx[dp]|fm|pmd|p65|cdr|pages|pptx?|xlsx?|x?html?|xml|epub|fb2|mobi|azw3?|tiff?|jpe?g|png|tmp)$/i,
  /^([a-z]:\\|\\\\|\/\w+\/|(https?|file):\/\/|(urn|doi|pii):)/i,
  /^[\da-f-]{16,}$/i,
  /^\S*_\S*$/,
  /^[\d\s.-]{7,}$/,
  /^[\s!-/:-@[-`{-~]*$/,
  /\ufffd/,
];

/** Returns the title from the metadata unless it is junk, and otherwise the file's base name. */
export function chooseTitle(metadataTitle: string | null, fileName: string): string {
  const title = normalizeText(metadataTitle ?? "").slice(0, MAX_TITLE_LENGTH);
  if (!JUNK_TITLE_PATTERNS.some((pattern) => pattern.test(title))) return title;
  const baseName = normalizeText(fileName.replace(FILE_EXTENSION, "").replace(/_/g, " "));
  return (baseName || fileName).slice(0, MAX_TITLE_LENGTH);
}
