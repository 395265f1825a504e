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

export interface Placement {
  readonly item: string;
  readonly locusId: LocusId;
  /** The user's description of their mental picture; may be empty. */
  readonly scene: string;
}
