import Ionicons from "@expo/vector-icons/Ionicons";
import type { ComponentProps, ReactNode } from "react";

import { useTheme } from "@/theme";

export type IconName = ComponentProps<typeof Ionicons>["name"];

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  /** Defaults to the theme's text colour. */
  readonly color?: string;
}

/** Decorative: the control around it carries the accessible label. */
export function Icon({ name, size = 22, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
