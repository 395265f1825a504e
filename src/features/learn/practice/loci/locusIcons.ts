import type { IconName } from "@/components/primitives";
import type { LocusId } from "@/domain/practice/loci";

export const LOCUS_ICONS: Record<LocusId, IconName> = {
  door: "enter-outline",
  plant: "flower-outline",
  window: "grid-outline",
  shelf: "library-outline",
  television: "tv-outline",
  table: "restaurant-outline",
  fridge: "snow-outline",
  cooker: "flame-outline",
  desk: "laptop-outline",
  shower: "water-outline",
  wardrobe: "shirt-outline",
  bed: "bed-outline",
};
