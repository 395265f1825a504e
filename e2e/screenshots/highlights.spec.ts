import { captureState } from "../support/captureState";
import { tapButton, tapRadio } from "../support/test";

captureState("highlights", "highlights");
captureState("highlights-empty", "highlights-empty");
captureState("highlights-unclear", "highlights", (page) => tapRadio(page, "I don’t get it 2"));
captureState("highlights-recall", "highlights", (page) => tapRadio(page, "What stayed 1"));
captureState("highlights-empty-filter", "highlights-one-tag", (page) => tapRadio(page, "Dates 0"));
captureState("highlights-export", "highlights", (page) => tapButton(page, "Export"));
captureState("highlights-retag", "highlights", (page) => tapButton(page, /^Key point, .*decides/));

captureState("highlights-understood", "highlights", async (page) => {
  await tapRadio(page, "I don’t get it 2");
  await page.getByRole("button", { name: "I get it now" }).first().tap();
});

captureState("highlights-new-card", "highlights", async (page) => {
  await tapButton(page, /^Key point, .*decides/);
  await tapButton(page, "Definition");
});

captureState("highlights-replace-card", "highlights-edited", async (page) => {
  await tapButton(page, /^Key point, .*decides/);
  await tapButton(page, "Definition");
});

captureState("card-editor", "review", (page) => tapButton(page, "Edit"));

captureState("card-editor-error", "review", async (page) => {
  await tapButton(page, "Edit");
  await page.getByRole("textbox", { name: "Answer" }).fill("");
  await tapButton(page, "Save");
});

captureState("card-editor-discard", "review", async (page) => {
  await tapButton(page, "Edit");
  await page.getByRole("textbox", { name: "Answer" }).fill("Water moving through a membrane.");
  await tapButton(page, "Cancel");
});
