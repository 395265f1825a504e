const UNREAD_ELEMENT = String.raw`<w:(?:lang|sz|szCs|color|bCs|iCs|noProof|proofErr|spacing|ind|jc)(?: [^<>]*)?/>`;
const UNREAD_MARKUP = new RegExp(
  `<w:rPr>(?:${UNREAD_ELEMENT})+</w:rPr>|${UNREAD_ELEMENT}|(<w:[prt]) [^<>/]*(?=>)`,
  "g",
);

/**
 * Removes formatting that is never read, and the attributes of paragraphs, runs and text. They are
 * much of Word's markup, and parsing them is slower. A tag that `xml` cuts off is left as it is.
 */
export function removeUnreadMarkup(xml: string): string {
  return xml.replace(UNREAD_MARKUP, "$1");
}
