export { areReviewsSuspended, countDueCards, findNextReview, getDueCards } from "./dueCards";
export {
  advanceRound,
  countFirstGrades,
  createReviewRound,
  MAX_ROUND_SIZE,
  type ReviewRound,
} from "./reviewRound";
export { createSchedule, type Grade, gradeCard, GRADES, rescheduleCard } from "./schedule";
