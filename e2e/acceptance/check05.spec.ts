import { setFirstExamDate } from "../support/study";
import { expect, getVisibleText, openScenario, test } from "../support/test";

test("check 5: 10,000 unread words and 10 days give 2 review-only days and 1,250 words a day", async ({
  page,
}) => {
  await openScenario(page, "study-no-exam");
  await expect(getVisibleText(page, /^10,000$/)).toBeVisible();
  await setFirstExamDate(page, "Wednesday 20 January");

  await expect(getVisibleText(page, "Exam in 10 days")).toBeVisible();
  await expect(getVisibleText(page, "1,250 words a day")).toBeVisible();
  await expect(getVisibleText(page, "2 review-only days")).toBeVisible();
  await expect(page.getByRole("img", { name: /review-only day$/ })).toHaveText(["18", "19"]);
});
