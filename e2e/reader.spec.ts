import type { Locator, Page } from "@playwright/test";

import {
  getCurrentPage,
  listMarkedWords,
  listTopLineWords,
  scrollPageByTouch,
} from "./support/page";
import {
  closeSheet,
  getPositionMarker,
  getWordIndex,
  playUntil,
  selectLookOptions,
} from "./support/reader";
import { clearRenderLog, installRenderLog, listWordCommits } from "./support/renderLog";
import { expect, openScenario, readStoredState, tapButton, tapRadio, test } from "./support/test";

async function getSavedWordIndex(page: Page) {
  return (await readStoredState(page)).documents[0]!.progress.progressWord;
}

async function relaunchAndContinue(page: Page) {
  await page.reload();
  await tapButton(page, /^Continue/);
}

async function getCenterX(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return box.x + box.width / 2;
}

async function expectPointerUnderWord(page: Page) {
  await expect(async () => {
    const word = (await page.getByTestId(`word-${await getWordIndex(page)}`).boundingBox())!;
    const pointer = (await getPositionMarker(page).boundingBox())!;
    // A word's box includes the space after it.
    expect(Math.abs(pointer.x + pointer.width / 2 - (word.x + word.width / 2))).toBeLessThan(12);
    expect(pointer.width).toBeGreaterThan(word.width - 24);
    expect(pointer.y).toBeGreaterThan(word.y + word.height / 2);
    expect(pointer.y).toBeLessThan(word.y + word.height);
  }).toPass({ timeout: 5000 });
}

for (const mode of ["Spot", "Line"]) {
  test(`${mode} finds the same word after the app is closed`, async ({ page }) => {
    await openScenario(page, "reader-book");
    await selectLookOptions(page, mode);
    await playUntil(page, 785);
    await tapButton(page, "Pause");
    const wordIndex = await getWordIndex(page);
    await expect.poll(() => getSavedWordIndex(page)).toBe(wordIndex);

    await relaunchAndContinue(page);
    await tapButton(page, /^Starting in/);

    await expect(
      page.getByTestId(new RegExp(`^${mode.toLowerCase()}-\\w+-${wordIndex}$`)),
    ).toBeVisible();
  });

  test(`a word change in ${mode} renders one leaf component`, async ({ page }) => {
    await installRenderLog(page);
    await openScenario(page, "reader-spot");
    await selectLookOptions(page, mode);
    await tapButton(page, "Back a sentence");
    await playUntil(page, 17);
    await clearRenderLog(page);

    await expect.poll(() => getWordIndex(page)).toBeGreaterThan(25);

    const commits = (await listWordCommits(page)).filter(({ wordIndex }) => wordIndex! <= 26);
    expect(new Set(commits.map(({ sourceCount }) => sourceCount))).toEqual(new Set([1]));
    expect(Math.max(...commits.map(({ elementCount }) => elementCount))).toBeLessThanOrEqual(5);
  });
}

test("Continue plays with no second tap", async ({ page }) => {
  await openScenario(page, "reader-book");
  await expect
    .poll(async () => (await readStoredState(page)).documents[0]!.lastReadAt)
    .toBeTruthy();

  await relaunchAndContinue(page);

  await expect.poll(() => getWordIndex(page)).toBeGreaterThan(782);
});

test("Page finds the same line after the app is closed", async ({ page }) => {
  await openScenario(page, "reader-book-page");
  await tapButton(page, "Next page");
  await scrollPageByTouch(page, 300);
  const topLineWords = await listTopLineWords(page);
  await expect.poll(() => getSavedWordIndex(page)).toBe(topLineWords[0]);

  await relaunchAndContinue(page);

  await getCurrentPage(page).waitFor();
  await expect.poll(() => listTopLineWords(page)).toEqual(topLineWords);
});

test("the position is kept through all three modes", async ({ page }) => {
  await openScenario(page, "reader-book");
  await tapButton(page, "Forward a sentence");
  const wordIndex = await getWordIndex(page);

  await tapButton(page, "Look");
  await page.getByRole("radio", { name: "Page" }).tap();
  await expect.poll(() => listMarkedWords(page)).toEqual([wordIndex]);
  await page.getByRole("radio", { name: "Line" }).tap();
  await expect(page.getByTestId(`line-pointer-${wordIndex}`)).toBeAttached();
});

test("Spot keeps the pivot letter and the guides in one position", async ({ page }) => {
  await openScenario(page, "reader-spot");
  const pivot = getPositionMarker(page).locator("[dir]").nth(1);
  const pausedY = (await pivot.boundingBox())!.y;
  const pivotX = await getCenterX(pivot);

  for (const wordIndex of [16, 17, 23, 30]) {
    await page.getByTestId(`word-${wordIndex}`).tap();
    await expect.poll(() => getWordIndex(page)).toBe(wordIndex);
    expect(await getCenterX(pivot)).toBeCloseTo(pivotX, 0);
  }
  await tapButton(page, "Play");
  expect((await pivot.boundingBox())!.y).toBe(pausedY);
});

