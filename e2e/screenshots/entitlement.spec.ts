import { captureState } from "../support/captureState";
import { tapButton } from "../support/test";

captureState("upgrade", "shelf-one-text", (page) => tapButton(page, "Add a text"));

captureState("upgrade-store-unavailable", "shelf-locked", async (page) => {
  await page.evaluate(() => (stillpage.services.billingStore.answer = "unavailable"));
  await tapButton(page, /^The French Revolution/);
  await tapButton(page, "Buy once");
});

captureState("trial-end", "shelf", (page) =>
  page.evaluate(() => stillpage.services.clock.advanceDays(8)),
);
