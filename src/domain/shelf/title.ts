/** For titles that the user types. */
export const MAX_TITLE_LENGTH = 200;

/** Keeps the documents whose title contains every word of `query`, ignoring case. */
export function filterByTitle<Item extends { readonly title: string }>(
  documents: readonly Item[],
  query: string,
): Item[] {
  const terms = query.toLowerCase().split(/\s+/);
  return documents.filter(({ title }) => terms.every((term) => title.toLowerCase().includes(term)));
}
