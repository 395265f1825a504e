import { buildSamplePdf } from "../../src/importers/pdf/testing/buildSamplePdf";
import { pickFile } from "../support/import";
import { expect, openScenario, openTab, tapButton, test } from "../support/test";

test("check 12: offline, import, reading and review work without a request, and Buy reports the store", async ({
  page,
  context,
}) => {
  await openScenario(page, "shelf-empty");
  await page.waitForLoadState("networkidle");
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await context.setOffline(true);
  await page.evaluate(() => (stillpage.services.billingStore.answer = "unavailable"));

  await pickFile(page, "Import a file", "Lecture.pdf", buildSamplePdf(600));
  await tapButton(page, "Start reading");
  await tapButton(page, "Start");
  await tapButton(page, /^Skip/);
  await tapButton(page, "Forward a sentence");
  await tapButton(page, "Highlight this sentence");
  await tapButton(page, /^Key point/);
  await tapButton(page, "End the session");
  await tapButton(page, "Skip");

  await openTab(page, "Study");
  await tapButton(page, /^Review/);
  await tapButton(page, "Show answer");
  await tapButton(page, /^Good/);
  await expect(page.getByText("You went through 1 card.")).toBeVisible();
  await tapButton(page, "Done");

  await tapButton(page, "Settings");
  await tapButton(page, "Buy once");
  await expect(page.getByText("Store unavailable, try later")).toBeVisible();
  expect(requestedUrls).toEqual([]);
});
