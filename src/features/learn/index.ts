export { LearnScreen } from "./LearnScreen";
export { LessonScreen } from "./lessons/LessonScreen";
export { TechniqueScreen } from "./techniques/TechniqueScreen";
