import type { Page } from "@playwright/test";

import { findSeriousViolations, findSmallTargets } from "./accessibility";
import { expect, openScenario, test } from "./test";

const PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };

const VARIANTS = {
  light: { ...PHONE, parameters: { theme: "light" } },
  sepia: { ...PHONE, parameters: { theme: "sepia" } },
  dark: { ...PHONE, parameters: { theme: "dark" } },
  small: { width: 320, height: 568, insets: { top: 20 }, parameters: {} },
  landscape: {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
    parameters: {},
  },
  "large-text": { ...PHONE, parameters: { fontScale: "2" } },
};

const STABLE_FRAME_COUNT = 15;

type ReachState = (page: Page) => Promise<unknown>;

/** Waits until no control has appeared or moved for `STABLE_FRAME_COUNT` frames. */
function waitUntilStill(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    let previousLayout = "";
    for (let stillFrameCount = 0; stillFrameCount < requiredFrameCount; stillFrameCount += 1) {
      await new Promise(requestAnimationFrame);
      const controls = [...document.querySelectorAll("button, [role=radio]")];
      const layout = controls.map((control) => control.getBoundingClientRect().top).join();
      if (layout !== previousLayout) stillFrameCount = 0;
      previousLayout = layout;
    }
  }, STABLE_FRAME_COUNT);
}

async function openState(
  page: Page,
  variant: keyof typeof VARIANTS,
  scenario: string,
  reachState?: ReachState,
) {
  const { width, height, insets, parameters } = VARIANTS[variant];
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await openScenario(page, scenario, parameters);
  await reachState?.(page);
  await waitUntilStill(page);
}

/**
 * Declares a screen state. The `screenshots` project saves it in every variant, and the `e2e`
 * project checks its accessibility.
 */
export function captureState(name: string, scenario: string, reachState?: ReachState) {
  test(`${name} is accessible`, { tag: "@accessibility" }, async ({ page }) => {
    await openState(page, "light", scenario, reachState);
    expect.soft(await findSeriousViolations(page)).toEqual([]);
    expect(await findSmallTargets(page)).toEqual([]);
  });

  for (const variant of Object.keys(VARIANTS) as (keyof typeof VARIANTS)[]) {
    test(`${name} [${variant}]`, { tag: "@screenshot" }, async ({ page }) => {
      await openState(page, variant, scenario, reachState);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    });
  }
}
