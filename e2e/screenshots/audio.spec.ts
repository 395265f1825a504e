import type { Page } from "@playwright/test";

import { captureState } from "../support/captureState";
import { getVisibleText, tapButton } from "../support/test";

async function openNoiseControls(page: Page) {
  await tapButton(page, "More");
}

async function startSpeech(page: Page) {
  await tapButton(page, "Play");
  await page.waitForFunction(() => stillpage.services.speech.requests.length >= 2);
}

captureState("breathing", "audio-breathing", (page) =>
  getVisibleText(page, "Long breath out").waitFor(),
);

captureState("breathing-paused", "audio-breathing", async (page) => {
  await page.evaluate(() => stillpage.services.appLifecycle.setForeground(false));
  await page.evaluate(() => stillpage.services.appLifecycle.setForeground(true));
});

captureState("noise-controls", "audio-noise", openNoiseControls);

captureState("noise-note", "audio-noise", async (page) => {
  await openNoiseControls(page);
  await tapButton(page, /^Why pink noise/);
});

captureState("speech-line", "audio-speech-line", startSpeech);

captureState("speech-no-voice", "audio-speech-no-voice", async (page) => {
  await tapButton(page, "Play");
  await getVisibleText(page, "No voice for this language").waitFor();
});
