import { readFileSync } from "node:fs";

import { captureState } from "../support/captureState";
import { chooseBackupFile } from "../support/settings";
import { getVisibleText, tapButton } from "../support/test";

const BACKUP_TEXT = readFileSync("src/stores/fixtures/version-1/backup.stillpage", "utf8");

captureState("settings-free", "settings-free");
captureState("settings-reminder", "settings-reminder");
captureState("settings-data", "settings-purchased", (page) =>
  page.getByRole("button", { name: "About Stillpage" }).scrollIntoViewIfNeeded(),
);
captureState("settings-mode", "settings-free", (page) => tapButton(page, /^Default mode/));
captureState("settings-font", "settings-free", (page) => tapButton(page, /^Default font/));
captureState("settings-theme", "settings-free", (page) => tapButton(page, /^Theme/));
captureState("settings-reminder-time", "settings-reminder", (page) => tapButton(page, /^Time/));

captureState("settings-purchased", "settings-purchased");

captureState("settings-buying", "settings-reminder", async (page) => {
  await page.evaluate(() => (stillpage.services.billingStore.delayMs = 60_000));
  await tapButton(page, "Buy once");
});

captureState("settings-store-unavailable", "settings-reminder", async (page) => {
  await page.evaluate(() => {
    stillpage.services.billingStore.answer = "unavailable";
    stillpage.services.clock.advanceDays(8);
  });
  await tapButton(page, "Buy once");
  await getVisibleText(page, "Store unavailable, try later").waitFor();
});

captureState("settings-reminder-denied", "settings-reminder", async (page) => {
  await page.evaluate(() => {
    stillpage.services.reminders.permission = "denied";
    stillpage.services.appLifecycle.setForeground(true);
  });
  await getVisibleText(page, /Notifications are off/).scrollIntoViewIfNeeded();
});

captureState("settings-backup-progress", "settings-free", async (page) => {
  await page.evaluate(() => {
    stillpage.services.documentFiles.readText = () => new Promise(() => undefined);
  });
  await tapButton(page, "Save a backup");
});

captureState("settings-backup-incomplete", "settings-free", async (page) => {
  await page.evaluate(() => (stillpage.services.storageFaults.areFilesMissing = true));
  await tapButton(page, "Save a backup");
  await getVisibleText(page, "Some text is missing from the backup").waitFor();
});

captureState("settings-restore-confirm", "settings-free", async (page) => {
  await chooseBackupFile(page, BACKUP_TEXT);
  await getVisibleText(page, "Replace my data").waitFor();
});

captureState("settings-restore-damaged", "settings-free", async (page) => {
  await chooseBackupFile(page, BACKUP_TEXT.slice(0, -100));
  await getVisibleText(page, "This backup is damaged").waitFor();
});

captureState("settings-delete-all", "settings-free", (page) => tapButton(page, "Delete all data"));
captureState("about", "settings-about");
captureState("about-fonts", "settings-about", (page) =>
  page.getByRole("button", { name: /^SCOWL/ }).scrollIntoViewIfNeeded(),
);
captureState("about-license", "settings-about", (page) => tapButton(page, /^SIL Open Font/));
captureState("about-word-lists", "settings-about", (page) => tapButton(page, /^SCOWL/));
