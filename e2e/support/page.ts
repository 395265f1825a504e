import type { Page } from "@playwright/test";

import { openScenario, tapButton } from "./test";
import { dragFinger, startTouch } from "./touch";

/** The neighbouring pages are in the DOM too, hidden. */
export function getCurrentPage(page: Page) {
  return page.getByTestId("current-page").filter({ visible: true });
}

export function getWord(page: Page, wordIndex: number) {
  return getCurrentPage(page).getByTestId(`word-${wordIndex}`);
}

export async function openPageScenario(page: Page, scenario: string) {
  await openScenario(page, scenario);
  await getCurrentPage(page).waitFor();
}

export async function openChapter(page: Page, title: string) {
  await tapButton(page, "Contents");
  await tapButton(page, new RegExp(`^${title},`));
  await getCurrentPage(page).getByRole("heading", { name: title }).waitFor();
}

export async function getWordCenter(page: Page, wordIndex: number) {
  const box = (await getWord(page, wordIndex).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Starts with a short sideways move, which is what tells a selection from a scroll. */
export async function startSelection(page: Page, wordIndex: number) {
  const start = await getWordCenter(page, wordIndex);
  const touch = await startTouch(page, start);
  await touch.moveTo({ x: start.x + 24, y: start.y }, 2);
  return touch;
}

export async function selectWords(page: Page, firstWordIndex: number, lastWordIndex: number) {
  const end = await getWordCenter(page, lastWordIndex);
  const touch = await startSelection(page, firstWordIndex);
  await touch.moveTo(end);
  await touch.releaseAtRest();
}

/** Drags the text up by about `distance`. */
export async function scrollPageByTouch(page: Page, distance: number) {
  await dragFinger(page, { x: 200, y: 200 + distance }, { x: 200, y: 200 });
}

export function getScrollOffset(page: Page) {
  return getCurrentPage(page)
    .getByTestId("page-scroll-view")
    .evaluate((element) => element.scrollTop);
}

/** Returns the indexes of the words that have a background. */
export function listMarkedWords(page: Page) {
  return getCurrentPage(page)
    .getByTestId(/^word-/)
    .evaluateAll((words) =>
      words
        .filter((word) => word.style.backgroundColor !== "")
        .map((word) => Number(word.dataset.testid!.slice("word-".length))),
    );
}

/** Returns the indexes of the words on the first line that is at least half in view. */
export function listTopLineWords(page: Page) {
  return getCurrentPage(page).evaluate((layer) => {
    const { top } = layer.getBoundingClientRect();
    const words = [...layer.querySelectorAll<HTMLElement>("[data-testid^=word-]")]
      .map((word) => ({ word, box: word.getBoundingClientRect() }))
      .filter(({ box }) => box.y + box.height / 2 > top);
    return words
      .filter(({ box }) => box.y === words[0]!.box.y)
      .map(({ word }) => Number(word.dataset.testid!.slice("word-".length)));
  });
}
