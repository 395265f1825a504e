export { BreathingScreen } from "./BreathingScreen";
