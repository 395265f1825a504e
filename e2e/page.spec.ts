import type { Page } from "@playwright/test";

import {
  getCurrentPage,
  getScrollOffset,
  getWord,
  getWordCenter,
  listMarkedWords,
  listTopLineWords,
  openChapter,
  openPageScenario,
  scrollPageByTouch,
  selectWords,
  startSelection,
} from "./support/page";
import { expect, readStoredState, tapButton, tapRadio, test } from "./support/test";
import { startTouch } from "./support/touch";

const HOLD_MS = 450;

function listIndexes(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

function getTagSheet(page: Page) {
  return page.getByRole("dialog", { name: "What is this?" });
}

async function readHighlights(page: Page) {
  return (await readStoredState(page)).documents[0]!.study.highlights;
}

async function getBottom(locator: ReturnType<Page["locator"]>) {
  const box = (await locator.boundingBox())!;
  return box.y + box.height;
}

test.describe("selection", () => {
  test.beforeEach(({ page }) => openPageScenario(page, "page-start"));

  test("a sideways drag selects whole words, which are stored with their sentence", async ({
    page,
  }) => {
    await selectWords(page, 29, 33);
    expect(await listMarkedWords(page)).toEqual(listIndexes(29, 33));

    await tapButton(page, /^Key point/);

    await expect
      .poll(() => readHighlights(page))
      .toMatchObject([
        {
          text: "proposed by Singer and Nicolson",
          sentenceText: "The model we use today was proposed by Singer and Nicolson in 1972.",
        },
      ]);
  });

  test("a drag backwards selects the same words", async ({ page }) => {
    await selectWords(page, 40, 20);

    expect(await listMarkedWords(page)).toEqual(listIndexes(20, 40));
  });

  test("a hold selects, and may then move straight down", async ({ page }) => {
    const start = await getWordCenter(page, 36);
    const touch = await startTouch(page, start);
    await page.waitForTimeout(HOLD_MS);
    await touch.moveTo({ x: start.x, y: start.y + 62 });
    await touch.release();

    await expect(getTagSheet(page)).toBeVisible();
    expect((await listMarkedWords(page)).length).toBeGreaterThan(8);
    expect(await getScrollOffset(page)).toBe(0);
  });

  test("a vertical drag scrolls and selects nothing", async ({ page }) => {
    await scrollPageByTouch(page, 300);

    expect(await getScrollOffset(page)).toBeGreaterThan(250);
    expect(await listMarkedWords(page)).toEqual([]);
    await expect(getTagSheet(page)).toBeHidden();
  });

  test("dismissing the sheet removes the selection and stores nothing", async ({ page }) => {
    await selectWords(page, 12, 22);
    await page.getByRole("button", { name: "Dismiss" }).tap({ position: { x: 20, y: 20 } });

    await expect.poll(() => listMarkedWords(page)).toEqual([]);
    expect(await readHighlights(page)).toEqual([]);
  });

  test("a finger resting at the bottom edge scrolls and extends the selection", async ({
    page,
  }) => {
    const touch = await startSelection(page, 36);
    await touch.moveTo({ x: 360, y: (await getBottom(getCurrentPage(page))) - 4 });

    const lastWordId = await getCurrentPage(page)
      .getByTestId(/^word-/)
      .last()
      .getAttribute("data-testid");
    await expect.poll(async () => `word-${(await listMarkedWords(page)).at(-1)}`).toBe(lastWordId);
    expect((await listMarkedWords(page))[0]).toBe(36);
    await touch.release();
  });

  test("a finger resting at the top edge scrolls back", async ({ page }) => {
    await scrollPageByTouch(page, 400);
    const [topWordIndex] = await listTopLineWords(page);
    const touch = await startSelection(page, topWordIndex! + 30);

    await touch.moveTo({ x: 10, y: (await getCurrentPage(page).boundingBox())!.y + 4 });

    await expect.poll(async () => (await listMarkedWords(page))[0]).toBe(0);
    await touch.release();
  });

  test("a selection low on the screen stays visible above the sheet", async ({ page }) => {
    await selectWords(page, 98, 102);

    const sheetTitle = getTagSheet(page).getByText("What is this?");
    await page.waitForTimeout(500);
    await expect
      .poll(async () => (await sheetTitle.boundingBox())!.y - (await getBottom(getWord(page, 102))))
      .toBeGreaterThan(24);
    await expect(getWord(page, 98)).toBeInViewport();
  });

  test("marking words moves none of them", async ({ page }) => {
    const listPositions = () =>
      getCurrentPage(page)
        .getByTestId(/^word-/)
        .evaluateAll((words: HTMLElement[]) =>
          words.slice(0, 36).map((w) => [w.offsetLeft, w.offsetTop]),
        );
    const positions = await listPositions();

    await selectWords(page, 12, 22);

    expect(await listPositions()).toEqual(positions);
  });
});

test.describe("highlights", () => {
  test.beforeEach(({ page }) => openPageScenario(page, "page-highlights"));

  test("a tap on a highlight changes its tag", async ({ page }) => {
    const { x, y } = await getWordCenter(page, 14);
    await page.touchscreen.tap(x, y);
    await tapButton(page, /^I don’t get it/);

    await expect
      .poll(async () => (await readHighlights(page)).find((h) => h.startWord === 12)?.tag)
      .toBe("unclear");
  });

  test("a drag that starts on a highlight selects instead of opening it", async ({ page }) => {
    await selectWords(page, 38, 41);

    await expect(getTagSheet(page)).toBeVisible();
  });

  test("underlines follow their words after a change of font", async ({ page }) => {
    await tapButton(page, "Look");
    await tapRadio(page, /Dyslexia/);

    const underline = getCurrentPage(page).getByTestId("highlight-date").first();
    await expect(async () => {
      const wordBox = (await getWord(page, 29).boundingBox())!;
      const underlineBox = (await underline.boundingBox())!;
      expect(underlineBox.x).toBeCloseTo(wordBox.x, 0);
      expect(underlineBox.y).toBeCloseTo(wordBox.y, 0);
    }).toPass();
  });
});

test.describe("position", () => {
  test("the resume word is on the top line", async ({ page }) => {
    await openPageScenario(page, "page-resume");

    await expect.poll(() => listTopLineWords(page)).toContain(1_200);
  });

  test("scrolling saves the top visible word", async ({ page }) => {
    await openPageScenario(page, "page-start");
    await scrollPageByTouch(page, 300);
    const [topWordIndex] = await listTopLineWords(page);

    await page.evaluate(() => stillpage.services.appLifecycle.setForeground(false));

    await expect
      .poll(async () => (await readStoredState(page)).documents[0]!.progress.progressWord)
      .toBe(topWordIndex);
  });

  test("the top word stays through changes of font, size and orientation", async ({ page }) => {
    await openPageScenario(page, "page-start");
    await scrollPageByTouch(page, 400);
    const [topWordIndex] = await listTopLineWords(page);

    await tapButton(page, "Look");
    await tapRadio(page, /Dyslexia/);
    await expect.poll(() => listTopLineWords(page)).toContain(topWordIndex);
    for (let step = 0; step < 4; step += 1) await tapButton(page, "Increase text size");
    await expect.poll(() => listTopLineWords(page)).toContain(topWordIndex);
    await page.setViewportSize({ width: 844, height: 390 });
    await expect.poll(() => listTopLineWords(page)).toContain(topWordIndex);
  });

  test("a page that was scrolled opens at its top again", async ({ page }) => {
    await openPageScenario(page, "page-start");
    await scrollPageByTouch(page, 300);

    await tapButton(page, "Next page");
    await expect(page.getByText("Page 2 of 3")).toBeVisible();
    await tapButton(page, "Previous page");

    await expect.poll(() => listTopLineWords(page)).toContain(0);
  });

  test("the spoken word is marked and kept in view", async ({ page }) => {
    await openPageScenario(page, "page-speech");
    await page.getByRole("switch", { name: "Read aloud" }).tap();

    await expect.poll(() => getScrollOffset(page), { timeout: 60_000 }).toBeGreaterThan(300);
    const [spokenWordIndex] = await listMarkedWords(page);
    await expect(getWord(page, spokenWordIndex!)).toBeInViewport();
  });

  test("a long contents list opens at the current chapter", async ({ page }) => {
    await openPageScenario(page, "page-many-chapters");

    await tapButton(page, "Contents");

    await expect(page.getByRole("button", { name: /^Chapter 151, You are here/ })).toBeInViewport();
  });
});

test.describe("layout", () => {
  test.beforeEach(({ page }) => openPageScenario(page, "page-layouts"));

  test("Arabic runs right to left, and an English name in it left to right", async ({ page }) => {
    await openChapter(page, "Other scripts");
    const getX = async (word: string) =>
      (await getCurrentPage(page).getByText(word, { exact: true }).boundingBox())!.x;

    expect(await getX("الخلية")).toBeGreaterThan(await getX("هي"));
    expect(await getX("Robert")).toBeLessThan(await getX("Hooke"));
  });

  test("no kind of block overflows a small phone at the largest size", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await tapButton(page, "Look");
    await tapRadio(page, /Dyslexia/);
    for (let size = 18; size < 32; size += 1) await tapButton(page, "Increase text size");
    await page.getByRole("button", { name: "Dismiss" }).tap({ position: { x: 20, y: 10 } });

    for (const title of ["Lists and quotations", "Tables, code and figures", "Other scripts"]) {
      await openChapter(page, title);
      const overflowingWords = await getCurrentPage(page)
        .getByTestId(/^word-/)
        .evaluateAll((words) =>
          words
            .filter((word) => {
              const { left, right } = word.getBoundingClientRect();
              return left < 0 || right > innerWidth || word.scrollWidth > word.clientWidth + 4;
            })
            .map((word) => word.textContent),
        );
      expect(overflowingWords).toEqual([]);
    }
  });
});

test("a hidden page mounts one screen of words, and the rest once it is shown", async ({
  page,
}) => {
  await openPageScenario(page, "page-start");
  const hiddenWords = page
    .getByTestId("page-scroll-view")
    .nth(1)
    .getByTestId(/^word-/);
  await hiddenWords.first().waitFor({ state: "attached" });
  const hiddenWordCount = await hiddenWords.count();

  await tapButton(page, "Next page");

  await expect
    .poll(() =>
      getCurrentPage(page)
        .getByTestId(/^word-/)
        .count(),
    )
    .toBeGreaterThan(1.5 * hiddenWordCount);
});
