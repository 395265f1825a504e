import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type Colors, radii, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children" | "disabled"> {
  readonly icon: IconName;
  readonly label: string;
  readonly iconSize?: number;
  readonly color?: keyof Colors;
  readonly fillColor?: keyof Colors;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  iconSize = 24,
  color = "text",
  fillColor,
  isDisabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, fillColor && { backgroundColor: colors[fillColor] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
