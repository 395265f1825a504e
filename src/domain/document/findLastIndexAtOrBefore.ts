/** Binary search in `items`, which ascend by `getKey`. Returns -1 when every key exceeds `key`. */
export function findLastIndexAtOrBefore<Item>(
  items: readonly Item[],
  key: number,
  getKey: (item: Item) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(items[middle] as Item) <= key) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
