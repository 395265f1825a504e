import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, TextField } from "@/components/primitives";
import { spacing } from "@/theme";

interface FooterFormProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  readonly errorMessage?: string | null;
  readonly submitLabel: string;
  readonly onSubmit: () => void;
}

/** A field and its button for the footer, where both stay above the keyboard. */
export function FooterForm({ submitLabel, onSubmit, ...fieldProps }: FooterFormProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.form, isLandscape && styles.row]}>
      <TextField
        {...fieldProps}
        onSubmitEditing={onSubmit}
        enterKeyHint="done"
        containerStyle={isLandscape && styles.field}
      />
      <Button label={submitLabel} onPress={onSubmit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end" },
  field: { flex: 1 },
});
