import { createEpubEntries } from "../../src/importers/testing/buildEpub";
import { buildZip } from "../../src/importers/testing/buildZip";
import { captureState } from "../support/captureState";
import { importFromShelf } from "../support/import";
import { openTab, tapButton } from "../support/test";

for (const scenario of [
  "shelf",
  "shelf-empty",
  "shelf-starter",
  "shelf-long",
  "shelf-locked",
  "shelf-body-finished",
  "shelf-load-error",
]) {
  captureState(scenario, scenario);
}

captureState("shelf-no-match", "shelf-long", (page) =>
  page.getByLabel("Filter by title").fill("physics"),
);
captureState("shelf-add-menu", "shelf", (page) => tapButton(page, "Add a text"));
captureState("shelf-row-menu", "shelf", (page) => tapButton(page, "More for Biology of the Cell"));

for (const action of ["Rename", "Delete"]) {
  captureState(`shelf-${action.toLowerCase()}`, "shelf", async (page) => {
    await tapButton(page, "More for Biology of the Cell");
    await tapButton(page, action);
  });
}

captureState("shelf-delete-long-title", "shelf-long", async (page) => {
  await tapButton(page, /^More for Foundations/);
  await tapButton(page, "Delete");
});

captureState("shelf-write-failure", "session-setup", async (page) => {
  await page.evaluate(() => (stillpage.services.storageFaults.isDiskFull = true));
  await page.getByRole("switch", { name: "Breathe first" }).tap();
  await page.getByRole("alert").waitFor();
});

captureState("import-progress", "shelf", async (page) => {
  // A write that never settles holds the import at its last step.
  await page.evaluate(
    () => (stillpage.services.documentFiles.writeText = () => new Promise(() => undefined)),
  );
  await importFromShelf(page, "Chapter 7.txt", "Cells divide by mitosis.");
  await page.getByText("Laying out the pages").waitFor();
});

captureState("import-failure", "shelf", async (page) => {
  await importFromShelf(page, "Chapter 7.pdf", "%PDF-1.7 cut short");
  await page.getByRole("button", { name: "Choose another file" }).waitFor();
});

captureState("paste", "shelf-empty", (page) => tapButton(page, "Paste text"));

captureState("paste-error", "shelf-empty", async (page) => {
  await tapButton(page, "Paste text");
  await tapButton(page, "Add to my shelf");
});

captureState("paste-long", "shelf-empty", async (page) => {
  await tapButton(page, "Paste text");
  await page
    .getByLabel("Text", { exact: true })
    .fill("Every cell is wrapped in a thin, flexible boundary. ".repeat(500));
});

captureState("shelf-cards-due", "study-review-only", (page) => openTab(page, "Shelf"));

captureState("shelf-today-done", "study-today-done", (page) => openTab(page, "Shelf"));

captureState("shelf-rename-error", "shelf", async (page) => {
  await tapButton(page, "More for Biology of the Cell");
  await tapButton(page, "Rename");
  await page.getByRole("textbox", { name: "Title" }).fill("");
  await tapButton(page, "Save");
});

captureState("import-missing-part", "shelf", async (page) => {
  const entries = createEpubEntries({ bodies: { "one.xhtml": "Sand.", "two.xhtml": "Clay." } });
  const keptEntries = Object.entries(entries).filter(([path]) => !path.endsWith("two.xhtml"));
  await importFromShelf(page, "Notes.epub", await buildZip(Object.fromEntries(keptEntries)));
  await page.getByRole("button", { name: "Got it" }).waitFor();
});
