/** The peg at index `n` rhymes with the number `n + 1`. */
export const PEG_IDS = [
  "bun",
  "shoe",
  "tree",
  "door",
  "hive",
  "sticks",
  "heaven",
  "gate",
  "vine",
  "hen",
] as const;
export type PegId = (typeof PEG_IDS)[number];
