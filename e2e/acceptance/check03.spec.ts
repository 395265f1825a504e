import { openPageScenario, selectWords } from "../support/page";
import { readStoredStudy } from "../support/study";
import { expect, getVisibleText, tapButton, test } from "../support/test";

test("check 3: dragging over a sentence and tagging it as a definition makes one card", async ({
  page,
}) => {
  await openPageScenario(page, "page-start");
  await selectWords(page, 36, 50);
  await tapButton(page, "Definition");

  await expect(getVisibleText(page, "New card: What is osmosis?")).toBeVisible();
  await expect
    .poll(async () => (await readStoredStudy(page)).cards)
    .toMatchObject([
      {
        question: "What is osmosis?",
        answer: "The movement of water across a membrane toward the side with more solute.",
      },
    ]);
});
