import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Text, TextField } from "@/components/primitives";
import { useIsShortWindow } from "@/components/shared";
import type { CardContent } from "@/domain/cards/types";
import { listBlankFields } from "@/domain/study";
import { spacing, useTheme } from "@/theme";

const FIELDS = ["question", "answer"] as const;
/** Above the longest generated text, which is one page. */
const MAX_FIELD_LENGTH = 5000;
/** A field grows with its text between these heights. */
const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 5;

interface CardFormProps {
  readonly initialContent: CardContent;
  readonly onChange: (hasChanges: boolean) => void;
  readonly onSave: (content: CardContent) => void;
  readonly onCancel: () => void;
}

export function CardForm({ initialContent, onChange, onSave, onCancel }: CardFormProps): ReactNode {
  const { t } = useTranslation();
  const [content, setContent] = useState(initialContent);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isShortWindow = useIsShortWindow();
  const { lineHeight } = useTheme().typography.excerpt;
  const blankFields = listBlankFields(content);
  const inputStyle = {
    minHeight: MIN_LINE_COUNT * lineHeight + 2 * spacing.md,
    maxHeight: MAX_LINE_COUNT * lineHeight + 2 * spacing.md,
  };

  function changeField(field: keyof CardContent, value: string): void {
    const nextContent = { ...content, [field]: value };
    setContent(nextContent);
    onChange(FIELDS.some((name) => nextContent[name] !== initialContent[name]));
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if (blankFields.length === 0) onSave(content);
  }

  return (
    <>
      <Text variant="heading">{t("highlights.editor.title")}</Text>
      <View style={[styles.fields, isShortWindow && styles.fieldRow]}>
        {FIELDS.map((field) => (
          <TextField
            key={field}
            label={t(`highlights.editor.${field}`)}
            value={content[field]}
            onChangeText={(value) => changeField(field, value)}
            errorMessage={
              hasSubmitted && blankFields.includes(field)
                ? t(`highlights.editor.${field}Required`)
                : null
            }
            variant="excerpt"
            multiline
            maxLength={MAX_FIELD_LENGTH}
            style={inputStyle}
            containerStyle={isShortWindow && styles.column}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          label={t("common.cancel")}
          variant="neutral"
          onPress={onCancel}
          style={styles.column}
        />
        <Button label={t("common.save")} onPress={submitForm} style={styles.column} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  fieldRow: { flexDirection: "row", alignItems: "flex-start" },
  actions: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
});
