import { act, screen } from "@testing-library/react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";

import { SHELF_SCENARIOS } from "../../../dev/scenarios/shelf";
import { createStudyScenario, STUDY_SCENARIOS } from "../../../dev/scenarios/study";

async function loadExam(services) {
  const stores = await loadStoredState(services);
  return stores.getStudy(stores.getLibrary().documents[0].id).exam;
}

async function advanceDays(services, dayCount) {
  act(() => services.clock.advanceDays(dayCount));
  await advanceTime();
}

it.each([
  ["study-empty", "Nothing to study yet"],
  ["study-no-exam", "Set an exam date to get a plan."],
  ["study-in-progress", "280 of 455 read"],
  ["study-today-done", "Done for today"],
  ["study-all-read", "All read"],
  ["study-exam-today", "Exam today"],
  ["study-exam-passed", "Exam is over"],
])("in %s, shows %j", async (scenario, text) => {
  await renderApp(STUDY_SCENARIOS[scenario]);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("does not count the front matter of a finished book as unread", async () => {
  await renderApp({
    tier: "free",
    async seed(context) {
      await SHELF_SCENARIOS["shelf-body-finished"].seed(context);
      return [{ name: "Tabs", params: { screen: "Study" } }];
    },
  });
  await advanceTime();
  expect(screen.getByText("All read")).toBeOnTheScreen();
});

it("shows how much is unread when only review days remain", async () => {
  await renderApp(STUDY_SCENARIOS["study-review-only"]);
  expect(screen.getByText("Only review days remain")).toBeOnTheScreen();
  expect(screen.getByText("4,000")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Read" })).toBeEnabled();
});

it("stores an exam date and shows its plan", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS["study-no-exam"]);
  await pressControl("Set exam date");
  await pressControl("Thursday 11 March 2027");
  await pressControl("Save");
  expect(screen.getByText("1,250")).toBeOnTheScreen();
  expect(screen.getByText("about 5 pages")).toBeOnTheScreen();
  expect(screen.getByText("about 5 min")).toBeOnTheScreen();
  expect(screen.getByLabelText("Tuesday 9 March 2027, review-only day")).toBeOnTheScreen();
  expect(await loadExam(services)).toMatchObject({ examDate: "2027-03-11" });
});

it("rejects a chosen day that midnight has put in the past", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS["study-no-exam"]);
  await pressControl("Set exam date");
  await pressControl(/^Monday 1 March/);
  await advanceDays(services, 1);
  expect(screen.getByText("That day has passed. Pick today or a later day.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

it("makes cards due again when a passed exam is cleared", async () => {
  await renderApp(STUDY_SCENARIOS["study-exam-passed"]);
  expect(screen.getByRole("tab", { name: "Study" })).toBeOnTheScreen();
  await pressControl("Clear the date");
  expect(screen.getByRole("tab", { name: /^Study.*6/ })).toBeOnTheScreen();
});

it("limits the plan to the chosen chapters", async () => {
  const { services } = await renderApp(createStudyScenario({ daysUntilExam: 10 }));
  await pressControl(/^Exam covers/);
  await pressControl(/^Cell structure/);
  await pressControl(/^Energy and enzymes/);
  await pressControl("Save · 4,000 words");
  expect(screen.getByText("500")).toBeOnTheScreen();
  expect((await loadExam(services)).range).toEqual({ start: 2_000, end: 6_000 });
});

it("lists a chapter's sections only on request", async () => {
  await renderApp(STUDY_SCENARIOS["study-sections"]);
  await pressControl(/^Exam covers/);
  expect(screen.queryByText("Cell structure")).toBeNull();
  await pressControl("Show sections", "switch");
  expect(screen.getByText("Cell structure")).toBeOnTheScreen();
});

it("names the chosen chapter, not its last section", async () => {
  await renderApp(STUDY_SCENARIOS["study-sections"]);
  await pressControl(/^Exam covers/);
  await pressControl(/^Energy and enzymes/);
  await pressControl(/^Save/);
  expect(screen.getByRole("button", { name: "Exam covers, Energy and enzymes" })).toBeOnTheScreen();
});

it("undoes clearing the exam, with its review-only days", async () => {
  const { services } = await renderApp(createStudyScenario({ daysUntilExam: 30 }));
  const exam = await loadExam(services);
  await advanceDays(services, 20);
  await pressControl("Change the exam date");
  await pressControl("Clear the date");
  await pressControl("Undo");
  expect(await loadExam(services)).toEqual(exam);
});

it("pages a long plan by month", async () => {
  await renderApp(createStudyScenario({ daysUntilExam: 40 }));
  await pressControl("Next month");
  expect(screen.getByLabelText("Saturday 10 April 2027, exam")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

it("starts the new day's amount when the day rolls over", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS["study-today-done"]);
  await advanceDays(services, 1);
  expect(screen.getByText("Exam in 9 days")).toBeOnTheScreen();
  expect(screen.getByText("1,243")).toBeOnTheScreen();
});

it("counts the due cards of every document in the tab's badge", async () => {
  await renderApp(STUDY_SCENARIOS.study);
  expect(screen.getByRole("tab", { name: /^Study.*9/ })).toBeOnTheScreen();
});

it("switches to another document", async () => {
  await renderApp(STUDY_SCENARIOS.study);
  await pressControl("3 due · The French Revolution", "radio");
  expect(screen.getByText("Set an exam date to get a plan.")).toBeOnTheScreen();
});

it("offers the upgrade for Read in a locked document, and still reviews", async () => {
  await renderApp(STUDY_SCENARIOS["study-locked"]);
  expect(screen.getByRole("button", { name: "Read, in the full version" })).toBeOnTheScreen();
  await pressControl("Review");
  expect(screen.getByText("What is osmosis?")).toBeOnTheScreen();
});

it("recovers from a failed load", async () => {
  const { services } = await renderApp(STUDY_SCENARIOS["study-load-error"]);
  services.storageFaults.failingReadKey = null;
  await pressControl("Try again");
  expect(screen.getByText("Set an exam date to get a plan.")).toBeOnTheScreen();
});
