import type { Page } from "@playwright/test";

import { tapButton } from "./test";

/** Taps "Restore a backup" and picks a file with `content`. */
export async function chooseBackupFile(page: Page, content: string) {
  const chooserEvent = page.waitForEvent("filechooser");
  await tapButton(page, "Restore a backup");
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: "backup.stillpage",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}
