import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, TextField } from "@/components/primitives";
import {
  type DocumentIndex,
  findWordIndexOfPageLabel,
  getPageLabelBounds,
} from "@/domain/document";
import { spacing, useTheme } from "@/theme";

const MAX_LABEL_LENGTH = 20;

interface GoToPageFormProps {
  readonly index: DocumentIndex;
  readonly onSelect: (wordIndex: number) => void;
}

export function GoToPageForm({ index, onSelect }: GoToPageFormProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [label, setLabel] = useState("");
  const [isNotFound, setIsNotFound] = useState(false);
  const bounds = getPageLabelBounds(index);
  const isNumeric = index.sourcePages.every((page) => /^\d+$/.test(page.label));

  function submit(): void {
    const wordIndex = findWordIndexOfPageLabel(index, label);
    if (wordIndex === null) setIsNotFound(true);
    else onSelect(wordIndex);
  }

  return (
    <TextField
      label={t("page.contents.goToPage.label")}
      isLabelHidden
      icon="document-outline"
      placeholder={
        isLargeText
          ? t("page.contents.goToPage.label")
          : t("page.contents.goToPage.placeholder", bounds)
      }
      value={label}
      onChangeText={(value) => {
        setLabel(value);
        setIsNotFound(false);
      }}
      errorMessage={isNotFound ? t("page.contents.goToPage.notFound", bounds) : null}
      // Front matter has labels such as "iv".
      inputMode={isNumeric ? "numeric" : "text"}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_LABEL_LENGTH}
      returnKeyType="go"
      submitBehavior="submit"
      onSubmitEditing={submit}
      containerStyle={styles.field}
      trailing={
        <Button
          label={t("page.contents.goToPage.submit")}
          variant="plain"
          size="compact"
          isDisabled={label.trim() === ""}
          onPress={submit}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
