import { captureState } from "../support/captureState";
import { tapButton } from "../support/test";

captureState("session-setup", "session-setup");
captureState("session-setup-free", "session-setup-free");

captureState("session-recall", "session-recall", (page) =>
  page
    .getByLabel("Your sentence")
    .fill("Water crosses the membrane by itself, but big molecules need a protein gate."),
);

captureState("session-recall-saved", "session-recall", async (page) => {
  await page.getByLabel("Your sentence").fill("Water crosses the membrane by itself.");
  await tapButton(page, "Save");
  await page.getByRole("status").waitFor();
});

captureState("upgrade", "shelf-one-text", (page) => tapButton(page, "Add a text"));

captureState("upgrade-store-unavailable", "shelf-locked", async (page) => {
  await page.evaluate(() => (stillpage.services.billingStore.answer = "unavailable"));
  await tapButton(page, /^The French Revolution/);
  await tapButton(page, "Buy once");
});

captureState("trial-end", "shelf", (page) =>
  page.evaluate(() => stillpage.services.clock.advanceDays(8)),
);
