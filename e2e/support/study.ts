import type { Page } from "@playwright/test";

import { readStoredState, tapButton } from "./test";

/** The stored study of the document that the scenario added first. */
export async function readStoredStudy(page: Page) {
  const { documents } = await readStoredState(page);
  return documents[0]!.study;
}

/** `dayName` is how the picker's label of the day begins, such as "Wednesday 20 January". */
export function tapDay(page: Page, dayName: string) {
  return tapButton(page, new RegExp(`^${dayName}`));
}

export async function setFirstExamDate(page: Page, dayName: string) {
  await tapButton(page, "Set exam date");
  await tapDay(page, dayName);
  await tapButton(page, "Save");
  await page.getByRole("dialog", { includeHidden: true }).waitFor({ state: "detached" });
}

export async function gradeCurrentCard(page: Page, grade: "Again" | "Hard" | "Good") {
  await tapButton(page, "Show answer");
  await tapButton(page, new RegExp(`^${grade}, `));
}
