import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Text, TextField } from "@/components/primitives";
import type { CardContent } from "@/domain/cards/types";
import { listBlankFields } from "@/domain/study";
import { spacing } from "@/theme";

const FIELDS = ["question", "answer"] as const;
/** Above the longest generated text, which is one page. */
const MAX_FIELD_LENGTH = 5000;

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
  const blankFields = listBlankFields(content);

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
          style={styles.input}
        />
      ))}
      <View style={styles.actions}>
        <Button
          label={t("common.cancel")}
          variant="neutral"
          onPress={onCancel}
          style={styles.action}
        />
        <Button label={t("common.save")} onPress={submitForm} style={styles.action} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 80, maxHeight: 150 },
  actions: { flexDirection: "row", gap: spacing.sm },
  action: { flex: 1 },
});
