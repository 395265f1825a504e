import { buildPdf, drawImage } from "../../src/importers/pdf/testing/buildPdf";
import { createRc4Encryption } from "../../src/importers/pdf/testing/encryption";
import { buildMobi } from "../../src/importers/testing/buildMobi";
import { captureState } from "../support/captureState";
import { importFromShelf } from "../support/import";
import { getVisibleText } from "../support/test";

captureState("import-duplicate", "shelf", async (page) => {
  await importFromShelf(page, "Chapter 7.txt", "Cells divide by mitosis.");
  await getVisibleText(page, /is on your shelf/).tap();
  await importFromShelf(page, "Copy.txt", "Cells divide by mitosis.");
  await getVisibleText(page, "Already on your shelf").waitFor();
});

captureState("import-disk-full", "shelf", async (page) => {
  await page.evaluate(() => (stillpage.services.storageFaults.isDiskFull = true));
  await importFromShelf(page, "Chapter 7.txt", "Cells divide by mitosis.");
  await getVisibleText(page, /may be out of space/).waitFor();
});

captureState("import-no-text", "shelf", async (page) => {
  await importFromShelf(page, "Chapter 7.pdf", buildPdf({ pages: [drawImage(0, 0, 612, 792)] }));
  await getVisibleText(page, "No text found").waitFor();
});

captureState("import-drm", "shelf", async (page) => {
  await importFromShelf(page, "Biology.mobi", buildMobi({ text: "<p>Cells.</p>", encryption: 2 }));
  await getVisibleText(page, /locked with DRM/).waitFor();
});

captureState("import-password", "shelf", async (page) => {
  const bytes = buildPdf({ pages: [""], encryption: createRc4Encryption("cells") });
  await importFromShelf(page, "Chapter 7.pdf", bytes);
  await getVisibleText(page, /needs a password/).waitFor();
});

captureState("import-too-large", "shelf", async (page) => {
  await page.evaluate(() => Object.defineProperty(File.prototype, "size", { value: 60_000_000 }));
  await importFromShelf(page, "Atlas of anatomy.pdf", "%PDF");
  await getVisibleText(page, /is over 50 MB/).waitFor();
});

captureState("import-encoding", "shelf", async (page) => {
  const codePage850Bytes = Buffer.from(
    "Der Flu\xe1 tr\x84gt den Sand \x81ber die Felder.",
    "latin1",
  );
  await importFromShelf(page, "Chapter 7.txt", codePage850Bytes);
  await getVisibleText(page, /text encoding/).waitFor();
});
