import { captureState } from "../support/captureState";
import { tapButton, tapRadio } from "../support/test";

captureState("upgrade", "shelf-one-text", (page) => tapButton(page, "Add a text"));

captureState("upgrade-store-unavailable", "shelf-locked", async (page) => {
  await page.evaluate(() => (stillpage.services.billingStore.answer = "unavailable"));
  await tapButton(page, /^The French Revolution/);
  await tapButton(page, "Buy once");
});

captureState("upgrade-line", "session-setup-free", (page) => tapRadio(page, /^Line/));

captureState("upgrade-free-text", "shelf-locked", async (page) => {
  await tapButton(page, /^The French Revolution/);
  await tapButton(page, "Make this my free text");
});

for (const [name, scenario] of [
  ["trial-end", "shelf"],
  ["trial-end-many", "shelf-many-on-trial"],
  ["trial-end-no-choice", "shelf-empty-trial"],
] as const) {
  captureState(name, scenario, (page) =>
    page.evaluate(() => stillpage.services.clock.advanceDays(8)),
  );
}
