export { createExam, getPlanDayKind, isValidExamDate, type PlanDayKind } from "./exam";
export { type DailyPlan, getDailyPlan } from "./getDailyPlan";
