import { type ReactNode, useRef } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { sizes } from "@/theme";

import { recordPressedView } from "./accessibilityFocus";

export interface TouchableProps extends Omit<PressableProps, "style" | "children" | "onPress"> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of every control: a button of at least the touch target size that dims when pressed. */
export function Touchable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const viewRef = useRef<View>(null);
  return (
    <Pressable
      ref={viewRef}
      role="button"
      disabled={disabled}
      onPress={() => {
        recordPressedView(viewRef);
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
