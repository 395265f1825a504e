import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconCircle, Text } from "@/components/primitives";
import {
  ButtonPair,
  ListGroup,
  Message,
  Screen,
  ScreenHeader,
  useShowToast,
} from "@/components/shared";
import {
  countCorrectAnswers,
  TEST_QUESTIONS,
  type TestAnswer,
} from "@/domain/readingTest/questions";
import { suggestMode, TEST_WPM } from "@/domain/readingTest/suggestMode";
import { useFeatureAccess } from "@/features/entitlement";
import { useStores } from "@/stores";
import { spacing } from "@/theme";

export function ResultStage({ answers }: { readonly answers: readonly TestAnswer[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"ReadingTest">["navigation"]>();
  const stores = useStores();
  const showToast = useShowToast();
  const { canUse } = useFeatureAccess();
  const correctCount = countCorrectAnswers(answers);
  const { mode, wpm } = suggestMode(correctCount, canUse({ feature: "lineMode" }));
  const modeName = t(`common.modes.${mode}`);
  const spotReason = wpm === TEST_WPM ? "samePace" : "slowerPace";

  function openShelf(): void {
    navigation.popTo("Tabs", { screen: "Shelf" });
  }

  function applySuggestion(): void {
    stores.updatePreferences(wpm === null ? { defaultMode: mode } : { defaultMode: mode, wpm });
    showToast({ message: t("onboarding.test.result.defaultSaved", { mode: modeName }) });
    openShelf();
  }

  const footer = (
    <ButtonPair
      main={{
        label: t("onboarding.test.result.makeDefault", { mode: modeName }),
        onPress: applySuggestion,
      }}
      alternative={{ label: t("onboarding.goToShelf"), onPress: openShelf }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t("onboarding.test.result.label")} leading="close" />}
      footer={footer}
      contentStyle={styles.content}
    >
      <Message
        picture={<IconCircle icon="compass-outline" size={72} />}
        title={
          wpm === null
            ? t("onboarding.test.result.title", { mode: modeName })
            : t("onboarding.test.result.titleWithPace", { mode: modeName, wpm })
        }
        message={t(`onboarding.test.result.reasons.${mode === "spot" ? spotReason : mode}`)}
      />
      <ListGroup
        title={t("onboarding.test.result.answers", {
          count: correctCount,
          total: TEST_QUESTIONS.length,
        })}
      >
        {TEST_QUESTIONS.map(({ question, answer }, index) => {
          const isCorrect = answers[index] === answer;
          const status = t(`onboarding.test.result.${isCorrect ? "correct" : "incorrect"}`);
          return (
            <View key={question} accessible style={styles.row}>
              <View accessible role="img" aria-label={status}>
                <IconCircle
                  icon={isCorrect ? "checkmark" : "remove"}
                  tone={isCorrect ? "keypoint" : "neutral"}
                  size={32}
                />
              </View>
              <View style={styles.rowText}>
                <Text variant="secondary" color="textSecondary">
                  {question}
                </Text>
                <Text variant="rowTitle">{answer}</Text>
              </View>
            </View>
          );
        })}
      </ListGroup>
      <Text variant="secondary" color="textSecondary" isCentered>
        {t("onboarding.test.result.caveat")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  rowText: { flex: 1 },
});
