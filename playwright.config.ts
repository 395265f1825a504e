import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "4173";
/** The address of a running `npm run dev`, to test without building the static preview. */
const devServerUrl = process.env.DEV_SERVER_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: devServerUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: devServerUrl
    ? undefined
    : { command: `tsx scripts/servePreview.ts ${PREVIEW_PORT}`, port: Number(PREVIEW_PORT) },
  projects: [
    { name: "e2e", testDir: "e2e", grepInvert: /@screenshot\b/ },
    { name: "screenshots", testDir: "e2e/screenshots", grep: /@screenshot\b/ },
    { name: "bench", testDir: "bench/screens", timeout: 900_000 },
  ],
});
