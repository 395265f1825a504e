export { areReviewsSuspended, countDueCards, findNextReview, getDueCards } from "./dueCards";
export { advanceRound, countFirstGrades, createReviewRound, type ReviewRound } from "./reviewRound";
export { createSchedule, type Grade, gradeCard, GRADES, rescheduleCard } from "./schedule";
