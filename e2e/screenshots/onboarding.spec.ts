import type { Page } from "@playwright/test";

import { captureState } from "../support/captureState";
import { answerQuestions } from "../support/learn";
import { tapButton, tapRadio } from "../support/test";

const FRAME_STEP_MS = 100;

/** Plays the passage on Playwright's clock, which is quicker than a minute of real time. */
async function skipPassage(page: Page) {
  await page.clock.install();
  await tapButton(page, "Start");
  const question = page.getByText("Question 1 of 3");
  while (!(await question.isVisible())) await page.clock.fastForward(FRAME_STEP_MS);
}

captureState("onboarding", "first-launch");
captureState("test-introduction", "learn-reading-test");
captureState("test-count-in", "learn-reading-test", (page) => tapButton(page, "Start"));
captureState("test-paused", "learn-reading-test", async (page) => {
  await tapButton(page, "Start");
  await page.getByTestId(/^spot-word-[1-9]/).waitFor();
  await tapButton(page, "Pause");
});
captureState("test-question", "learn-reading-test", async (page) => {
  await skipPassage(page);
  await tapRadio(page, "A glacier");
});
captureState("test-result", "learn-reading-test", async (page) => {
  await skipPassage(page);
  await answerQuestions(page, ["A glacier", "Five minutes", "Quebec"]);
});
