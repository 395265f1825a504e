import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, TextField } from "@/components/primitives";

import { Instruction } from "../Instruction";
import { PracticeFrame } from "../PracticeFrame";

/** Holds the longest allowed passage, and bounds the work of `checkPassage`. */
const MAX_ANSWER_LENGTH = 4000;

export function PassageRecall({
  onSubmit,
}: {
  readonly onSubmit: (answer: string) => void;
}): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice" });
  const [answer, setAnswer] = useState("");
  return (
    <PracticeFrame
      stage="recall"
      fraction={0}
      hasTypedText={answer !== ""}
      footer={<Button label={t("fading.check")} onPress={() => onSubmit(answer)} />}
    >
      <Instruction title={t("fading.recall")} help={t("recall.help")} />
      <TextField
        label={t("fading.label")}
        variant="excerpt"
        value={answer}
        onChangeText={setAnswer}
        maxLength={MAX_ANSWER_LENGTH}
        multiline
        autoFocus
        style={styles.answer}
      />
    </PracticeFrame>
  );
}

const styles = StyleSheet.create({ answer: { height: 148 } });
