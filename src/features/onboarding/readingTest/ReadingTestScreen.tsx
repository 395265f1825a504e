import { type ReactNode, useState } from "react";

import { createId } from "@/domain/createId";
import type { DocumentText } from "@/domain/document";
import {
  countCorrectAnswers,
  TEST_QUESTIONS,
  type TestAnswer,
} from "@/domain/readingTest/questions";
import { openStarterText } from "@/domain/readingTest/starterDocument";
import { TEST_WPM } from "@/domain/readingTest/suggestMode";
import { useStores } from "@/stores";

import { IntroductionStage } from "./IntroductionStage";
import { PassageStage } from "./PassageStage";
import { QuestionStage } from "./QuestionStage";
import { ResultStage } from "./ResultStage";

export function ReadingTestScreen(): ReactNode {
  const stores = useStores();
  const [text, setText] = useState<DocumentText | null>(null);
  const [hasReadPassage, setHasReadPassage] = useState(false);
  const [answers, setAnswers] = useState<readonly TestAnswer[]>([]);
  const question = TEST_QUESTIONS[answers.length];

  function recordAnswer(answer: TestAnswer): void {
    const nextAnswers = [...answers, answer];
    setAnswers(nextAnswers);
    if (nextAnswers.length < TEST_QUESTIONS.length) return;
    const readingTest = {
      id: createId(),
      takenAt: stores.services.clock.now(),
      wpm: TEST_WPM,
      correct: countCorrectAnswers(nextAnswers),
    };
    stores.updateLibrary((library) => ({
      ...library,
      readingTests: [...library.readingTests, readingTest],
    }));
  }

  if (!text) return <IntroductionStage onStart={async () => setText(await openStarterText())} />;
  if (!hasReadPassage) return <PassageStage text={text} onFinish={() => setHasReadPassage(true)} />;
  if (!question) return <ResultStage answers={answers} />;
  return (
    <QuestionStage
      key={answers.length}
      question={question}
      number={answers.length + 1}
      onAnswer={recordAnswer}
    />
  );
}
