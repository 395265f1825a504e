import type { ReadingMode } from "@/domain/library/types";
import { useFeatureAccess } from "@/features/entitlement";
import { usePreference } from "@/stores";

/** The remembered mode, or Spot while that one is locked. */
export function useDefaultMode(): ReadingMode {
  const { canUse } = useFeatureAccess();
  const defaultMode = usePreference("defaultMode");
  return defaultMode === "line" && !canUse({ feature: "lineMode" }) ? "spot" : defaultMode;
}
