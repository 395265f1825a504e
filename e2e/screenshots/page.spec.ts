import type { Page } from "@playwright/test";

import { captureState } from "../support/captureState";
import { getCurrentPage, getWord, openChapter } from "../support/page";
import { tapButton } from "../support/test";

async function searchFor(page: Page, query: string) {
  await tapButton(page, "More");
  await tapButton(page, "Search in the text");
  await page.getByRole("textbox", { name: "Search in this text" }).fill(query);
}

captureState("page-first-use", "page-start");
captureState("page-resume", "page-resume");
captureState("page-highlights", "page-highlights");
captureState("page-lists", "page-layouts");
captureState("page-tables", "page-layouts", (page) =>
  openChapter(page, "Tables, code and figures"),
);
captureState("page-wide-table", "page-wide-table");
captureState("page-wide-table-end", "page-wide-table", async (page) => {
  await getWord(page, 250).waitFor();
  await getCurrentPage(page)
    .getByTestId("page-scroll-view")
    .evaluate((view) => (view.scrollTop = view.scrollHeight));
});
captureState("page-scripts", "page-layouts", (page) => openChapter(page, "Other scripts"));

captureState("page-sentence-list", "page-highlights", (page) =>
  tapButton(page, "Highlight a sentence"),
);
captureState("page-selection", "page-start", async (page) => {
  await tapButton(page, "Highlight a sentence");
  await tapButton(page, /^Proteins set into/);
});
captureState("page-new-card", "page-start", async (page) => {
  await tapButton(page, "Highlight a sentence");
  await tapButton(page, /^Osmosis is/);
  await tapButton(page, "Definition");
  await page.getByRole("status").waitFor();
});
captureState("page-retag", "page-highlights", (page) =>
  getCurrentPage(page).getByTestId("highlight-keypoint").first().tap(),
);

captureState("contents", "page-resume", (page) => tapButton(page, "Contents"));
captureState("contents-marked", "page-resume", async (page) => {
  await tapButton(page, "Contents");
  await page.getByRole("checkbox", { name: /Cell structure/ }).tap();
});
captureState("contents-long", "page-many-chapters", (page) => tapButton(page, "Contents"));
captureState("contents-no-such-page", "page-layouts", async (page) => {
  await tapButton(page, "Contents");
  await page.getByRole("textbox", { name: "Go to page" }).fill("99");
  await tapButton(page, "Go");
});

captureState("search-first-use", "page-start", (page) => searchFor(page, ""));
captureState("search-matches", "page-start", async (page) => {
  await searchFor(page, "membrane");
  await page.getByText(/^\d+ matches$/).waitFor();
});
captureState("search-no-matches", "page-start", async (page) => {
  await searchFor(page, "zebra");
  await page.getByText("No matches").waitFor();
});
captureState("search-error", "page-start", async (page) => {
  await getCurrentPage(page).waitFor();
  await page.evaluate(() => (stillpage.services.storageFaults.areFilesMissing = true));
  await searchFor(page, "membrane");
  await page.getByRole("alert").waitFor();
});

captureState("reread", "page-reread");
captureState("reread-locked", "page-reread-locked");
