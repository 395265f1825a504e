import type { Locator, Page } from "@playwright/test";

import { getCurrentPage, getWord, openPageScenario, selectWords } from "./support/page";
import { readStoredStudy } from "./support/study";
import { expect, openScenario, tapButton, test } from "./support/test";

const LANDSCAPE = { width: 844, height: 390 };

function getCell(page: Page, text: string) {
  return getCurrentPage(page).getByTestId("table-cell").filter({ hasText: text }).first();
}

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

test.describe("a table that is too wide for a grid", () => {
  test.beforeEach(({ page }) => openPageScenario(page, "page-wide-table"));

  test("names the column of each value", async ({ page }) => {
    await expect(getCell(page, "1955")).toHaveText("Described1955");
  });

  test("names the columns on its later pages", async ({ page }) => {
    await tapButton(page, "Next page");
    await tapButton(page, "Next page");

    await expect(page.getByText("Page 3 of 3")).toBeVisible();
    await expect(getCell(page, "1955")).toHaveText("Described1955");
  });

  test("keeps a column in one position, also after an empty cell", async ({ page }) => {
    const { x } = await getBox(getCell(page, "1831"));

    expect((await getBox(getCell(page, "1955"))).x).toBe(x);
  });

  test("offers the original file", async ({ page }) => {
    await expect(
      getCurrentPage(page).getByRole("button", { name: "Open the original" }),
    ).toBeAttached();
  });

  test("selects its values without the repeated headers", async ({ page }) => {
    await selectWords(page, 10, 13);
    await tapButton(page, "Key point");

    await expect
      .poll(async () => (await readStoredStudy(page)).highlights[0]?.text.split(/\s/))
      .toEqual(["Nucleus", "Double", "6", "micrometres"]);
  });
});

for (const [name, parameters, lastVisibleWordIndex] of [
  ["the highlight", {}, 50],
  ["the highlight's first line at large text", { fontScale: "2" }, 36],
] as const) {
  test(`in landscape the tag sheet leaves ${name} in view`, async ({ page }) => {
    await page.setViewportSize(LANDSCAPE);
    await openScenario(page, "page-highlights", parameters);

    await getCurrentPage(page).getByTestId("highlight-definition").first().tap();

    await expect(page.getByRole("button", { name: "Remove highlight" })).toBeInViewport({
      ratio: 1,
    });
    await page.waitForTimeout(500);
    await expect(async () => {
      const sheetTop = (await getBox(page.getByRole("heading", { name: "Your highlight" }).first()))
        .y;
      const lastWord = await getBox(getWord(page, lastVisibleWordIndex));
      expect(lastWord.y + lastWord.height).toBeLessThan(sheetTop - 24);
      await expect(getWord(page, 36)).toBeInViewport({ ratio: 1 });
    }).toPass({ timeout: 5000 });
  });
}

test("Reread opens with a whole line at the top", async ({ page }) => {
  await openPageScenario(page, "page-reread");

  await expect(getWord(page, 71)).toBeInViewport({ ratio: 1 });
  const { y: top } = await getBox(getCurrentPage(page));
  const cutWordCount = await getCurrentPage(page)
    .getByTestId(/^word-/)
    .evaluateAll(
      (words, y) =>
        words
          .map((word) => word.getBoundingClientRect())
          .filter((box) => box.top < y - 1 && box.bottom > y + 1).length,
      top,
    );
  expect(cutWordCount).toBe(0);
});
