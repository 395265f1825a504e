import type { Page } from "@playwright/test";

interface Point {
  x: number;
  y: number;
}

const FRAME_MS = 16;
const REST_MS = 200;

/** Puts a finger down at `start`, through Chromium's real touch input. */
export async function startTouch(page: Page, start: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  let position = start;
  return {
    async moveTo(target: Point, stepCount = 10) {
      const origin = position;
      for (let step = 1; step <= stepCount; step += 1) {
        position = {
          x: origin.x + ((target.x - origin.x) * step) / stepCount,
          y: origin.y + ((target.y - origin.y) * step) / stepCount,
        };
        await session.send("Input.dispatchTouchEvent", {
          type: "touchMove",
          touchPoints: [position],
        });
        await page.waitForTimeout(FRAME_MS);
      }
    },
    async release() {
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
      await session.detach();
    },
    /** Lifting a moving finger starts a fling in Chromium, which swallows the next tap. */
    async releaseAtRest() {
      await page.waitForTimeout(REST_MS);
      await this.release();
    },
  };
}

export async function dragFinger(page: Page, start: Point, end: Point) {
  const touch = await startTouch(page, start);
  await touch.moveTo(end);
  await touch.releaseAtRest();
}
