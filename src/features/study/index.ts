export { StudyScreen } from "./StudyScreen";
export { useDueCardCount } from "./useDueCardCount";
