import { type ComponentType, type ReactNode, useState } from "react";

import { ListRecall } from "./ListRecall";
import { ListResult } from "./ListResult";
import type { ListEncoderProps, RecallPrompt } from "./types";

interface ListPracticeProps {
  readonly items: readonly string[];
  readonly Encoder: ComponentType<ListEncoderProps>;
}

export function ListPractice({ items, Encoder }: ListPracticeProps): ReactNode {
  const [prompts, setPrompts] = useState<readonly RecallPrompt[] | null>(null);
  const [answers, setAnswers] = useState<readonly string[] | null>(null);

  if (!prompts) return <Encoder items={items} onComplete={setPrompts} />;
  if (!answers) return <ListRecall prompts={prompts} onSubmit={setAnswers} />;
  return <ListResult prompts={prompts} answers={answers} onRetry={() => setAnswers(null)} />;
}
