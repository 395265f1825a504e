import { getWord, openPageScenario, selectWords } from "./support/page";
import { gradeCurrentCard, readStoredStudy, tapDay } from "./support/study";
import {
  expect,
  getVisibleText,
  openScenario,
  openTab,
  readStoredState,
  tapButton,
  tapRadio,
  test,
} from "./support/test";

test("a past exam date is rejected with a message", async ({ page }) => {
  await openScenario(page, "study-no-exam");
  await tapButton(page, "Set exam date");
  await tapDay(page, "Saturday 9 January");
  await expect(page.getByRole("alert")).toHaveText(/That day has passed/);
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("Read opens at the first unread word of the exam's chapters", async ({ page }) => {
  await openScenario(page, "study");
  await tapButton(page, /^Exam covers/);
  await tapButton(page, /^Energy and enzymes/);
  await tapButton(page, /^Save/);
  await tapButton(page, "Read");
  await tapButton(page, /^Skip/);
  await expect(page.getByTestId("spot-word-4000")).toBeVisible();
  await expect(getVisibleText(page, "0 of 750 words today")).toBeVisible();
});

test("a text beyond the chips can be chosen from the list", async ({ page }) => {
  await openScenario(page, "study-long");
  await tapButton(page, "All texts");
  await tapButton(page, /^Lecture 1,/);
  await expect(page.getByRole("radio", { name: "Lecture 1", exact: true })).toBeChecked();
});

test("a grade survives a relaunch in the middle of a round", async ({ page }) => {
  await openScenario(page, "review");
  await gradeCurrentCard(page, "Good");
  await expect.poll(async () => (await readStoredStudy(page)).cards[0].reps).toBe(1);
  await page.reload();
  await openTab(page, "Study");
  await tapButton(page, "Review");
  await expect(getVisibleText(page, "1 of 5")).toBeVisible();
});

test("See it in the text returns to the same card, and starts no session", async ({ page }) => {
  await openScenario(page, "review");
  const before = await readStoredState(page);
  await tapButton(page, "Show answer");
  await tapButton(page, "See it in the text");
  await expect(getWord(page, 36)).toBeInViewport();
  await tapButton(page, "Back");
  await expect(page.getByRole("button", { name: /^Good, / })).toBeVisible();
  expect((await readStoredState(page)).documents).toEqual(before.documents);
});

test("Reread opens the text at an unclear highlight and returns to the list", async ({ page }) => {
  await openScenario(page, "highlights");
  await tapRadio(page, "I don’t get it 2");
  await page.getByRole("button", { name: "Reread" }).last().tap();
  await expect(getVisibleText(page, /^centuries$/)).toBeInViewport();
  await tapButton(page, "Back");
  await expect(page.getByRole("radio", { name: "I don’t get it 2" })).toBeChecked();
});

test("the Anki export downloads every card", async ({ page }) => {
  await openScenario(page, "highlights");
  await tapButton(page, "Export");
  const download = page.waitForEvent("download");
  await tapButton(page, /^Anki/);
  const content = Buffer.concat(await (await (await download).createReadStream()).toArray());
  expect(content.toString().match(/^.+\t.+\t\w+$/gm)).toHaveLength(6);
});

test.describe("after tagging a sentence", () => {
  test.beforeEach(async ({ page }) => {
    await openPageScenario(page, "page-start");
    await selectWords(page, 36, 50);
    await tapButton(page, "Definition");
    await expect.poll(async () => (await readStoredStudy(page)).cards).toHaveLength(1);
  });

  test("Undo removes the highlight and its card", async ({ page }) => {
    await tapButton(page, "Undo");
    await expect.poll(() => readStoredStudy(page)).toMatchObject({ highlights: [], cards: [] });
  });

  test("Edit changes the new card", async ({ page }) => {
    await tapButton(page, "Edit");
    await page.getByRole("textbox", { name: "Answer" }).fill("Water follows solute.");
    await tapButton(page, "Save");
    await expect
      .poll(async () => (await readStoredStudy(page)).cards)
      .toMatchObject([{ answer: "Water follows solute.", isEdited: true }]);
  });

  test("selecting the same words opens that highlight instead of adding one", async ({ page }) => {
    await selectWords(page, 36, 50);
    await expect(page.getByRole("button", { name: "Definition, current tag" })).toBeVisible();
  });
});

test("Read and Review are in view in landscape", async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openScenario(page, "study");
  for (const name of ["Read", "Review"]) {
    await expect(page.getByRole("button", { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
});

test("a text that is chosen from the list scrolls its chip into view", async ({ page }) => {
  await openScenario(page, "study-long");
  await tapButton(page, "All texts");
  await tapButton(page, /^Lecture 8/);
  await expect(page.getByRole("radio", { name: "Lecture 8" })).toBeInViewport({ ratio: 1 });
});
