import { captureState } from "../support/captureState";
import { importFromShelf } from "../support/import";
import { getVisibleText } from "../support/test";

captureState("import-duplicate", "shelf", async (page) => {
  await importFromShelf(page, "Chapter 7.txt", "Cells divide by mitosis.");
  await getVisibleText(page, /is on your shelf/).waitFor();
  await importFromShelf(page, "Copy.txt", "Cells divide by mitosis.");
  await getVisibleText(page, "Already on your shelf").waitFor();
});

captureState("import-disk-full", "shelf", async (page) => {
  await page.evaluate(() => (stillpage.services.storageFaults.isDiskFull = true));
  await importFromShelf(page, "Chapter 7.txt", "Cells divide by mitosis.");
  await getVisibleText(page, /may be out of space/).waitFor();
});
