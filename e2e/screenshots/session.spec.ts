import { captureState } from "../support/captureState";
import { tapButton } from "../support/test";

captureState("session-setup", "session-setup");
captureState("session-setup-free", "session-setup-free");

captureState("session-recall-empty", "session-recall", (page) => tapButton(page, "Save"));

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
