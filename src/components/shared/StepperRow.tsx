import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { Stepper, Text } from "../primitives";

type StepperRowProps = ComponentProps<typeof Stepper> & { readonly title: string };

/** A title with a `Stepper` beside it, or below it when both do not fit. */
export function StepperRow({ title, ...stepperProps }: StepperRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="rowTitle">{title}</Text>
      <Stepper {...stepperProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
