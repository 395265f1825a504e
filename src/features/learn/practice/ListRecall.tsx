import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, IconButton, TextField } from "@/components/primitives";
import { SectionLabel } from "@/components/shared";
import { radii, sizes, spacing } from "@/theme";

import { Instruction } from "./Instruction";
import { ChipRow, ItemChip } from "./ItemChip";
import { PracticeFrame } from "./PracticeFrame";
import type { RecallPrompt } from "./types";

interface ListRecallProps {
  readonly prompts: readonly RecallPrompt[];
  readonly onSubmit: (answers: readonly string[]) => void;
}

/** Asks for one item at a time in the same field, so that the keyboard stays open. */
export function ListRecall({ prompts, onSubmit }: ListRecallProps): ReactNode {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState(() => prompts.map(() => ""));
  const [promptIndex, setPromptIndex] = useState(0);
  const prompt = prompts[promptIndex];
  if (!prompt) return null;

  const answer = answers[promptIndex] ?? "";
  const isLast = promptIndex === prompts.length - 1;
  const isBlank = answer.trim() === "";
  const nextLabel = t(isBlank ? "learn.practice.recall.skip" : "learn.practice.recall.next");

  function submitAnswer(): void {
    if (isLast) onSubmit(answers);
    else setPromptIndex(promptIndex + 1);
  }

  const footer = (
    <View style={styles.actions}>
      <IconButton
        icon="arrow-back"
        label={t("learn.practice.recall.previous")}
        fillColor="fill"
        isDisabled={promptIndex === 0}
        onPress={() => setPromptIndex(promptIndex - 1)}
        style={styles.previous}
      />
      <Button
        label={isLast ? t("learn.practice.recall.check") : nextLabel}
        variant={isBlank && !isLast ? "secondary" : "primary"}
        onPress={submitAnswer}
        style={styles.next}
      />
    </View>
  );

  return (
    <PracticeFrame
      stage="recall"
      fraction={promptIndex / prompts.length}
      hasTypedText
      footer={footer}
    >
      <Instruction
        title={prompt.question}
        help={prompt.help ?? t("learn.practice.recall.help")}
        position={t("learn.practice.position", { number: promptIndex + 1, total: prompts.length })}
        picture={prompt.picture}
      />
      <TextField
        label={t("learn.practice.recall.label")}
        variant="reading"
        value={answer}
        onChangeText={(text) =>
          setAnswers(answers.map((other, index) => (index === promptIndex ? text : other)))
        }
        onSubmitEditing={submitAnswer}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint={isLast ? "done" : "next"}
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      {promptIndex > 0 && <SectionLabel>{t("learn.practice.recall.earlierAnswers")}</SectionLabel>}
      <ChipRow>
        {answers.slice(0, promptIndex).map((text, index) => (
          <ItemChip
            key={index}
            label={text.trim() || t("learn.practice.recall.blankAnswer")}
            state="idle"
          />
        ))}
      </ChipRow>
    </PracticeFrame>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
  previous: { width: sizes.button, borderRadius: radii.button },
  next: { flex: 1 },
});
