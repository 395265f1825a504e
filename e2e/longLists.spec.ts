import type { Locator } from "@playwright/test";

import { expect, openScenario, openTab, tapButton, test } from "./support/test";

/** Scrolls to the last mounted row until the rows have shown `expectedCount` different names. */
async function expectScrollableRowCount(rows: Locator, expectedCount: number) {
  const names = new Set<string | null>();
  async function scrollAndCountNames() {
    const mountedNames = await rows.evaluateAll((elements) => {
      elements.at(-1)?.scrollIntoView();
      return elements.map((element) => element.ariaLabel);
    });
    for (const name of mountedNames) names.add(name);
    return names.size;
  }
  await expect.poll(scrollAndCountNames, { intervals: [100], timeout: 90_000 }).toBe(expectedCount);
}

test("the Shelf scrolls through all of 100 documents", async ({ page }) => {
  await openScenario(page, "study-ten-thousand-cards");
  await openTab(page, "Shelf");

  await expectScrollableRowCount(page.getByRole("button", { name: /^More for / }), 100);
});

test("Highlights scrolls through all of 100 highlights", async ({ page }) => {
  await openScenario(page, "study-hundred-cards");
  await tapButton(page, "Highlights, 100");

  await expectScrollableRowCount(page.getByRole("button", { name: /What is term \d+/ }), 100);
});
