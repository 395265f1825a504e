import type { StudyNotes } from "./types";

/**
 * Returns the cards in Anki's text import format: header lines, then question, answer and tag
 * separated by tabs. Fields are HTML, so a character reference can stand for any special character.
 */
export function formatAnkiDeck({ title, entries }: StudyNotes): string {
  // "::" would nest the deck.
  const deckName = title.replace(/\s+/g, " ").replace(/:{2,}/g, ":");
  const headerLines = ["#separator:tab", "#html:true", `#deck:${deckName}`, "#tags column:3"];
  const cardLines = entries.flatMap(({ highlight, card }) =>
    card ? [[escapeField(card.question), escapeField(card.answer), highlight.tag].join("\t")] : [],
  );
  return `${[...headerLines, ...cardLines].join("\n")}\n`;
}

/**
 * Escapes HTML, field delimiters, Anki's `[sound:…]` and `{{…}}`, and a first character that starts
 * a comment in Anki or a formula in a spreadsheet.
 */
function escapeField(text: string): string {
  return (
    text
      .replace(/^[=+\-@#]|[&<>"\t[{]/g, (character) => `&#${character.charCodeAt(0)};`)
      // MathJax reads decoded text, but does not join "\" and a bracket across an element.
      .replace(/\\(?=\(|&#91;)/g, "<span>\\</span>")
      .replace(/\r\n?|\n/g, "<br>")
  );
}
