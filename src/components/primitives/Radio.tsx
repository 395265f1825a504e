import type { ReactNode } from "react";

import { playHaptic } from "./haptics";
import { Touchable, type TouchableProps } from "./Touchable";

interface RadioProps extends TouchableProps {
  readonly label: string;
  readonly isSelected: boolean;
}

/** The role, state and haptic of one option in a `radiogroup`. */
export function Radio({ label, isSelected, onPress, ...touchableProps }: RadioProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      {...touchableProps}
    />
  );
}
