export { createExam, getPlanDayKind, isValidExamDate, type PlanDayKind } from "./exam";
export { type DailyPlan, getDailyPlan } from "./getDailyPlan";
export {
  type CalendarPage,
  countMonthsBetween,
  countPlanPages,
  getMonthPage,
  getPlanPage,
} from "./calendarPages";
export {
  type ChapterSpan,
  findClosingChapterIndex,
  getChapterSpan,
  getSpanRange,
  listOutlineEntries,
  moveSpanBoundary,
} from "./chapterSpan";