test("Spot centres a word that has no pivot letter on the pivot position", async ({ page }) => {
  await openScenario(page, "reader-spot");
  const pivotX = await getCenterX(getPositionMarker(page).locator("[dir]").nth(1));
  await openScenario(page, "reader-right-to-left");

  await selectLookOptions(page, "Spot");

  expect(await getCenterX(getPositionMarker(page).locator("[dir]"))).toBeCloseTo(pivotX, 0);
});

test("Line keeps the lines of a verse", async ({ page }) => {
  await openScenario(page, "reader-verse");

  const firstWord = (await page.getByText("Roots").boundingBox())!;
  const nextLineWord = (await page.getByText("stems").boundingBox())!;

  expect(nextLineWord).toMatchObject({ x: firstWord.x, y: firstWord.y + firstWord.height });
});

for (const [name, viewport, fontScale] of [
  ["on a small phone", { width: 320, height: 568 }, "1"],
  ["in landscape", { width: 844, height: 390 }, "1"],
  ["with large text", { width: 390, height: 844 }, "2"],
] as const) {
  test(`the Look sheet leaves the Spot word in view ${name}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openScenario(page, "reader-spot", { fontScale });
    const word = (await getPositionMarker(page).boundingBox())!;

    await tapButton(page, "Look");
    await tapRadio(page, "Spot");

    const topControl = (await page.getByRole("radio", { name: "Spot" }).boundingBox())!;
    expect(topControl.y).toBeGreaterThan(word.y + word.height);
  });
}

for (const font of ["Book", "System", "Dyslexia"]) {
  test(`Spot fits a long word on a small phone in the ${font} font`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScenario(page, "reader-long-word");

    await selectLookOptions(page, font);

    const overflows = await getPositionMarker(page)
      .locator("[dir]")
      .evaluateAll((parts) => parts.map((part) => part.scrollWidth > part.clientWidth));
    expect(overflows).toEqual([false, false, false]);
  });
}

test("Spot blanks a repeated word briefly", async ({ page }) => {
  await openScenario(page, "reader-repeated-word");
  const blankedWordId = getPositionMarker(page).evaluate(
    (word) =>
      new Promise((resolve) => {
        const observer = new MutationObserver(
          () => word.style.opacity === "0" && resolve(word.dataset.testid),
        );
        observer.observe(word, { attributes: true });
      }),
  );

  await tapButton(page, "Play");

  expect(await blankedWordId).toBe("spot-word-2");
});

test("the Line pointer stays under its word after a change of font, size and width", async ({
  page,
}) => {
  await openScenario(page, "reader-line");
  await expectPointerUnderWord(page);

  await selectLookOptions(page, "Dyslexia");
  await expectPointerUnderWord(page);

  await tapButton(page, "Look");
  await tapButton(page, "Decrease text size");
  await tapButton(page, "Increase line spacing");
  await closeSheet(page);
  await expectPointerUnderWord(page);

  await page.setViewportSize({ width: 844, height: 390 });
  await expectPointerUnderWord(page);
});

test("the Line pointer finds its word in right-to-left text", async ({ page }) => {
  await openScenario(page, "reader-right-to-left");

  await expectPointerUnderWord(page);
});

for (const [reducedMotion, isGliding] of [
  ["no-preference", true],
  ["reduce", false],
] as const) {
  test(`the Line pointer ${isGliding ? "glides" : "steps"} with reduced motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openScenario(page, "reader-line");
    await tapButton(page, "Back a sentence");
    const positionCount = getPositionMarker(page).evaluate(
      (pointer) =>
        new Promise((resolve) => {
          const transforms = new Set();
          new MutationObserver(() => {
            if (pointer.dataset.testid === "line-pointer-26") resolve(transforms.size);
            transforms.add(pointer.style.transform);
          }).observe(pointer, { attributes: true });
        }),
    );

    await tapButton(page, "Play");

    const playedWordCount = 10;
    expect((await positionCount) > playedWordCount).toBe(isGliding);
  });
}

test("Line shows a long sentence in parts that fit above the controls", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScenario(page, "reader-long-sentence");

  const part = (await page.getByTestId("line-sentence").boundingBox())!;
  const button = (await page
    .getByRole("button", { name: "Highlight this sentence" })
    .boundingBox())!;

  expect(part.y + part.height).toBeLessThanOrEqual(button.y);
  await expect(page.getByTestId("preceding-text")).toContainText("When a leaf has wilted");
});

test("a jump from the contents counts nothing as read and can be taken back", async ({ page }) => {
  await openScenario(page, "reader-book");

  await tapButton(page, "Contents");
  await page.getByRole("button", { name: /^Energy and enzymes/ }).tap();
  await expect.poll(() => getSavedWordIndex(page)).toBeGreaterThanOrEqual(2000);
  await tapButton(page, "Back to where I was");

  await expect.poll(() => getSavedWordIndex(page)).toBe(780);
  expect((await readStoredState(page)).documents[0]!.progress.readRanges).toEqual([
    { start: 0, end: 780 },
  ]);
});

test("the target's End closes the session and opens Recall", async ({ page }) => {
  await openScenario(page, "reader-near-quota");
  await tapButton(page, "Play");

  await page.getByRole("dialog").getByRole("button", { name: "End the session" }).tap();

  await expect(page.getByRole("heading", { name: "What stayed?" })).toBeVisible();
});
