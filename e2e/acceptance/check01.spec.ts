import { getShelfRows } from "../support/import";
import { expect, openScenario, readStoredState, tapButton, test } from "../support/test";

test("check 1: a fresh install lists only the starter, and deleting it gives the empty state", async ({
  page,
}) => {
  await openScenario(page, "first-launch");
  await tapButton(page, "Go to my shelf");
  await expect(getShelfRows(page)).toHaveText([/Starter · 0%/]);

  await tapButton(page, /^More for/);
  await tapButton(page, "Delete");
  await page
    .getByRole("dialog", { name: /^Delete/ })
    .getByRole("button", { name: "Delete" })
    .tap();
  await expect(page.getByText("Import a file or paste text")).toBeVisible();

  await page.reload();
  await expect(page.getByText("Import a file or paste text")).toBeVisible();
  expect((await readStoredState(page)).documents).toEqual([]);
});
