export { ModePicker } from "./ModePicker";
export { RecallScreen } from "./RecallScreen";
export { SessionSetupScreen } from "./SessionSetupScreen";
export { useStartSession } from "./useStartSession";
