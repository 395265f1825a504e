import type { ReactNode } from "react";

import { splitList } from "@/domain/practice/material";
import { splitPassage } from "@/domain/practice/passage";
import type { Technique } from "@/domain/practice/techniques";

import { AcronymEncoder } from "./acronym/AcronymEncoder";
import { ChunkingEncoder } from "./chunking/ChunkingEncoder";
import { FadingPractice } from "./fading/FadingPractice";
import { ListPractice } from "./ListPractice";
import { LociEncoder } from "./loci/LociEncoder";
import { PegwordEncoder } from "./pegwords/PegwordEncoder";
import { PracticeContext } from "./PracticeContext";
import { StoryEncoder } from "./story/StoryEncoder";

const LIST_ENCODERS = {
  loci: LociEncoder,
  acronym: AcronymEncoder,
  chunking: ChunkingEncoder,
  story: StoryEncoder,
  pegwords: PegwordEncoder,
};

interface PracticeProps {
  readonly technique: Technique;
  /** Text that passed `validateMaterial`; null for the technique's sample. */
  readonly ownText: string | null;
  readonly onEditMaterial: () => void;
}

/** A guided practice: memorising with the technique, recall, and the result. */
export function Practice({ technique, ownText, onEditMaterial }: PracticeProps): ReactNode {
  const text = ownText ?? technique.sample.text;
  return (
    <PracticeContext value={{ technique, isSample: ownText === null, onEditMaterial }}>
      {technique.id === "fading" ? (
        <FadingPractice words={splitPassage(text)} />
      ) : (
        <ListPractice items={splitList(text)} Encoder={LIST_ENCODERS[technique.id]} />
      )}
    </PracticeContext>
  );
}
