/**
 * Returns the elements at odd indexes, then those at even indexes in reverse. It takes a list out
 * of its learned order without randomness: [1, 2, 3, 4, 5] becomes [2, 4, 5, 3, 1].
 */
export function permuteItems<Item>(items: readonly Item[]): Item[] {
  const oddItems = items.filter((_, index) => index % 2 === 1);
  const evenItems = items.filter((_, index) => index % 2 === 0);
  return [...oddItems, ...evenItems.reverse()];
}
