import { type ReactNode, useState } from "react";

import type { PassageWord } from "@/domain/practice/passage";

import { FadingRounds } from "./FadingRounds";
import { PassageRecall } from "./PassageRecall";
import { PassageResult } from "./PassageResult";

export function FadingPractice({ words }: { readonly words: readonly PassageWord[] }): ReactNode {
  const [hasFaded, setHasFaded] = useState(false);
  const [answer, setAnswer] = useState<string | null>(null);

  if (!hasFaded) return <FadingRounds words={words} onComplete={() => setHasFaded(true)} />;
  if (answer === null) return <PassageRecall onSubmit={setAnswer} />;
  return <PassageResult words={words} answer={answer} onRetry={() => setAnswer(null)} />;
}
