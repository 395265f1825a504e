import { getShelfRows, importFromShelf } from "../support/import";
import { expect, openScenario, tapButton, test } from "../support/test";

test("check 2: a free user's second import opens the upgrade prompt", async ({ page }) => {
  await openScenario(page, "shelf-starter");
  await importFromShelf(page, "Mitosis.txt", "Cells divide by mitosis.");
  await expect(getShelfRows(page)).toHaveCount(2);

  await tapButton(page, "Add a text");
  await expect(page.getByRole("dialog", { name: "Room for every text" })).toBeVisible();
});
