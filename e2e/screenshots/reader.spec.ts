import type { Page } from "@playwright/test";

import { captureState } from "../support/captureState";
import { selectLookOptions } from "../support/reader";
import { expect, readStoredState, tapButton, tapRadio } from "../support/test";

async function playToStop(page: Page, stopTitle: string) {
  await tapButton(page, /^(Play|Go on)$/);
  await page.getByRole("heading", { name: stopTitle }).last().waitFor();
}

captureState("spot-paused", "reader-spot");
captureState("spot-lead-in", "reader-lead-in");
captureState("spot-playing", "reader-book", (page) => tapButton(page, "Play"));
captureState("spot-quota", "reader-book");
captureState("spot-long-word", "reader-long-word");
captureState("spot-right-to-left", "reader-right-to-left", (page) =>
  selectLookOptions(page, "Spot"),
);
captureState("spot-dyslexia-font", "reader-spot", (page) => selectLookOptions(page, "Dyslexia"));
captureState("spot-after-jump", "reader-spot", (page) => page.getByTestId("word-19").tap());
captureState("spot-tagging", "reader-spot", (page) => tapButton(page, "Highlight this sentence"));
captureState("spot-highlighted", "reader-spot", async (page) => {
  await tapButton(page, "Highlight this sentence");
  await tapButton(page, "I don’t get it");
});

captureState("line-paused", "reader-line");
captureState("line-after-jump", "reader-line", (page) => page.getByTestId("word-22").tap());
captureState("line-playing", "reader-long-sentence", (page) => tapButton(page, "Play"));
captureState("line-long-sentence", "reader-long-sentence");
captureState("line-right-to-left", "reader-right-to-left");
captureState("line-verse", "reader-verse");
captureState("line-dyslexia-font", "reader-long-sentence", (page) =>
  selectLookOptions(page, "Dyslexia"),
);

captureState("reader-page", "reader-book-page");
captureState("reader-page-speaking", "reader-book-page", (page) =>
  page.getByRole("switch", { name: "Read aloud" }).tap(),
);
captureState("reader-look", "reader-book-page", async (page) => {
  await tapButton(page, "Look");
  await tapRadio(page, "Dyslexia");
});
captureState("reader-look-locked", "reader-free", (page) => tapButton(page, "Look"));
captureState("reader-menu", "reader-book", (page) => tapButton(page, "More"));

captureState("reader-figure", "reader-figures", (page) => playToStop(page, "Paused for a figure"));
captureState("reader-table", "reader-figures", async (page) => {
  await playToStop(page, "Paused for a figure");
  await playToStop(page, "Paused for a table");
});
captureState("reader-code", "reader-figures", async (page) => {
  await playToStop(page, "Paused for a figure");
  await playToStop(page, "Paused for a table");
  await playToStop(page, "Paused for some code");
});
captureState("reader-target", "reader-near-quota", (page) =>
  playToStop(page, "That’s today’s reading"),
);
captureState("reader-text-end", "reader-one-word", (page) =>
  playToStop(page, "You’ve reached the end"),
);
captureState("reader-loading", "reader-spot", async (page) => {
  await expect
    .poll(async () => (await readStoredState(page)).library.documents[0]?.lastReadAt)
    .toBeTruthy();
  await page.reload();
  await page.getByRole("button", { name: /^Continue/ }).waitFor();
  await page.evaluate(() => {
    stillpage.services.documentFiles.readText = () => new Promise(() => undefined);
  });
  await tapButton(page, /^Continue/);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
});
captureState("reader-missing-text", "reader-missing-text");
