export { StudyPreloader } from "./StudyPreloader";
export { StudyScreen } from "./StudyScreen";
export { useDueCardCount } from "./useDueCardCount";
