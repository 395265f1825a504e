import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Button,
  Icon,
  OptionTile,
  ProgressBar,
  Text,
  useAnnouncement,
} from "@/components/primitives";
import { Screen, ScreenHeader, useIsShortWindow } from "@/components/shared";
import { TEST_QUESTIONS, type TestAnswer, type TestQuestion } from "@/domain/readingTest/questions";
import { sizes, spacing, useTheme } from "@/theme";

interface QuestionStageProps {
  readonly question: TestQuestion;
  /** From 1. */
  readonly number: number;
  readonly onAnswer: (answer: TestAnswer) => void;
}

export function QuestionStage({ question, number, onAnswer }: QuestionStageProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "onboarding.test" });
  const { colors } = useTheme();
  const [answer, setAnswer] = useState<TestAnswer>();
  // In landscape, one column would hide the last options below the footer.
  const isGrid = useIsShortWindow();
  const total = TEST_QUESTIONS.length;

  useAnnouncement(question.question);

  function renderOption(option: TestAnswer): ReactNode {
    const label = option ?? t("noAnswer");
    const isSelected = option === answer;
    return (
      <OptionTile
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={() => setAnswer(option)}
        style={[styles.option, isGrid && styles.gridOption]}
      >
        <Icon
          name={isSelected ? "radio-button-on" : "radio-button-off"}
          color={isSelected ? colors.primary : colors.textSecondary}
        />
        <Text
          variant="rowTitle"
          color={option === null ? "textSecondary" : "text"}
          style={styles.optionLabel}
        >
          {label}
        </Text>
      </OptionTile>
    );
  }

  const footer = (
    <Button
      label={t(number === total ? "finish" : "next")}
      isDisabled={answer === undefined}
      onPress={() => onAnswer(answer ?? null)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t("questionNumber", { number, total })} leading="close" />}
      footer={footer}
    >
      <ProgressBar fraction={number / total} />
      <Text role="heading" variant="heading" style={styles.question}>
        {question.question}
      </Text>
      <View
        role="radiogroup"
        aria-label={question.question}
        style={[styles.options, isGrid && styles.grid]}
      >
        {[...question.options, null].map(renderOption)}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: spacing.xs },
  options: { gap: spacing.sm },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  gridOption: { flexGrow: 1, flexBasis: "40%" },
  optionLabel: { flex: 1 },
});
