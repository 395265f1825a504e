import { captureState } from "../support/captureState";
import { tapDay } from "../support/study";
import { tapButton } from "../support/test";

for (const scenario of [
  "study",
  "study-empty",
  "study-no-exam",
  "study-in-progress",
  "study-today-done",
  "study-all-read",
  "study-review-only",
  "study-exam-today",
  "study-exam-passed",
  "study-long",
  "study-one-word",
  "study-locked",
  "study-load-error",
]) {
  captureState(scenario, scenario);
}

captureState("study-calendar", "study-in-progress", (page) =>
  page.getByText("Exam", { exact: true }).scrollIntoViewIfNeeded(),
);
captureState("study-all-texts", "study-long", (page) => tapButton(page, "All texts"));
captureState("study-date-picker", "study", (page) => tapButton(page, "Change the exam date"));

captureState("study-exam-cleared", "study-exam-passed", (page) =>
  tapButton(page, "Clear the date"),
);

captureState("study-past-date", "study-no-exam", async (page) => {
  await tapButton(page, "Set exam date");
  await tapDay(page, "Friday 8 January");
});

captureState("study-chapters", "study", async (page) => {
  await tapButton(page, /^Exam covers/);
  await tapButton(page, /^Cell structure/);
  await tapButton(page, /^Energy and enzymes/);
});

captureState("study-sections", "study-sections", async (page) => {
  await tapButton(page, /^Exam covers/);
  await page.getByRole("switch", { name: "Show sections" }).tap();
});
