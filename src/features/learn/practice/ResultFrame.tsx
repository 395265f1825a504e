import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconCircle, useAnnouncement } from "@/components/primitives";
import { ButtonPair, Message } from "@/components/shared";
import { MATERIAL_RULES } from "@/domain/practice/material";

import { usePractice } from "./PracticeContext";
import { PracticeFrame } from "./PracticeFrame";

interface ResultFrameProps {
  /** Such as "5 of 6 recalled". */
  readonly score: string;
  readonly isComplete: boolean;
  readonly onRetry: () => void;
  readonly children: ReactNode;
}

export function ResultFrame({ score, isComplete, onRetry, children }: ResultFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"Technique">["navigation"]>();
  const { technique, isSample, onEditMaterial } = usePractice();
  const { kind } = MATERIAL_RULES[technique.id];

  useAnnouncement(score);

  const retry = { label: t("learn.practice.result.retry"), onPress: onRetry };
  // The discard guard lets `popTo` through: Done is the user's answer to its question.
  const finish = { label: t("common.done"), onPress: () => navigation.popTo("Tabs") };
  const footer = (
    <ButtonPair main={isComplete ? finish : retry} alternative={isComplete ? retry : finish} />
  );

  return (
    <PracticeFrame stage="result" fraction={1} footer={footer}>
      <Message
        picture={<IconCircle icon={isComplete ? "sparkles-outline" : "leaf-outline"} />}
        title={score}
        message={t(isComplete ? "learn.practice.result.complete" : "learn.practice.result.partial")}
      />
      {children}
      <Button
        label={t(`learn.practice.input.${kind}.${isSample ? "open" : "edit"}`)}
        icon="create-outline"
        variant="secondary"
        onPress={onEditMaterial}
      />
    </PracticeFrame>
  );
}
