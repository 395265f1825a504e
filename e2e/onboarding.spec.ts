import { answerQuestions, readPassage } from "./support/learn";
import {
  expect,
  getVisibleText,
  openScenario,
  readStoredState,
  tapButton,
  test,
} from "./support/test";

const STARTER_TITLE = "Two Months Without a Clock";

test("first launch goes straight to the Shelf, and only once", async ({ page }) => {
  await openScenario(page, "first-launch");
  await expect(page.getByText("It won’t make you read faster")).toBeVisible();
  await expect(page.getByText("It won’t silence your inner voice")).toBeVisible();

  await tapButton(page, "Go to my shelf");
  await expect(getVisibleText(page, STARTER_TITLE).first()).toBeVisible();
  await expect
    .poll(async () => (await readStoredState(page)).library.hasCompletedOnboarding)
    .toBe(true);

  await page.reload();
  await expect(page.getByRole("heading", { name: "Shelf" })).toBeVisible();
});

test("first launch goes through the reading test to the Shelf", async ({ page }) => {
  test.slow();
  await openScenario(page, "first-launch");
  await tapButton(page, "Take the 1-minute reading test");
  await readPassage(page);
  await answerQuestions(page, ["A glacier", "Five minutes", "I don’t remember"]);

  await expect(page.getByRole("heading", { name: "Try Spot at 200 wpm" })).toBeVisible();
  await tapButton(page, "Make Spot my default");

  await expect(getVisibleText(page, STARTER_TITLE).first()).toBeVisible();
  await expect
    .poll(async () => (await readStoredState(page)).library)
    .toMatchObject({
      readingTests: [{ wpm: 250, correct: 2 }],
      preferences: { defaultMode: "spot", wpm: 200 },
    });
});
