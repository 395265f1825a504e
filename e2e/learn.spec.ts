import type { Page } from "@playwright/test";

import {
  BODY_CHUNKS,
  createChunks,
  describeScenes,
  fadePassage,
  fillField,
  INVENTION_STORY,
  matchPegs,
  placeItems,
  recallItems,
  ZODIAC_ROUTE,
} from "./support/learn";
import { expect, openScenario, tapButton, tapRadio, test } from "./support/test";

async function openTechnique(page: Page, title: string) {
  await openScenario(page, "learn");
  await tapRadio(page, "Memory techniques");
  await tapButton(page, "Show me the techniques");
  await tapButton(page, new RegExp(`^${title},`));
}

async function expectScore(page: Page, score: string) {
  await expect(page.getByRole("heading", { name: score })).toBeVisible();
}

test("method of loci: places the sample along a route and recalls it", async ({ page }) => {
  await openTechnique(page, "Method of loci");
  await tapButton(page, "Try it on a sample");
  await placeItems(page, Object.values(ZODIAC_ROUTE));
  await expect(page.getByRole("img", { name: "Stop 2, TV: Ox" })).toBeVisible();

  await recallItems(page, ["rat", "OX", "tiger!", "Rabbit", "Dragon", "Snake"]);
  await expectScore(page, "6 of 6 recalled");
  await tapButton(page, "Done");
  await expect(page.getByRole("heading", { name: "Learn" })).toBeVisible();
});

test("acronym: spells a word from the user’s own list and recalls it", async ({ page }) => {
  await openTechnique(page, "Acronym or acrostic");
  await tapButton(page, "Use my own list");
  await fillField(page, "Your list", "Huron\nOntario\nMichigan\nErie\nSuperior");
  await tapButton(page, "Start practising");
  await fillField(page, "Your sentence or word", "homes");

  await recallItems(page, ["Huron", "Ohio", "Michigan", "Erie", "Superior"]);
  await expectScore(page, "4 of 5 recalled");
  await expect(page.getByText("You wrote “Ohio”")).toBeVisible();
});

test("chunking: groups the sample and recalls each group in any order", async ({ page }) => {
  await openTechnique(page, "Chunking");
  await tapButton(page, "Try it on a sample");
  await createChunks(page, BODY_CHUNKS);

  await recallItems(
    page,
    Object.values(BODY_CHUNKS).flatMap((items) => [...items].reverse()),
  );
  await expectScore(page, "9 of 9 recalled");
});

test("story chain: links the sample in a story and checks the order", async ({ page }) => {
  await openTechnique(page, "Story chain");
  await tapButton(page, "Try it on a sample");
  await fillField(page, "Your story", INVENTION_STORY);

  await recallItems(page, ["wheel", "paper", "telephone", "battery", "telescope", "laser"]);
  await expectScore(page, "4 of 6 recalled");
  await expect(page.getByText("Recalled, but in another place")).toHaveCount(2);
});

test("pegwords: learns the pegs, pairs the sample and recalls it by number", async ({ page }) => {
  await openTechnique(page, "Pegwords");
  await tapButton(page, "Try it on a sample");
  await matchPegs(page);
  await describeScenes(page);

  await recallItems(page, ["Saturn", "Neptune", "Earth", "Uranus", "Jupiter"]);
  await expectScore(page, "5 of 5 recalled");
});

test("first-letter fading: fades the user’s own passage and recalls it", async ({ page }) => {
  await openTechnique(page, "First-letter fading");
  await tapButton(page, "Use my own passage");
  await fillField(page, "Your passage", "To be, or not to be:\nthat is the question.");
  await tapButton(page, "Start practising");
  await fadePassage(page, 2);
  await tapButton(page, "Peek at word 10, which starts with q");
  await tapButton(page, "Hide that word and try again");
  await fadePassage(page, 2);
  await tapButton(page, "Hide it and recall");

  await fillField(page, "The passage, as you remember it", "to be or not to be that is a question");
  await tapButton(page, "Check it");
  await expectScore(page, "9 of 10 words recalled");
  await expect(page.getByText("Slipped away: the")).toBeVisible();
});

test("opening a lesson's sources scrolls them into view", async ({ page }) => {
  await openScenario(page, "learn-lesson");
  await tapButton(page, "Sources");
  await expect(page.getByText(/^Yang, Luo/)).toBeInViewport({ ratio: 1 });
});
