import { screen } from "@testing-library/react-native";

import { loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";

import { STUDY_SCENARIOS } from "../../../dev/scenarios/study";

const KEY_POINT = /^Key point, The plasma membrane, The membrane decides/;

async function loadStudy(services) {
  const stores = await loadStoredState(services);
  return stores.getStudy(stores.getLibrary().documents[0].id);
}

async function loadKeyPointCard(services) {
  const { highlights, cards } = await loadStudy(services);
  const { id } = highlights.find(({ text }) => text.startsWith("The membrane decides"));
  return cards.find((card) => card.highlightId === id);
}

async function understandFirstUnclearHighlight() {
  const { services, user } = await renderApp(STUDY_SCENARIOS.highlights);
  await pressControl("I don’t get it 2", "radio");
  await user.press(screen.getAllByRole("button", { name: "I get it now" })[0]);
  return services;
}

it("says how to highlight when there is nothing to list", async () => {
  await renderApp(STUDY_SCENARIOS["highlights-empty"]);
  expect(screen.getByText("No highlights yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Export" })).toBeNull();
});

it("filters by tag, and shows each highlight's card", async () => {
  await renderApp(STUDY_SCENARIOS.highlights);
  await pressControl("Definitions 2", "radio");
  expect(screen.getByLabelText("Edit card: What is osmosis?, Due today")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: KEY_POINT })).toBeNull();
});

it("lists the recall sentences", async () => {
  await renderApp(STUDY_SCENARIOS.highlights);
  await pressControl("What stayed 1", "radio");
  expect(screen.getByText(/^Water crosses the membrane/)).toBeOnTheScreen();
});

it("leads back to all highlights from a filter without any", async () => {
  await renderApp(STUDY_SCENARIOS["highlights-one-tag"]);
  await pressControl("Dates 0", "radio");
  await pressControl("Show all");
  expect(screen.getByRole("radio", { name: "All 3" })).toBeChecked();
});

it("makes a card from an unclear highlight that is understood", async () => {
  const services = await understandFirstUnclearHighlight();
  await pressControl("Key point");
  expect(screen.getByText(/^New card: .*____/)).toBeOnTheScreen();
  expect((await loadStudy(services)).cards).toHaveLength(7);
});

it("removes an unclear highlight that is understood", async () => {
  await understandFirstUnclearHighlight();
  await pressControl("Remove highlight");
  expect(screen.getByRole("radio", { name: "I don’t get it 1" })).toBeOnTheScreen();
});

it.each(["Remove highlight", "I don’t get it"])("undoes %j with the card intact", async (name) => {
  const { services } = await renderApp(STUDY_SCENARIOS.highlights);
  const card = await loadKeyPointCard(services);
  await pressControl(KEY_POINT);
  await pressControl(name);
  expect((await loadStudy(services)).cards).toHaveLength(5);
  await pressControl("Undo");
  expect(await loadKeyPointCard(services)).toEqual(card);
});

it.each([
  ["Keep my card", true],
  ["Make a new card", false],
])("asks before regenerating an edited card: %s", async (choice, isEdited) => {
  const { services } = await renderApp(STUDY_SCENARIOS["highlights-edited"]);
  await pressControl(KEY_POINT);
  await pressControl("Definition");
  await pressControl(choice);
  expect(await loadKeyPointCard(services)).toMatchObject({ isEdited });
});

it.each([
  ["Markdown", "Biology of the Cell highlights.md", "## The plasma membrane"],
  ["Anki", "Biology of the Cell cards.txt", "What is osmosis?\tThe movement of water"],
])("shares the %s file", async (format, fileName, excerpt) => {
  const { services } = await renderApp(STUDY_SCENARIOS.highlights);
  await pressControl("Export");
  await pressControl(new RegExp(`^${format}`));
  expect(services.sharing.textFiles).toMatchObject([
    { fileName, text: expect.stringContaining(excerpt) },
  ]);
});

it("reports a failed export", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS.highlights);
  services.sharing.isFailing = true;
  await pressControl("Export");
  await pressControl(/^Markdown/);
  expect(screen.getByText("Couldn’t share the file. Try again.")).toBeOnTheScreen();
});
