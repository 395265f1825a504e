import type { Page } from "@playwright/test";

import { expect, tapButton, tapRadio } from "./test";

/** The Spot word or the Line pointer, whose test id ends in the current word index. */
export function getPositionMarker(page: Page) {
  return page.getByTestId(/^(spot-word|line-pointer)-\d+$/);
}

export async function getWordIndex(page: Page) {
  const testId = await getPositionMarker(page).getAttribute("data-testid");
  return Number(testId!.split("-").at(-1));
}

export async function playUntil(page: Page, wordIndex: number) {
  await tapButton(page, "Play");
  await expect
    .poll(() => getWordIndex(page), { intervals: [50] })
    .toBeGreaterThanOrEqual(wordIndex);
}

/** Opens the Look sheet, selects each of `optionNames` and closes the sheet. */
export async function selectLookOptions(page: Page, ...optionNames: string[]) {
  await tapButton(page, "Look");
  for (const name of optionNames) await tapRadio(page, name);
  await closeSheet(page);
}

export async function closeSheet(page: Page) {
  await page.getByRole("button", { name: "Dismiss" }).tap({ position: { x: 10, y: 10 } });
  await expect(page.locator("[role=dialog]")).toHaveCount(0);
}
