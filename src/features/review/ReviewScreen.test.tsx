import { act, screen } from "@testing-library/react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";

import { STUDY_SCENARIOS } from "../../../dev/scenarios/study";

async function loadCards(services) {
  const stores = await loadStoredState(services);
  return stores.getStudy(stores.getLibrary().documents[0].id).cards;
}

async function gradeCurrentCard(grade) {
  await pressControl("Show answer");
  await pressControl(new RegExp(`^${grade}, `));
}

it("hides the answer until it is asked for", async () => {
  await renderApp(STUDY_SCENARIOS.review);
  expect(screen.queryByText(/^The movement of water/)).toBeNull();
  await pressControl("Show answer");
  expect(screen.getByText(/^The movement of water/)).toBeOnTheScreen();
});

it.each([
  ["review-one-card", ["Again, today", "Hard, 1 day", "Good, 6 days"]],
  ["review-last-day", ["Again, today", "Hard, exam ready", "Good, exam ready"]],
])("in %s, says when each grade returns the card", async (scenario, names) => {
  await renderApp(STUDY_SCENARIOS[scenario]);
  await pressControl("Show answer");
  for (const name of names) expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

it("stores a grade at once and moves on", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS.review);
  await gradeCurrentCard("Good");
  expect(screen.getByText("2 of 6")).toBeOnTheScreen();
  expect((await loadCards(services))[0]).toMatchObject({ reps: 1, dueAt: "2027-03-02" });
});

it("asks a card graded Again once more, with its answer hidden", async () => {
  await renderApp(STUDY_SCENARIOS["review-one-card"]);
  await gradeCurrentCard("Again");
  expect(screen.getByText("What is term 1?")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Show answer" })).toBeOnTheScreen();
});

it("ends with a summary that names the next review", async () => {
  await renderApp(STUDY_SCENARIOS["review-one-card"]);
  await gradeCurrentCard("Good");
  expect(screen.getByText("Next review: 1 card on Sunday 7 March.")).toBeOnTheScreen();
});

it("undoes the last grade, even from the summary", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS["review-one-card"]);
  const cardsBefore = await loadCards(services);
  await gradeCurrentCard("Hard");
  await pressControl("Undo the last answer");
  expect(screen.getByText("What is term 1?")).toBeOnTheScreen();
  expect(await loadCards(services)).toEqual(cardsBefore);
});

it("stops after 20 cards and offers the rest as another round", async () => {
  await renderApp(STUDY_SCENARIOS["review-two-rounds"]);
  for (let index = 0; index < 20; index += 1) await gradeCurrentCard("Good");
  await pressControl("Next round");
  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

it("practises all cards when none is due, and changes no schedule", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS["review-nothing-due"]);
  const cardsBefore = await loadCards(services);
  expect(screen.getByText("Next review: 6 cards tomorrow.")).toBeOnTheScreen();
  await pressControl("Practise all");
  await gradeCurrentCard("Again");
  await gradeCurrentCard("Good");
  expect(screen.getByText("Practice · 2 of 6")).toBeOnTheScreen();
  expect(await loadCards(services)).toEqual(cardsBefore);
});

it("explains how cards are made when there is none", async () => {
  await renderApp(STUDY_SCENARIOS["review-no-cards"]);
  expect(screen.getByRole("heading", { name: "No cards yet" })).toBeOnTheScreen();
});

it("ends the round when the exam day begins", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS["review-last-day"]);
  act(() => services.clock.advanceDays(1));
  await advanceTime();
  expect(screen.getByText("Nothing is due")).toBeOnTheScreen();
});

describe("the card editor", () => {
  async function typeQuestion(text) {
    const { services, user } = await renderApp(STUDY_SCENARIOS.review);
    await pressControl("Edit");
    await user.paste(screen.getByLabelText("Question"), text);
    return services;
  }

  it("stores the new question and shows it", async () => {
    const services = await typeQuestion("Why do leaves stiffen?");
    await pressControl("Save");
    expect(screen.getByText("Why do leaves stiffen?")).toBeOnTheScreen();
    expect((await loadCards(services))[0].isEdited).toBe(true);
  });

  it("refuses a blank question", async () => {
    await typeQuestion(" ");
    await pressControl("Save");
    expect(screen.getByText("Write a question.")).toBeOnTheScreen();
  });

  it("asks before typed text is lost", async () => {
    await typeQuestion("Half a thought");
    await pressControl("Cancel");
    await pressControl("Keep writing");
    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });
});
