import type { Page } from "@playwright/test";

import { gradeCurrentCard, readStoredStudy, setFirstExamDate } from "../support/study";
import { expect, getVisibleText, openScenario, tapButton, test } from "../support/test";

async function readDueDates(page: Page) {
  return (await readStoredStudy(page)).cards.map((card) => card.dueAt);
}

async function reviewThreeCards(page: Page) {
  await tapButton(page, "Review");
  for (let index = 0; index < 3; index += 1) await gradeCurrentCard(page, "Good");
}

test("check 6: with the exam 2 days ahead, every card is due before it", async ({ page }) => {
  await openScenario(page, "study-three-cards");
  await reviewThreeCards(page);
  await tapButton(page, "Done");
  await expect.poll(() => readDueDates(page)).toEqual(Array(3).fill("2027-01-16"));

  await setFirstExamDate(page, "Tuesday 12 January");
  await expect.poll(() => readDueDates(page)).toEqual(Array(3).fill("2027-01-11"));

  await page.evaluate(() => stillpage.services.clock.advanceDays(1));
  await reviewThreeCards(page);
  await expect(getVisibleText(page, /had its last review before the exam/)).toBeVisible();
  await expect
    .poll(async () => (await readStoredStudy(page)).cards)
    .toMatchObject(Array(3).fill({ state: "done", dueAt: "2027-01-11" }));
});
