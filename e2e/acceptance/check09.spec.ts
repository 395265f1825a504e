import { getWord } from "../support/page";
import { getPositionMarker, selectLookOptions } from "../support/reader";
import { expect, openScenario, test } from "../support/test";

const DYSLEXIA_FONT = "OpenDyslexic-Regular";

const MODES = [
  {
    mode: "Spot",
    scenario: "reader-free",
    getText: (page) => getPositionMarker(page).getByText("brane"),
  },
  { mode: "Page", scenario: "reader-free", getText: (page) => getWord(page, 24) },
  // The free tier has no Line mode, so it is checked during the trial.
  { mode: "Line", scenario: "reader-line", getText: (page) => page.getByTestId("word-24") },
];

for (const { mode, scenario, getText } of MODES) {
  test(`check 9: ${mode} re-renders in the dyslexia font chosen in the Look sheet`, async ({
    page,
  }) => {
    await openScenario(page, scenario);
    await selectLookOptions(page, mode);
    await expect(getText(page)).toHaveCSS("font-family", /Literata/);

    await selectLookOptions(page, "Dyslexia");

    await expect(getText(page)).toHaveCSS("font-family", DYSLEXIA_FONT);
    const loadedFamilies = await page.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === "loaded").map(({ family }) => family),
    );
    expect(loadedFamilies).toContain(DYSLEXIA_FONT);
  });
}
