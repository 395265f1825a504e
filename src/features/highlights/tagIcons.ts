import type { IconName } from "@/components/primitives";
import type { HighlightTag } from "@/domain/study/types";

export const TAG_ICONS: Record<HighlightTag, IconName> = {
  definition: "book-outline",
  date: "calendar-outline",
  keypoint: "key-outline",
  unclear: "help-circle-outline",
};

export const RECALL_ICON: IconName = "chatbubble-ellipses-outline";
