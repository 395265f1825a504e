import { readFile } from "node:fs/promises";

import { chooseBackupFile } from "./support/settings";
import {
  expect,
  getVisibleText,
  openScenario,
  readStoredState,
  tapButton,
  tapRadio,
  test,
} from "./support/test";

test("a backup brings a text back after deleting all data", async ({ page }) => {
  await openScenario(page, "settings-reminder");
  const downloadEvent = page.waitForEvent("download");
  await tapButton(page, "Save a backup");
  const backup = await readFile(await (await downloadEvent).path(), "utf8");

  await tapButton(page, "Delete all data");
  await tapButton(page, "Delete everything");
  await tapButton(page, "Go to my shelf");
  await expect(getVisibleText(page, "Cell Biology")).toHaveCount(0);

  await tapButton(page, "Settings");
  await chooseBackupFile(page, backup);
  await tapButton(page, "Replace my data");
  await expect(getVisibleText(page, "Backup restored")).toBeVisible();
  await page.reload();

  await expect(getVisibleText(page, "Cell Biology").first()).toBeVisible();
  const { documents, library } = await readStoredState(page);
  expect(documents).toMatchObject([{ title: "Cell Biology", wordCount: 600 }]);
  expect(library.preferences.reminderTime).toBe("18:30");
});

test("a changed default survives a relaunch", async ({ page }) => {
  await openScenario(page, "settings-free");
  await tapButton(page, "Default font, Book");
  await tapRadio(page, "Dyslexia");
  await expect
    .poll(async () => (await readStoredState(page)).library.preferences.font)
    .toBe("dyslexic");

  await page.reload();
  await tapButton(page, "Settings");

  await expect(page.getByRole("button", { name: "Default font, Dyslexia" })).toBeVisible();
});

test("the reminder is scheduled at the chosen time and opens Study", async ({ page }) => {
  await openScenario(page, "settings-free");

  await page.getByRole("switch", { name: "Daily reminder" }).tap();
  await tapButton(page, "Time, 18:00");
  await tapButton(page, "Increase Minute");
  await tapButton(page, "Save");
  await expect
    .poll(() => page.evaluate(() => stillpage.services.reminders.scheduledTime))
    .toBe("18:05");
  await page.evaluate(() => stillpage.services.reminders.simulateTap());

  await expect(page.getByRole("heading", { name: "Study", exact: true })).toBeVisible();
});
