/** From the strongest rating to the weakest. */
export const EVIDENCE_RATINGS = ["strong", "moderate", "limited"] as const;
export type EvidenceRating = (typeof EVIDENCE_RATINGS)[number];
