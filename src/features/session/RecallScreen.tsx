import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconCircle, Text, TextField } from "@/components/primitives";
import {
  ButtonPair,
  Screen,
  useConfirmDiscard,
  useDiscardGuard,
  useIsKeyboardOpen,
  useIsShortWindow,
  useShowToast,
} from "@/components/shared";
import { MAX_RECALL_LENGTH, setRecallSentence, summarizeSession } from "@/domain/recall/recall";
import { formatNumber } from "@/i18n/format";
import { useStores, useStudy } from "@/stores";
import { spacing, useTheme } from "@/theme";

export function RecallScreen({ navigation, route }: ScreenProps<"Recall">): ReactNode {
  const { documentId, sessionId } = route.params;
  const { t } = useTranslation();
  const stores = useStores();
  const study = useStudy(documentId);
  const showToast = useShowToast();
  const confirmDiscard = useConfirmDiscard();
  const isKeyboardOpen = useIsKeyboardOpen();
  const isShortWindow = useIsShortWindow();
  const { typography } = useTheme();
  const [sentence, setSentence] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isBlank = sentence.trim() === "";
  const lineCount = isShortWindow ? 2 : 3;
  const summary = study && summarizeSession(study, sessionId);

  useDiscardGuard(!isBlank);

  function returnToShelf(): void {
    navigation.popTo("Tabs", { screen: "Shelf" });
  }

  function saveSentence(): void {
    setHasSubmitted(true);
    if (isBlank) return;
    stores.updateStudy(documentId, (current) => setRecallSentence(current, sessionId, sentence));
    showToast({ message: t("session.recall.saved") });
    returnToShelf();
  }

  async function skipSentence(): Promise<void> {
    if (isBlank || (await confirmDiscard())) returnToShelf();
  }

  const footer = (
    <ButtonPair
      main={{ label: t("common.save"), onPress: saveSentence }}
      alternative={isKeyboardOpen ? undefined : { label: t("common.skip"), onPress: skipSentence }}
    />
  );

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      {!isKeyboardOpen && !isShortWindow && (
        <IconCircle icon="checkmark" tone="keypoint" size={52} />
      )}
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t("session.recall.title")}
        </Text>
        <Text color="textSecondary">{t("session.recall.hint")}</Text>
      </View>
      <TextField
        label={t("session.recall.label")}
        placeholder={t("session.recall.placeholder")}
        isLabelHidden
        variant="reading"
        multiline
        hasCounter
        maxLength={MAX_RECALL_LENGTH}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={sentence}
        errorMessage={hasSubmitted && isBlank ? t("session.recall.empty") : null}
        onChangeText={setSentence}
        style={{ height: lineCount * typography.reading.lineHeight + 2 * spacing.md }}
      />
      {summary && (
        <View style={styles.figures}>
          <SessionFigure unit="words" count={summary.wordCount} />
          <SessionFigure unit="minutes" count={summary.minuteCount} />
          <SessionFigure unit="cards" count={summary.cardCount} />
        </View>
      )}
    </Screen>
  );
}

function SessionFigure({
  unit,
  count,
}: {
  readonly unit: "words" | "minutes" | "cards";
  readonly count: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.figure}>
      <Text variant="heading">{formatNumber(count)}</Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {t(`session.recall.${unit}`, { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.screen, paddingTop: spacing.xl },
  heading: { gap: spacing.xs },
  figures: { flexDirection: "row", gap: spacing.sm, paddingTop: spacing.xs },
  figure: { flex: 1, alignItems: "center" },
});
