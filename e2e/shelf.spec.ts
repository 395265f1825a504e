import type { Page } from "@playwright/test";

import { buildSampleFile } from "../src/importers/testing/buildSampleFile";
import { getShelfRows, pickFile } from "./support/import";
import { expect, openScenario, tapButton, tapRadio, test } from "./support/test";
import { dragFinger } from "./support/touch";

async function swipeRow(page: Page, title: string) {
  const row = getShelfRows(page).filter({ hasText: title });
  const { y, height } = (await row.boundingBox())!;
  await dragFinger(page, { x: 300, y: y + height / 2 }, { x: 100, y: y + height / 2 });
}

async function readInPageMode(page: Page) {
  await tapButton(page, "Start reading");
  await tapRadio(page, "Page");
  await tapButton(page, "Start");
  await tapButton(page, /^Skip/);
}

test("swiping a row deletes it after a confirmation", async ({ page }) => {
  await openScenario(page, "shelf");
  await swipeRow(page, "The French Revolution");
  await tapButton(page, "Delete");
  await expect(getShelfRows(page)).toHaveText([/Biology/, /Lecture 6/]);
});

test("a swiped row slides back when the deletion is cancelled", async ({ page }) => {
  await openScenario(page, "shelf");
  await swipeRow(page, "The French Revolution");
  await tapButton(page, "Cancel");
  await expect
    .poll(async () => (await getShelfRows(page).nth(1).boundingBox())!.x)
    .toBeCloseTo(20, 0);
});

test("dragging a sheet down closes it", async ({ page }) => {
  await openScenario(page, "shelf");
  await tapButton(page, "Add a text");
  const title = page.getByText("Add a text");
  await title.tap({ trial: true });
  const { y } = (await title.boundingBox())!;
  await dragFinger(page, { x: 195, y: y - 16 }, { x: 195, y: 835 });
  await expect(page.getByRole("heading", { name: "Shelf" })).toBeVisible();
});

for (const format of ["epub", "fb2", "mobi", "docx", "txt"]) {
  test(`an imported ${format} file opens in the Reader`, async ({ page }) => {
    const { fileName, bytes } = await buildSampleFile(format, 600);
    await openScenario(page, "shelf-empty");
    await pickFile(page, "Import a file", fileName, bytes);
    await readInPageMode(page);
    await expect(
      page
        .getByTestId("current-page")
        .getByTestId(/^word-/)
        .first(),
    ).toBeVisible();
  });
}

for (const [description, text] of [
  ["a 5,000-character word", "x".repeat(5000)],
  ["a megabyte with no line break", "and so on ".repeat(100_000)],
]) {
  test(`${description} becomes a document that fits the screen`, async ({ page }) => {
    await openScenario(page, "shelf-empty");
    await pickFile(page, "Import a file", "Notes.txt", text);
    await readInPageMode(page);
    await expect(page.getByTestId("word-0").first()).toBeInViewport({ ratio: 0.99 });
  });
}

test("a field's error scrolls into view above the footer", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await openScenario(page, "session-recall");
  await tapButton(page, "Save");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("the empty Shelf shows both of its buttons in landscape", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openScenario(page, "shelf-empty");
  await expect(page.getByRole("button", { name: "Paste text" })).toBeInViewport({ ratio: 1 });
});

for (const [layout, viewport] of [
  ["portrait", { width: 320, height: 568 }],
  ["landscape", { width: 844, height: 390 }],
] as const) {
  test(`the end of the trial shows its buttons below many texts in ${layout}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openScenario(page, "shelf-many-on-trial");
    await page.evaluate(() => stillpage.services.clock.advanceDays(8));
    for (const name of ["Keep reading this one", "Buy once"]) {
      await expect(page.getByRole("button", { name })).toBeInViewport({ ratio: 1 });
    }
  });
}
