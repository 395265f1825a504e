export { OnboardingScreen } from "./OnboardingScreen";
export { PromiseList } from "./PromiseList";
export { ReadingTestScreen } from "./readingTest/ReadingTestScreen";
