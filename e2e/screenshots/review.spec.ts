import { captureState } from "../support/captureState";
import { gradeCurrentCard } from "../support/study";
import { tapButton } from "../support/test";

for (const scenario of ["review", "review-nothing-due", "review-no-cards"]) {
  captureState(scenario, scenario);
}

for (const scenario of ["review", "review-long-card", "review-last-day", "review-practice"]) {
  captureState(`${scenario}-answer`, scenario, (page) => tapButton(page, "Show answer"));
}

captureState("review-cloze-answer", "review", async (page) => {
  await gradeCurrentCard(page, "Good");
  await tapButton(page, "Show answer");
});

captureState("review-summary", "review-one-card", (page) => gradeCurrentCard(page, "Good"));

captureState("review-round-end", "review-two-rounds", async (page) => {
  for (let cardIndex = 0; cardIndex < 20; cardIndex += 1) await gradeCurrentCard(page, "Good");
});
