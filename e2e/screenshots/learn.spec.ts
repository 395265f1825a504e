import type { Page } from "@playwright/test";

import { captureState } from "../support/captureState";
import {
  BODY_CHUNKS,
  createChunks,
  describeScenes,
  fadePassage,
  fillField,
  INVENTION_STORY,
  matchPegs,
  placeItems,
  PLANET_SCENES,
  recallItems,
  ZODIAC_ROUTE,
} from "../support/learn";
import { tapButton, tapRadio } from "../support/test";

const LOCUS_NAMES = Object.values(ZODIAC_ROUTE);

/** Declares a state of the practice of `techniqueId` on its sample. */
function capturePractice(techniqueId: string, name: string, reachState: (page: Page) => unknown) {
  captureState(`practice-${techniqueId}-${name}`, `learn-${techniqueId}`, async (page) => {
    await tapButton(page, "Try it on a sample");
    await reachState(page);
  });
}

captureState("learn-lessons", "learn-started");
captureState("learn-links", "learn-started", (page) =>
  page.getByText("What Stillpage won’t promise").scrollIntoViewIfNeeded(),
);
captureState("learn-ratings", "learn", (page) => tapButton(page, /What the ratings mean/));
captureState("learn-promises", "learn", (page) => tapButton(page, "What Stillpage won’t promise"));
captureState("learn-lesson", "learn-lesson");
captureState("learn-lesson-sources", "learn-lesson", (page) => tapButton(page, "Sources"));
captureState("learn-disclaimer", "learn", (page) => tapRadio(page, "Memory techniques"));
captureState("learn-techniques", "learn", async (page) => {
  await tapRadio(page, "Memory techniques");
  await tapButton(page, "Show me the techniques");
});
captureState("learn-technique", "learn-loci");

captureState("practice-form-error", "learn-loci", async (page) => {
  await tapButton(page, "Use my own list");
  await fillField(page, "Your list", "Vertebra\n".repeat(33));
  await tapButton(page, "Start practising");
});
captureState("practice-own-list", "learn-loci", (page) => tapButton(page, "Use my own list"));
captureState("practice-own-long-items", "learn-pegwords", async (page) => {
  await tapButton(page, "Use my own list");
  await fillField(page, "Your list", "Rough endoplasmic reticulum, or rough ER\n".repeat(10));
  await tapButton(page, "Start practising");
  await matchPegs(page, [...Object.keys(PLANET_SCENES), "sticks", "heaven", "gate", "vine", "hen"]);
  await describeScenes(page, [PLANET_SCENES.bun]);
});
captureState("practice-discard", "learn-loci", async (page) => {
  await tapButton(page, "Use my own list");
  await fillField(page, "Your list", "Vertebra");
  await tapButton(page, "Close");
});

capturePractice("loci", "choose", (page) => placeItems(page, LOCUS_NAMES.slice(0, 2)));
capturePractice("loci", "scene", async (page) => {
  await placeItems(page, LOCUS_NAMES.slice(0, 4));
  await tapButton(page, "Cooker");
  await fillField(page, "What is it doing?", "Boiling the kettle with its breath");
});
capturePractice("loci", "route", (page) => placeItems(page, LOCUS_NAMES));
capturePractice("loci", "recall", async (page) => {
  await placeItems(page, LOCUS_NAMES);
  await recallItems(page, ["Rat", "", "Tiger"]);
});
capturePractice("acronym", "mismatch", (page) =>
  fillField(page, "Your sentence or word", "Kind penguins carry umbrellas"),
);
capturePractice("chunking", "groups", async (page) => {
  await createChunks(page, { Eye: BODY_CHUNKS.Eye });
  await page.getByRole("checkbox", { name: "Skull" }).tap();
  await tapButton(page, "Make a group");
});
capturePractice("chunking", "review", (page) => createChunks(page, BODY_CHUNKS));
capturePractice("story", "links", (page) =>
  fillField(page, "Your story", "A wheel rolled over some paper and curled it into a telescope."),
);
capturePractice("story", "complete", async (page) => {
  await fillField(page, "Your story", INVENTION_STORY);
  await recallItems(page, ["Wheel", "Paper", "Telescope", "Battery", "Telephone", "Laser"]);
});
capturePractice("pegwords", "rhymes", (page) => matchPegs(page, ["bun", "shoe", "hive"]));
capturePractice("pegwords", "scene", async (page) => {
  await matchPegs(page);
  await describeScenes(page, [PLANET_SCENES.bun, PLANET_SCENES.shoe]);
});
capturePractice("pegwords", "result", async (page) => {
  await matchPegs(page);
  await describeScenes(page);
  await recallItems(page, ["Saturn", "Uranus", "Mars", "", "Jupiter"]);
});
capturePractice("fading", "text", (page) => fadePassage(page, 0));
capturePractice("fading", "initials", (page) => fadePassage(page, 1));
capturePractice("fading", "peek", async (page) => {
  await fadePassage(page, 3);
  await tapButton(page, "Peek at word 8");
});
capturePractice("fading", "recall", async (page) => {
  await fadePassage(page, 4);
  await tapButton(page, "Hide it and recall");
});
capturePractice("fading", "result", async (page) => {
  await fadePassage(page, 4);
  await tapButton(page, "Hide it and recall");
  await fillField(
    page,
    "The passage, as you remember it",
    "an object stays at rest or keeps moving in a line at a constant speed unless a force acts on it",
  );
  await tapButton(page, "Check it");
});
