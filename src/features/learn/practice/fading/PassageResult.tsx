import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Surface, Text } from "@/components/primitives";
import { checkPassage } from "@/domain/practice/checkPassage";
import type { PassageWord } from "@/domain/practice/passage";
import { joinDetails } from "@/i18n/format";
import { createStylesHook, spacing } from "@/theme";

import { ResultFrame } from "../ResultFrame";

interface PassageResultProps {
  readonly words: readonly PassageWord[];
  readonly answer: string;
  readonly onRetry: () => void;
}

export function PassageResult({ words, answer, onRetry }: PassageResultProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice.result" });
  const styles = useStyles();
  const wordTexts = words.map(({ text }) => text);
  const { recalledFlags, extraTerms } = checkPassage(wordTexts, answer);
  const missedWords = wordTexts.filter((_, index) => !recalledFlags[index]);

  return (
    <ResultFrame
      score={t("passageScore", { count: words.length - missedWords.length, total: words.length })}
      isComplete={missedWords.length === 0 && extraTerms.length === 0}
      onRetry={onRetry}
    >
      <Surface style={styles.card}>
        <Text variant="reading">
          {words.map(({ text, isLineEnd }, index) => (
            <Text key={index} variant="reading">
              <Text variant="reading" style={!recalledFlags[index] && styles.missed}>
                {text}
              </Text>
              {index < words.length - 1 && (isLineEnd ? "\n" : " ")}
            </Text>
          ))}
        </Text>
        {missedWords.length > 0 && (
          <Text variant="secondary" color="textSecondary">
            {t("missedWords", { words: joinDetails(missedWords) })}
          </Text>
        )}
        {extraTerms.length > 0 && (
          <Text variant="secondary" color="textSecondary">
            {t("extraWords", { words: joinDetails(extraTerms) })}
          </Text>
        )}
      </Surface>
    </ResultFrame>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: { gap: spacing.sm },
  missed: {
    color: tones.unclear.text,
    backgroundColor: tones.unclear.fill,
    textDecorationLine: "underline",
  },
}));
