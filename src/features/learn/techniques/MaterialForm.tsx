import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Text, TextField } from "@/components/primitives";
import { Screen, ScreenHeader, useDiscardGuard } from "@/components/shared";
import {
  MATERIAL_RULES,
  type MaterialError,
  MAX_ITEM_LENGTH,
  validateMaterial,
} from "@/domain/practice/material";
import type { Technique } from "@/domain/practice/techniques";
import { createStylesHook } from "@/theme";

interface MaterialFormProps {
  readonly technique: Technique;
  readonly initialText: string;
  readonly onSubmit: (text: string) => void;
}

/** Takes the user's own list or passage. */
export function MaterialForm({ technique, initialText, onSubmit }: MaterialFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<MaterialError | null>(null);
  const rules = MATERIAL_RULES[technique.id];
  const { kind, minCount, maxCount } = rules;
  useDiscardGuard(text.trim() !== "");

  function submitText(): void {
    const materialError = validateMaterial(text, rules);
    setError(materialError);
    if (!materialError) onSubmit(text);
  }

  function formatError(materialError: MaterialError): string {
    const keyPrefix = `learn.practice.input.${kind}` as const;
    switch (materialError.code) {
      case "empty":
        return t(`${keyPrefix}.empty`);
      case "tooLong":
        return t(`${keyPrefix}.tooLong`, { maxCount });
      case "tooFew":
        return t(`${keyPrefix}.tooFew`, { minCount });
      case "tooMany":
        return t(`${keyPrefix}.tooMany`, { count: materialError.count, maxCount });
      case "itemTooLong":
        return t(`${keyPrefix}.itemTooLong`, {
          number: materialError.itemIndex + 1,
          maxLength: MAX_ITEM_LENGTH,
        });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={technique.title} leading="close" />}
      footer={<Button label={t("learn.practice.input.start")} onPress={submitText} />}
    >
      <Text variant="secondary" color="textSecondary">
        {t(`learn.practice.input.${kind}.help`, { minCount, maxCount })}
      </Text>
      <TextField
        label={t(`learn.practice.input.${kind}.label`)}
        variant="excerpt"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        errorMessage={error && formatError(error)}
        multiline
        autoFocus
        containerStyle={styles.field}
      />
    </Screen>
  );
}

const useStyles = createStylesHook(({ fontScale }) => ({
  field: { flex: 1, minHeight: 120 * fontScale, maxHeight: 360 * fontScale },
}));
