import type { Page } from "@playwright/test";

import { expect, openScenario, tapButton, tapRadio, test } from "../support/test";

function advanceDays(page: Page, dayCount: number) {
  return page.evaluate((count) => stillpage.services.clock.advanceDays(count), dayCount);
}

test("check 11: the trial unlocks everything for 7 days, and cannot be started again", async ({
  page,
}) => {
  await openScenario(page, "shelf-one-text");
  await tapButton(page, "Settings");
  await tapButton(page, "Start trial");
  await expect(page.getByText("7 days left")).toBeVisible();
  await tapButton(page, "Back");

  await advanceDays(page, 6.9);
  await tapButton(page, /^Biology of the Cell/);
  await tapRadio(page, "Line");
  await expect(page.getByRole("radio", { name: "Line", exact: true })).toBeChecked();

  await advanceDays(page, 1.1);
  await expect(page.getByRole("radio", { name: "Line, in the full version" })).not.toBeChecked();
  await tapButton(page, "Close");
  await tapButton(page, "Continue for free");
  await tapButton(page, "Add a text");
  await tapButton(page, "Not now");
  await tapButton(page, "Settings");
  await expect(page.getByText("Trial ended")).toBeVisible();
  await expect(page.getByRole("button", { name: "Start trial" })).toBeHidden();
});
