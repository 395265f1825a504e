import questionsJson from "@assets/content/readingTest.json";

export interface TestQuestion {
  readonly question: string;
  readonly options: readonly string[];
  readonly answer: string;
}

/** The chosen option; null when the user does not remember. */
export type TestAnswer = string | null;

export const TEST_QUESTIONS: readonly TestQuestion[] = questionsJson;

export function countCorrectAnswers(answers: readonly TestAnswer[]): number {
  return TEST_QUESTIONS.filter((question, index) => answers[index] === question.answer).length;
}
