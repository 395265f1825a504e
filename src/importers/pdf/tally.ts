export function addToTally<Key>(tally: Map<Key, number>, key: Key, weight = 1): void {
  tally.set(key, (tally.get(key) ?? 0) + weight);
}

/** Returns the key with the largest total, or undefined for an empty `tally`. */
export function findMode<Key>(tally: ReadonlyMap<Key, number>): Key | undefined {
  let mode: Key | undefined;
  let maxTotal = 0;
  tally.forEach((total, key) => {
    if (total <= maxTotal) return;
    mode = key;
    maxTotal = total;
  });
  return mode;
}
