import { buildVerticalPdf } from "../src/importers/pdf/testing/buildSamplePdf";
import { pickFile } from "./support/import";
import { expect, openScenario, test } from "./support/test";

test("a PDF whose only text needs the bundled CMaps imports", async ({ page }) => {
  await openScenario(page, "shelf-empty");
  await pickFile(page, "Import a file", "River.pdf", buildVerticalPdf());
  await expect(page.getByRole("button", { name: "Start reading" })).toBeVisible();
});
