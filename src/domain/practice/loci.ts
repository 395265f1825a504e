export const LOCUS_IDS = [
  "door",
  "plant",
  "window",
  "shelf",
  "television",
  "table",
  "fridge",
  "cooker",
  "desk",
  "shower",
  "wardrobe",
  "bed",
] as const;
export type LocusId = (typeof LOCUS_IDS)[number];
