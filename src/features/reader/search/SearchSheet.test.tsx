import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, pressControl, renderApp } from "@/app/testing/renderApp";
import { COLORS } from "@/theme";

import { PAGE_SCENARIOS } from "../../../../dev/scenarios/page";

async function openSearch() {
  await pressControl("More");
  await pressControl("Search in the text");
}

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText("Search in this text"), query);
  await advanceTime();
}

async function renderSearch() {
  const app = await renderApp(PAGE_SCENARIOS["page-layouts"]);
  await openSearch();
  return app;
}

it("opens a match in the text and marks all its words", async () => {
  await renderSearch();

  await typeQuery("WILTED leaf");
  await pressControl(/wilted leaf.*Page 14 · Plain prose$/);

  for (const word of ["wilted", "leaf"]) {
    const matches = screen.getAllByText(word, { includeHiddenElements: true });
    expect(matches.at(-1)).toHaveStyle({ backgroundColor: COLORS.light.selection });
  }
});

it("keeps the query and its matches for the next opening", async () => {
  await renderSearch();
  await typeQuery("water");
  await pressControl("Close");

  await openSearch();

  expect(screen.getByLabelText("Search in this text")).toHaveDisplayValue("water");
  expect(screen.getByText("3 matches")).toBeOnTheScreen();
});

it("replaces the matches when the query changes", async () => {
  await renderSearch();
  await typeQuery("water");

  await typeQuery("zebra");

  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

it("reports a file that cannot be read, and searches again on request", async () => {
  const { services } = await renderSearch();
  services.storageFaults.areFilesMissing = true;
  await typeQuery("Osmosis");
  services.storageFaults.areFilesMissing = false;

  await pressControl(/couldn’t be searched/);

  expect(screen.getByText("1 match")).toBeOnTheScreen();
});
