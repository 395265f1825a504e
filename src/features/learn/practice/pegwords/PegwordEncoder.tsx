import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, TextField } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { PEG_IDS, type PegId } from "@/domain/practice/pegwords";
import { permuteItems } from "@/domain/practice/permuteItems";

import { Drawing } from "../../Drawing";
import { Instruction } from "../Instruction";
import { PracticeFrame } from "../PracticeFrame";
import type { ListEncoderProps, RecallPrompt } from "../types";
import { PEG_DRAWINGS } from "./pegDrawings";
import { PegRhymes } from "./PegRhymes";

/** The user learns the pegs and then invents a scene for each. Recall jumps between numbers. */
export function PegwordEncoder({ items, onComplete }: ListEncoderProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "learn.practice" });
  const [matchedCount, setMatchedCount] = useState(0);
  const [scenes, setScenes] = useState<readonly string[]>([]);
  const [scene, setScene] = useState("");
  const [isSceneMissing, setIsSceneMissing] = useState(false);
  const pegIds = PEG_IDS.slice(0, items.length);
  const fraction = (matchedCount + scenes.length) / (2 * items.length);

  const unmatchedId = pegIds[matchedCount];
  if (unmatchedId) {
    return (
      <PegRhymes
        pegIds={pegIds}
        currentId={unmatchedId}
        fraction={fraction}
        onMatch={() => setMatchedCount(matchedCount + 1)}
      />
    );
  }

  function createPrompt(pegId: PegId, index: number): RecallPrompt & { cue: string } {
    const number = index + 1;
    return {
      item: items[index] ?? "",
      scene: scenes[index],
      cue: t("pegwords.peg", { number, peg: t(`pegwords.names.${pegId}`) }),
      question: t("pegwords.question", { number }),
      help: t("pegwords.questionHelp"),
      picture: <Drawing paths={PEG_DRAWINGS[pegId]} size={72} />,
    };
  }

  function addScene(): void {
    const isBlank = scene.trim() === "";
    setIsSceneMissing(isBlank);
    if (isBlank) return;
    setScenes([...scenes, scene.trim()]);
    setScene("");
  }

  const prompts = pegIds.map(createPrompt);
  const pegId = pegIds[scenes.length];
  const prompt = prompts[scenes.length];
  const footer = pegId ? (
    <Button label={t("pegwords.hang")} onPress={addScene} />
  ) : (
    <Button label={t("startRecall")} onPress={() => onComplete(permuteItems(prompts))} />
  );

  return (
    <PracticeFrame
      stage="prepare"
      fraction={fraction}
      hasTypedText={scene !== "" || scenes.length > 0}
      footer={footer}
    >
      {pegId && prompt ? (
        <>
          <Instruction
            title={t("pegwords.pair", { item: prompt.item, peg: t(`pegwords.names.${pegId}`) })}
            help={t("pegwords.pairHelp")}
            position={t("position", { number: scenes.length + 1, total: items.length })}
            picture={<Drawing paths={PEG_DRAWINGS[pegId]} size={96} />}
          />
          <TextField
            label={t("pegwords.sceneLabel")}
            value={scene}
            onChangeText={(text) => {
              setScene(text);
              setIsSceneMissing(false);
            }}
            errorMessage={isSceneMissing ? t("pegwords.missingScene") : null}
            onSubmitEditing={addScene}
            submitBehavior="submit"
            blurOnSubmit={false}
            enterKeyHint="next"
          />
        </>
      ) : (
        <Instruction title={t("pegwords.review")} help={t("pegwords.reviewHelp")} />
      )}
      {scenes.length > 0 && (
        <ListGroup>
          {prompts.slice(0, scenes.length).map(({ item, scene: subtitle, cue }) => (
            <ListRow key={cue} title={item} subtitle={subtitle} value={cue} />
          ))}
        </ListGroup>
      )}
    </PracticeFrame>
  );
}
