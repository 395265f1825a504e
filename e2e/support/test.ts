import { test as baseTest, expect, type Page } from "@playwright/test";

import type { BrowserServices } from "../../dev/browser/createBrowserServices";
import type { StoredState } from "../../dev/browser/readStoredState";

declare global {
  const stillpage: { services: BrowserServices; readStoredState(): Promise<StoredState> };
}

/** Sunday 10 January 2027, in the time zone of the Playwright config. */
const START_TIME = "2027-01-10T09:41:00";

/**
 * Only the development server's build logs these: one is about a prop that React Navigation
 * passes, and one about the emulated motion setting.
 */
const LIBRARY_NOTICES = process.env.DEV_SERVER_URL
  ? [/^props\.pointerEvents is deprecated/, /^\[Reanimated\] Reduced motion setting is enabled/]
  : [];

/** Playwright's `test`, failing on any console error, console warning or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
    page.on("console", (message) => {
      const isProblem = message.type() === "error" || message.type() === "warning";
      const isLibraryNotice = LIBRARY_NOTICES.some((notice) => notice.test(message.text()));
      if (isProblem && !isLibraryNotice) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** `parameters` are the preview's URL parameters, such as `now`, `theme` and `fontScale`. */
export async function openScenario(
  page: Page,
  scenario: string,
  parameters: Record<string, string> = {},
) {
  await page.goto(
    `/?${new URLSearchParams({ scenario, now: START_TIME, menu: "off", ...parameters })}`,
  );
  await page.getByRole("button").first().waitFor({ timeout: 90_000 });
}

/** Returns what a relaunch would load. Writes are asynchronous, so use it in `expect.poll`. */
export function readStoredState(page: Page) {
  return page.evaluate(() => stillpage.readStoredState());
}

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).tap();
}

export async function tapRadio(page: Page, name: string | RegExp) {
  await page.getByRole("radio", { name, exact: true }).tap();
}

export async function openTab(page: Page, name: "Shelf" | "Study" | "Learn") {
  await page.getByRole("tab", { name }).tap();
}

/** Screens below the top one stay in the page, so this matches only visible text. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
