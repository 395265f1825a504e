import { getStringAsync } from "expo-clipboard";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, ErrorText, Surface, Text, TextField } from "@/components/primitives";
import {
  Screen,
  ScreenHeader,
  useDiscardGuard,
  useIsShortWindow,
  useShowToast,
} from "@/components/shared";
import { MAX_TITLE_LENGTH } from "@/domain/shelf/title";
import { useFeatureAccess } from "@/features/entitlement";
import { importPastedText } from "@/importers";
import { useStores } from "@/stores";
import { spacing } from "@/theme";

import { getImportFailure } from "./importFailure";

/** A native text input lays out all of its text, which freezes a phone for a whole book. */
const MAX_EDITABLE_LENGTH = 20_000;
const PREVIEW_LENGTH = 600;

const ERROR_KEYS = {
  unreadable: "empty",
  "no-text": "empty",
  "too-large": "tooLarge",
  storage: "storage",
} as const;

export function PasteScreen({ navigation }: ScreenProps<"Paste">): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();
  const isShortWindow = useIsShortWindow();
  const { requireFeature } = useFeatureAccess();
  const [title, setTitle] = useState("");
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const saveControllerRef = useRef<AbortController>(null);

  useDiscardGuard(text !== "" || title !== "");
  useEffect(() => () => saveControllerRef.current?.abort(), []);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  async function pasteFromClipboard(): Promise<void> {
    // Reading rejects when the user refuses the system's paste prompt.
    const clipboardText = await getStringAsync().catch(() => "");
    if (clipboardText) changeText(clipboardText);
    else setErrorMessage(t("import.paste.clipboardEmpty"));
  }

  async function saveText(): Promise<void> {
    if (saveControllerRef.current) return;
    saveControllerRef.current = new AbortController();
    const { signal } = saveControllerRef.current;
    setIsSaving(true);
    try {
      const metadata = await stores.addDocument(await importPastedText(title, text, { signal }), {
        signal,
      });
      showToast({ message: t("import.added", { title: metadata.title }) });
      navigation.popTo("Tabs", { screen: "Shelf" });
    } catch (error) {
      setErrorMessage(t(`import.paste.errors.${ERROR_KEYS[getImportFailure(error).code]}`));
      saveControllerRef.current = null;
      setIsSaving(false);
    }
  }

  // A short window would hide it below the field, so there it is in the footer.
  const clipboardButton = text === "" && (
    <Button
      label={t("import.paste.fromClipboard")}
      icon="clipboard-outline"
      variant="secondary"
      onPress={pasteFromClipboard}
    />
  );

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t("import.pasteText")} />}
      footer={
        <View style={styles.footer}>
          {isShortWindow && clipboardButton}
          <Button
            label={t("import.paste.add")}
            isBusy={isSaving}
            onPress={() => requireFeature({ feature: "addDocument" }, saveText)}
            style={styles.addButton}
          />
        </View>
      }
      contentStyle={styles.content}
    >
      <TextField
        label={t("import.paste.titleLabel")}
        placeholder={t("import.paste.titlePlaceholder")}
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setTitle}
      />
      {text.length > MAX_EDITABLE_LENGTH ? (
        <LongTextPreview text={text} errorMessage={errorMessage} onClear={() => changeText("")} />
      ) : (
        <TextField
          label={t("import.paste.textLabel")}
          placeholder={t("import.paste.textPlaceholder")}
          variant="excerpt"
          multiline
          value={text}
          errorMessage={errorMessage}
          onChangeText={changeText}
          containerStyle={styles.textField}
        />
      )}
      {!isShortWindow && clipboardButton}
    </Screen>
  );
}

interface LongTextPreviewProps {
  readonly text: string;
  readonly errorMessage: string | null;
  readonly onClear: () => void;
}

function LongTextPreview({ text, errorMessage, onClear }: LongTextPreviewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface style={styles.preview}>
      <View style={styles.previewHeader}>
        <Text variant="label" style={styles.previewTitle}>
          {t("import.paste.longText")}
        </Text>
        <Button label={t("import.paste.clear")} variant="plain" size="link" onPress={onClear} />
      </View>
      {errorMessage !== null && <ErrorText>{errorMessage}</ErrorText>}
      <Text variant="excerpt" color="textSecondary" numberOfLines={10}>
        {text.slice(0, PREVIEW_LENGTH).trim()}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  footer: { flexDirection: "row", gap: spacing.sm },
  addButton: { flex: 1 },
  // The field takes the free height and scrolls inside, so a long paste does not lengthen the screen.
  textField: { flexGrow: 1, height: 128 },
  preview: { paddingTop: spacing.xs },
  previewHeader: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  previewTitle: { flex: 1 },
});
