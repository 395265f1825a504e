import { openPageScenario, selectWords } from "../support/page";
import { readStoredStudy } from "../support/study";
import { expect, tapButton, tapRadio, test } from "../support/test";

test("check 4: “I don’t get it” makes no card and is listed under its tag", async ({ page }) => {
  await openPageScenario(page, "page-start");
  await selectWords(page, 36, 50);
  await tapButton(page, "I don’t get it");
  await expect
    .poll(() => readStoredStudy(page))
    .toMatchObject({ highlights: [{ tag: "unclear" }], cards: [] });

  await tapButton(page, "More");
  await tapButton(page, /^Highlights/);
  await tapRadio(page, "I don’t get it 1");
  await expect(page.getByRole("button", { name: /^I don’t get it, .*Osmosis is/ })).toBeVisible();
  await expect(page.getByRole("button", { name: "Reread" })).toBeVisible();
});
