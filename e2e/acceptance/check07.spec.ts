import { expect, openScenario, readStoredState, tapButton, tapRadio, test } from "../support/test";

const INHALE = "Breathe in";
const TOP_UP = "A little more";
const EXHALE = "Long breath out";
const PHASE_PATTERN = new RegExp(`^(${INHALE}|${TOP_UP}|${EXHALE}|Breathe normally)$`);

test("check 7: one minute of breathing ends at 60 s and each exhale outlasts its inhales", async ({
  page,
}) => {
  await page.clock.install();
  await openScenario(page, "audio-setup");
  await tapRadio(page, "1 min");
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await tapButton(page, "Start");
  await expect(page.getByRole("timer")).toHaveText("1:00 left");

  // Samples the screen in the middle of each second.
  const cycles: string[][] = [];
  for (let second = 0; second < 60; second++) {
    await page.clock.runFor(second === 0 ? 500 : 1000);
    await expect(page.getByRole("timer")).toContainText(
      second === 0 ? "1:00" : `0:${String(60 - second).padStart(2, "0")}`,
    );
    const phase = await page.getByRole("heading", { name: PHASE_PATTERN }).innerText();
    if (phase === INHALE && cycles.at(-1)?.at(-1) !== INHALE) cycles.push([]);
    cycles.at(-1)!.push(phase);
  }
  await page.clock.runFor(700);
  await expect(page.getByRole("timer")).toBeHidden();
  await page.clock.resume();

  const countSeconds = (cycle: string[], phase: string) =>
    cycle.filter((shownPhase) => shownPhase === phase).length;
  expect(cycles).toHaveLength(6);
  for (const cycle of cycles) {
    expect(countSeconds(cycle, EXHALE)).toBeGreaterThan(
      countSeconds(cycle, INHALE) + countSeconds(cycle, TOP_UP),
    );
  }
  await expect(page.getByRole("button", { name: "End the session" })).toBeVisible();
  await expect
    .poll(async () => (await readStoredState(page)).documents[0]!.study.sessions)
    .toMatchObject([{ breathingMin: 1, noiseOn: false }]);
});
