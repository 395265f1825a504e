import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Button, type ButtonProps } from "../primitives";
import { useIsShortWindow } from "./useIsShortWindow";

type Action = Pick<ButtonProps, "label" | "onPress" | "isBusy">;

interface ButtonPairProps {
  readonly main: Action & Pick<ButtonProps, "variant">;
  readonly alternative?: Action;
}

/** A footer's main button above its alternative, or beside it in a short window. */
export function ButtonPair({ main, alternative }: ButtonPairProps): ReactNode {
  const isRow = useIsShortWindow();
  const buttonStyle = isRow && styles.rowButton;
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <Button {...main} style={buttonStyle} />
      {alternative && (
        <Button {...alternative} variant="plain" size="compact" style={buttonStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.xs },
  row: { flexDirection: "row-reverse" },
  rowButton: { flex: 1 },
});
