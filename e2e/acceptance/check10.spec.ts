import { expect, openScenario, readStoredState, tapButton, test } from "../support/test";

test("check 10: ending a session asks what stayed, and stores the sentence on the Session", async ({
  page,
}) => {
  await openScenario(page, "shelf-one-text");
  await tapButton(page, "Continue");
  await tapButton(page, /^Skip/);
  await tapButton(page, "End the session");
  await page.getByLabel("Your sentence").fill("Water follows the solute.");
  await tapButton(page, "Save");

  await expect(page.getByRole("heading", { name: "Shelf" })).toBeVisible();
  await expect
    .poll(async () => (await readStoredState(page)).documents[0].study.sessions)
    .toMatchObject([{ recallSentence: "Water follows the solute.", endedAt: expect.any(Number) }]);
});
