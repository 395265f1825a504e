import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconCircle, Text } from "@/components/primitives";
import { ListGroup } from "@/components/shared";
import { checkList, type ItemResult } from "@/domain/practice/checkList";
import { joinDetails } from "@/i18n/format";
import { spacing } from "@/theme";

import { ResultFrame } from "./ResultFrame";
import type { RecallPrompt } from "./types";

const STATUS_MARKS = {
  correct: { icon: "checkmark", tone: "keypoint" },
  misplaced: { icon: "swap-vertical", tone: "date" },
  missed: { icon: "close", tone: "unclear" },
} as const;

interface ListResultProps {
  readonly prompts: readonly RecallPrompt[];
  readonly answers: readonly string[];
  readonly onRetry: () => void;
}

export function ListResult({ prompts, answers, onRetry }: ListResultProps): ReactNode {
  const { t } = useTranslation();
  const results = checkList(prompts, answers);
  const count = results.filter(({ status }) => status === "correct").length;
  return (
    <ResultFrame
      score={t("learn.practice.result.listScore", { count, total: prompts.length })}
      isComplete={count === prompts.length}
      onRetry={onRetry}
    >
      <ListGroup>
        {prompts.map((prompt, index) => {
          const result = results[index];
          return result && <ResultRow key={index} prompt={prompt} result={result} />;
        })}
      </ListGroup>
    </ResultFrame>
  );
}

interface ResultRowProps {
  readonly prompt: RecallPrompt;
  readonly result: ItemResult;
}

function ResultRow({ prompt, result: { status, wrongAnswer } }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const outcome = wrongAnswer
    ? t("learn.practice.result.wrongAnswer", { answer: wrongAnswer })
    : t(`learn.practice.result.statuses.${status}`);
  return (
    <View accessible style={styles.row}>
      <IconCircle {...STATUS_MARKS[status]} size={32} />
      <View style={styles.text}>
        <Text variant="rowTitle">{prompt.item}</Text>
        <Text variant="secondary" color="textSecondary">
          {prompt.cue ? joinDetails([prompt.cue, outcome]) : outcome}
        </Text>
        {status !== "correct" && prompt.scene ? (
          <Text variant="secondary" color="textSecondary">
            {t("learn.practice.result.scene", { scene: prompt.scene })}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
