import type { Page } from "@playwright/test";

import { getAudioContextStates, readOutputLevel, recordAudioOutput } from "./support/audio";
import { getPositionMarker, getWordIndex } from "./support/reader";
import { expect, getVisibleText, openScenario, tapButton, test } from "./support/test";

/** The level of `readOutputLevel` at the default volume of 40%. */
const DEFAULT_LEVEL = 0.0114;

function setForeground(page: Page, isForeground: boolean) {
  return page.evaluate(
    (value) => stillpage.services.appLifecycle.setForeground(value),
    isForeground,
  );
}

function expectRelativeLevel(page: Page, expectedRatio: number) {
  return expect
    .poll(async () => (await readOutputLevel(page)) / DEFAULT_LEVEL)
    .toBeCloseTo(expectedRatio, 1);
}

test.describe("breathing", () => {
  async function sampleCoreStyles(page: Page) {
    await page.clock.install();
    await openScenario(page, "audio-setup");
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
    await tapButton(page, "Start");
    const core = page.getByTestId("breath-layer").last();
    const readStyle = () =>
      core.evaluate((element) => ({
        width: element.getBoundingClientRect().width,
        opacity: Number(getComputedStyle(element).opacity),
      }));
    const empty = await readStyle();
    await page.clock.runFor(3200);
    await expect(getVisibleText(page, "Long breath out")).toBeVisible();
    return { empty, full: await readStyle() };
  }

  test("the circle grows with the inhale", async ({ page }) => {
    const { empty, full } = await sampleCoreStyles(page);

    expect(full.width).toBeGreaterThan(1.7 * empty.width);
  });

  test("with reduced motion the circle brightens and keeps its size", async ({ page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });

    const { empty, full } = await sampleCoreStyles(page);

    expect(full.width).toBe(empty.width);
    expect(full.opacity).toBeGreaterThan(2 * empty.opacity);
    await expect(page.getByRole("timer")).toHaveText("0:57 left");
  });
});

test.describe("noise", () => {
  test.beforeEach(async ({ page }) => {
    await recordAudioOutput(page);
    await openScenario(page, "audio-setup");
    await page.getByRole("switch", { name: "Breathe first" }).tap();
    await page.getByRole("switch", { name: "Pink noise" }).tap();
    await tapButton(page, "Start");
    await expectRelativeLevel(page, 1);
  });

  test("the volume control changes the output", async ({ page }) => {
    await tapButton(page, "More");

    await tapButton(page, "Decrease noise volume");

    await expectRelativeLevel(page, (30 / 40) ** 2);
  });

  test("the switch suspends and resumes one audio context", async ({ page }) => {
    await tapButton(page, "More");

    await page.getByRole("switch", { name: "Pink noise" }).tap();
    await expect.poll(() => getAudioContextStates(page)).toEqual(["suspended"]);
    await page.getByRole("switch", { name: "Pink noise" }).tap();

    await expectRelativeLevel(page, 1);
    expect(await getAudioContextStates(page)).toEqual(["running"]);
  });

  test("it is lowered while the voice speaks", async ({ page }) => {
    await page.getByRole("switch", { name: "Read aloud" }).tap();
    await expectRelativeLevel(page, 0.4);

    await tapButton(page, "Pause");

    await expectRelativeLevel(page, 1);
  });

  test("it stops in the background and returns on a tap", async ({ page }) => {
    await setForeground(page, false);
    await expect.poll(() => getAudioContextStates(page)).toEqual(["suspended"]);
    await setForeground(page, true);

    await tapButton(page, "Play");

    await expect.poll(() => getAudioContextStates(page)).toEqual(["running"]);
  });
});

test.describe("reading aloud", () => {
  /** At the default pace of 250 wpm. */
  const WORD_MS = 240;

  /** Plays the three-word heading, and stops the clock inside its third word. */
  async function speakHeading(page: Page, scenario: string) {
    await page.clock.install();
    await openScenario(page, scenario);
    await page.getByRole("button", { name: "Play", exact: true }).waitFor();
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
    await tapButton(page, "Play");
    await page.waitForFunction(() => stillpage.services.speech.isSpeaking);
    await page.clock.runFor(2.2 * WORD_MS);
  }

  test("Spot shows the spoken word", async ({ page }) => {
    await speakHeading(page, "audio-speech-spot");

    await expect(getPositionMarker(page)).toHaveText("membrane");
  });

  test("Line's pointer lies under the spoken word", async ({ page }) => {
    await speakHeading(page, "audio-speech-line");
    await expect.poll(() => getWordIndex(page)).toBe(2);
    await page.clock.runFor(0.6 * WORD_MS);

    const pointer = (await getPositionMarker(page).boundingBox())!;
    const word = (await page.getByTestId("word-2").boundingBox())!;
    expect(pointer.x + pointer.width / 2).toBeGreaterThan(word.x);
    expect(pointer.x + pointer.width / 2).toBeLessThan(word.x + word.width);
  });

  test("Page marks the spoken word", async ({ page }) => {
    await speakHeading(page, "audio-speech-page");

    const transparent = "rgba(0, 0, 0, 0)";
    await expect(page.getByTestId("word-2")).not.toHaveCSS("background-color", transparent);
    await expect(page.getByTestId("word-1")).toHaveCSS("background-color", transparent);
  });

  test("Page turns when the voice reaches its end", async ({ page }) => {
    await speakHeading(page, "audio-speech-page");

    await expect(async () => {
      await page.clock.runFor(15 * WORD_MS);
      await expect(getVisibleText(page, /^Page 2 of/)).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [0] });

    expect(await page.evaluate(() => stillpage.services.speech.isSpeaking)).toBe(true);
  });
});
