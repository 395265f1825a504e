import type { Page } from "@playwright/test";

import { expect, tapButton, tapRadio } from "./test";

const PASSAGE_TIMEOUT_MS = 100_000;

export const ZODIAC_ROUTE = {
  Rat: "Front door",
  Ox: "TV",
  Tiger: "Table",
  Rabbit: "Desk",
  Dragon: "Cooker",
  Snake: "Shower",
};
export const BODY_CHUNKS = {
  Eye: ["Retina", "Iris", "Pupil"],
  Bones: ["Skull", "Rib", "Spine"],
  Organs: ["Liver", "Kidney", "Heart"],
};
export const PLANET_SCENES = {
  bun: "Jupiter is the burger in a giant bun",
  shoe: "Saturn’s rings are my shoelaces",
  tree: "Uranus hangs in the tree like an apple",
  door: "Neptune floods in under the door",
  hive: "Bees carry the Earth into their hive",
};
export const INVENTION_STORY =
  "A wheel rolled over some paper and curled it into a telescope. Through it I saw a battery on the telephone, ordering a laser.";

export async function fillField(page: Page, label: string, text: string) {
  await page.getByRole("textbox", { name: label }).fill(text);
}

/** Starts the reading test and waits in real time for its first question. */
export async function readPassage(page: Page) {
  await tapButton(page, "Start");
  await expect(page.getByText("Question 1 of 3")).toBeVisible({ timeout: PASSAGE_TIMEOUT_MS });
}

export async function answerQuestions(page: Page, options: string[]) {
  for (const option of options) {
    await tapRadio(page, option);
    await tapButton(page, /Next question|See my suggestion/);
  }
}

export async function placeItems(page: Page, locusNames: string[]) {
  for (const name of locusNames) {
    await tapButton(page, name);
    await tapButton(page, "Leave it there");
  }
}

export async function createChunks(page: Page, chunks: Record<string, string[]>) {
  for (const [name, items] of Object.entries(chunks)) {
    for (const item of items) await page.getByRole("checkbox", { name: item }).tap();
    await fillField(page, "Name this group", name);
    await tapButton(page, "Make a group");
  }
}

export async function matchPegs(page: Page, pegs = Object.keys(PLANET_SCENES)) {
  for (const peg of pegs) await tapButton(page, peg);
}

export async function describeScenes(page: Page, scenes = Object.values(PLANET_SCENES)) {
  for (const scene of scenes) {
    await fillField(page, "What happens?", scene);
    await tapButton(page, "Hang it on the peg");
  }
}

export async function fadePassage(page: Page, roundCount: number) {
  for (let round = 0; round < roundCount; round++) await tapButton(page, "I said it. Fade more");
}

/** Types each answer into the focused field and presses Enter, as on a phone's keyboard. */
export async function recallItems(page: Page, answers: string[]) {
  await tapButton(page, "Hide it and recall");
  await expect(page.getByRole("textbox", { name: "Your answer" })).toBeFocused();
  for (const answer of answers) {
    await page.keyboard.insertText(answer);
    await page.keyboard.press("Enter");
  }
}
