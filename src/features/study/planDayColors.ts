import type { PlanDayKind } from "@/domain/plan";
import type { Theme } from "@/theme";

export function getPlanDayColors(
  { colors, tones }: Theme,
  kind: PlanDayKind,
): { readonly fill: string; readonly text: string } {
  if (kind === "exam") return { fill: colors.text, text: colors.background };
  return kind === "reading" ? tones.primary : tones.date;
}
