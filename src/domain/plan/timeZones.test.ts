import { runInThisContext } from "node:vm";

import { addCalendarDays, toCalendarDate } from "../calendar/calendarDate";
import { EMPTY_PROGRESS } from "../progress/types";
import { gradeCard } from "../scheduling";
import { buildCard } from "../study/testing/builders";
import { createExam, getDailyPlan, getMonthPage } from ".";

/** Jest gives tests a copy of `process.env`, and only assigning the real `TZ` changes the zone. */
const realEnvironment = runInThisContext("process.env");
const originalTimeZone = realEnvironment.TZ;

afterAll(() => {
  if (originalTimeZone === undefined) delete realEnvironment.TZ;
  else realEnvironment.TZ = originalTimeZone;
});

/** Offsets are minutes west of UTC, before and after the change of the clocks on `changeDate`. */
describe.each([
  { timeZone: "America/New_York", changeDate: "2027-03-14", offsets: [300, 240] },
  { timeZone: "America/New_York", changeDate: "2027-11-07", offsets: [240, 300] },
  // Santiago skips midnight itself.
  { timeZone: "America/Santiago", changeDate: "2027-09-05", offsets: [240, 180] },
  { timeZone: "Europe/Berlin", changeDate: "2027-03-28", offsets: [-60, -120] },
  { timeZone: "Pacific/Auckland", changeDate: "2027-04-04", offsets: [-780, -720] },
  { timeZone: "Pacific/Kiritimati", changeDate: "2027-03-14", offsets: [-840, -840] },
  { timeZone: "Pacific/Pago_Pago", changeDate: "2027-03-14", offsets: [660, 660] },
])("in $timeZone around $changeDate", ({ timeZone, changeDate, offsets }) => {
  /** Computed in UTC, so that it does not depend on the code under test. */
  const getDate = (dayOffset) =>
    new Date(Date.parse(changeDate) + dayOffset * 86_400_000).toISOString().slice(0, 10);

  beforeAll(() => {
    realEnvironment.TZ = timeZone;
  });

  it("runs in that zone", () => {
    const getOffset = (dayOffset) => new Date(`${getDate(dayOffset)}T12:00`).getTimezoneOffset();
    expect([getOffset(-1), getOffset(1)]).toEqual(offsets);
  });

  it.each(["00:00", "23:59"])("takes the local date at %s", (time) => {
    expect(toCalendarDate(new Date(`${changeDate}T${time}`))).toBe(changeDate);
  });

  it("steps one calendar day at a time", () => {
    const dayOffsets = [-2, -1, 0, 1];
    expect(dayOffsets.map((offset) => addCalendarDays(getDate(offset), 1))).toEqual(
      dayOffsets.map((offset) => getDate(offset + 1)),
    );
  });

  it.each([-10, -9, -8, -4, 0])("plans ten days that start on day %d", (startOffset) => {
    const today = getDate(startOffset);
    const exam = createExam(getDate(startOffset + 10), today);
    expect(exam.reviewStartDate).toBe(getDate(startOffset + 8));
    expect(
      getDailyPlan({ exam, wordCount: 10_000, progress: EMPTY_PROGRESS, today }),
    ).toMatchObject({ daysUntilExam: 10, reviewDayCount: 2, quotaWordCount: 1_250 });
  });

  it("schedules a six-day interval across the change", () => {
    const card = buildCard({ reps: 1, intervalDays: 1 });
    expect(gradeCard(card, "good", { today: getDate(-3), examDate: null }).dueAt).toBe(getDate(3));
  });

  it("puts the day of the change in the calendar's Sunday column, once", () => {
    const days = getMonthPage(changeDate, 0).weeks.flat();
    expect(days.filter((day) => day === changeDate)).toHaveLength(1);
    expect(days.indexOf(changeDate) % 7).toBe(6);
  });
});
