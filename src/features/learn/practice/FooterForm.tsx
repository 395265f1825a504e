import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ErrorText, TextField } from "@/components/primitives";
import { useIsShortWindow } from "@/components/shared";
import { spacing } from "@/theme";

interface FooterFormProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
  /** Shown above the field, because it may concern the content of the screen instead. */
  readonly errorMessage?: string | null;
  readonly submitLabel: string;
  readonly onSubmit: () => void;
}

/** A field and its button for the footer, where both stay above the keyboard. */
export function FooterForm({
  errorMessage,
  submitLabel,
  onSubmit,
  ...fieldProps
}: FooterFormProps): ReactNode {
  const isRow = useIsShortWindow();
  return (
    <>
      {errorMessage ? <ErrorText>{errorMessage}</ErrorText> : null}
      <View style={[styles.form, isRow && styles.row]}>
        <TextField
          {...fieldProps}
          onSubmitEditing={onSubmit}
          enterKeyHint="done"
          containerStyle={isRow && styles.field}
        />
        <Button label={submitLabel} onPress={onSubmit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "flex-end" },
  field: { flex: 1 },
});
