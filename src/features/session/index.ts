export { ModePicker } from "./ModePicker";
export { RecallScreen } from "./RecallScreen";
export { SessionSetupScreen } from "./SessionSetupScreen";
export { useDefaultMode } from "./useDefaultMode";
export { useStartSession } from "./useStartSession";
