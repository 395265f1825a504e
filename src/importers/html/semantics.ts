import type { BlockStyle } from "../blocks/BlockList";
import { findDescendant, getText, type MarkupElement } from "../markup/tree";

const MAX_PAGE_MARKER_LENGTH = 24;

// prettier-ignore
const BLOCK_TAGS = new Set([
  "address", "article", "aside", "blockquote", "body", "caption", "center", "dd", "details", "div",
  "dl", "dt", "fieldset", "figcaption", "figure", "footer", "header", "hgroup", "hr", "legend",
  "main", "nav", "p", "pagebreak", "pre", "section", "summary", "tbody", "td", "text", "tfoot",
  "th", "thead", "h1", "h2", "h3", "h4", "h5", "h6",
]);

// prettier-ignore
const UNREAD_TAGS = new Set([
  "audio", "button", "case", "defs", "desc", "guide", "iframe", "metadata", "rp", "rt",
  "script", "select", "style", "template", "textarea", "title", "video", "xml",
]);

const HIDDEN_STYLE = /display\s*:\s*none/i;
const UNREAD_ROLE = /\b(page-list|doc-pagelist|linenum|lnum|mw-editsection|headerlink)\b/;
const PAGE_MARKER_ROLE = /\b(pagebreak|page-?num(ber)?|pageno)\b/;
const NOTE_ROLE = /(^|[ :]|doc-)(foot|end|rear)notes?( |$)/;
const NOTE_LINK_ROLE = /noteref|backlink|fnanchor|footnote-?(ref|back|link|anchor)/;
const NOTE_MARK = /^[[({]?(\d{1,4}|[a-z]|[ivx]{1,5}|[*†‡§]{1,3})[\])}]?$/i;
/** The end of a word or a quotation, unlike "Fig." or "12,". Only a note's number is attached to it. */
const PHRASE_END = /(\p{Ll}{4}[.,;:!?]?|[.,!?][”’"')»])$/u;
const VERSE_ROLE = /(^|[ :-])(poem|poetry|verse|stanza|linegroup|song|hymn)( |$)/;
const VERSE_LINE_ROLE = /(^| )(line|i\d{1,2})( |$)/;
const CAPTION_ROLE = /(^| )(fig(ure)?-?)?caption( |$)/;

/** Returns the element's `epub:type`, `role` and `class` in lower case, for the tests below. */
export function getRoles({ attributes }: MarkupElement): string {
  const { "epub:type": type = "", role = "", class: className = "" } = attributes;
  return type || role || className ? `${type} ${role} ${className}`.toLowerCase() : "";
}

export function isBlockElement({ name }: MarkupElement): boolean {
  return BLOCK_TAGS.has(name);
}

export function isUnread({ name, attributes }: MarkupElement, roles: string): boolean {
  return (
    UNREAD_TAGS.has(name) ||
    attributes.hidden !== undefined ||
    attributes.role === "navigation" ||
    (name === "nav" && roles.includes("landmarks")) ||
    (attributes.style !== undefined && HIDDEN_STYLE.test(attributes.style)) ||
    (roles !== "" && UNREAD_ROLE.test(roles))
  );
}

export function isNote(roles: string): boolean {
  return NOTE_ROLE.test(roles);
}

export function isVerseLine(roles: string): boolean {
  return VERSE_LINE_ROLE.test(roles);
}

/** Returns the label of a print page marker, which may be empty, or null for another element. */
export function findPageLabel(element: MarkupElement, roles: string): string | null {
  if (roles === "" || !PAGE_MARKER_ROLE.test(roles)) return null;
  const text = getText(element, 4 * MAX_PAGE_MARKER_LENGTH).trim();
  const isPageNumber = /^\W*(\w{1,5}\.? ?)?(\d+\w?|[ivxlcdm]+)\W*$/i.test(text);
  // "pagebreak" is also a common class for content that starts on a new page.
  const isDeclared = /pagebreak/.test(
    `${element.attributes["epub:type"]} ${element.attributes.role}`,
  );
  const isMarker = isDeclared
    ? text.length <= MAX_PAGE_MARKER_LENGTH
    : !/^h\d$/.test(element.name) &&
      (isPageNumber || (text === "" && !isBlockElement(element) && element.name !== "br"));
  if (!isMarker || findDescendant(element, "img")) return null;
  const { title, "aria-label": ariaLabel } = element.attributes;
  return cleanPageLabel(title || ariaLabel || text);
}

/** Reduces "[Pg 12]" or "Page 12." to "12". */
export function cleanPageLabel(label: string): string {
  return label
    .trim()
    .slice(0, MAX_PAGE_MARKER_LENGTH)
    .replace(/^[\s[{(]*((page|pg|p|seite|s)(\.\s*|\s+|(?=\d)))?|[\s\]}).]*$/gi, "");
}

/**
 * Whether `element` is a link to a note or back from one, such as a raised "1" or "[1]". Where only
 * a style sheet raises the number, the `precedingText` that it is attached to reveals it.
 */
export function isNoteLink(element: MarkupElement, roles: string, precedingText: string): boolean {
  const { name } = element;
  if (name !== "a" && name !== "sup") return false;
  const rawText = getText(element, MAX_PAGE_MARKER_LENGTH);
  const text = rawText.trim();
  if (NOTE_LINK_ROLE.test(roles)) return NOTE_MARK.test(text) || !/\p{L}{2}/u.test(text);

  const link = name === "a" ? element : findDescendant(element, "a");
  const { href = "", filepos } = link?.attributes ?? {};
  const isInternal = filepos !== undefined || /^[^:]*#|^kindle:pos/.test(href);
  const isRaised = name === "sup" || findDescendant(element, "sup") !== undefined;
  const isAttached = /^\d+$/.test(rawText) && PHRASE_END.test(precedingText);
  return isInternal && NOTE_MARK.test(text) && (isRaised || isAttached || /^[[{*†‡]/.test(text));
}

/** Returns the style that a block element sets, or undefined when it inherits one. */
export function getBlockStyle({ name }: MarkupElement, roles: string): BlockStyle | undefined {
  if (/^h[1-6]$/.test(name)) return { kind: "heading", level: Number(name.charAt(1)) };
  if (name === "pre") return { kind: "preformatted" };
  if (name === "figcaption" || CAPTION_ROLE.test(roles))
    return { kind: "figure", isCaptioned: true };
  if (isNote(roles)) return { kind: "note" };
  if (VERSE_ROLE.test(roles)) return { kind: "verse" };
  return name === "blockquote" ? { kind: "quotation" } : undefined;
}
