import type { Page } from "@playwright/test";

import { tapButton } from "./test";

/** Taps the button that opens the file picker, and picks a file with the given content. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  name: string,
  content: string | Uint8Array,
) {
  const chooserOpened = page.waitForEvent("filechooser");
  await tapButton(page, buttonName);
  const chooser = await chooserOpened;
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

export async function importFromShelf(page: Page, name: string, content: string | Uint8Array) {
  await tapButton(page, "Add a text");
  // The comma selects the menu's row; an empty Shelf has its own "Import a file" behind the sheet.
  await pickFile(page, /^Import a file, /, name, content);
}

/** The Shelf rows, whose accessible names hold the title and the percentage read. */
export function getShelfRows(page: Page) {
  return page.getByRole("button", { name: /^.+, .+ · \d+%/ });
}
