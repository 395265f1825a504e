import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";
import { ButtonPair } from "@/components/shared";
import { FADING_ROUND_COUNT, INITIAL_FADING_STATE } from "@/domain/practice/fading";
import type { PassageWord } from "@/domain/practice/passage";

import { Instruction } from "../Instruction";
import { PracticeFrame } from "../PracticeFrame";
import { FadedPassage } from "./FadedPassage";

interface FadingRoundsProps {
  readonly words: readonly PassageWord[];
  readonly onComplete: () => void;
}

/** The user recites the passage with fewer cues each round, and repeats a round after a peek. */
export function FadingRounds({ words, onComplete }: FadingRoundsProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice" });
  const [state, setState] = useState(INITIAL_FADING_STATE);
  const { roundIndex, revealedIndexes } = state;
  const isFirstRound = roundIndex === 0;
  const isLastRound = roundIndex === FADING_ROUND_COUNT - 1;

  function finishRound(): void {
    if (isLastRound) onComplete();
    else setState({ roundIndex: roundIndex + 1, revealedIndexes: [] });
  }

  const footer =
    revealedIndexes.length > 0 ? (
      <ButtonPair
        main={{
          label: t("fading.retry", { count: revealedIndexes.length }),
          onPress: () => setState({ roundIndex, revealedIndexes: [] }),
        }}
        alternative={{ label: t("fading.continueAnyway"), onPress: finishRound }}
      />
    ) : (
      <Button label={t(isLastRound ? "startRecall" : "fading.fade")} onPress={finishRound} />
    );

  return (
    <PracticeFrame
      stage="prepare"
      fraction={roundIndex / FADING_ROUND_COUNT}
      stepIndex={roundIndex}
      footer={footer}
    >
      <Instruction
        title={t(isFirstRound ? "fading.read" : "fading.recite")}
        help={t(isFirstRound ? "fading.readHelp" : "fading.reciteHelp")}
        position={t("fading.round", { number: roundIndex + 1, total: FADING_ROUND_COUNT })}
      />
      <FadedPassage
        words={words}
        state={state}
        onReveal={(wordIndex) =>
          setState({ roundIndex, revealedIndexes: [...revealedIndexes, wordIndex] })
        }
      />
    </PracticeFrame>
  );
}
