import { foldText } from "../document";

/** For titles that the user types. */
export const MAX_TITLE_LENGTH = 200;

/** Keeps the documents whose title contains every word of `query`, ignoring case and accents. */
export function filterByTitle<Item extends { readonly title: string }>(
  documents: readonly Item[],
  query: string,
): Item[] {
  const terms = foldText(query).split(/\s+/);
  return documents.filter(({ title }) => terms.every((term) => foldText(title).includes(term)));
}
