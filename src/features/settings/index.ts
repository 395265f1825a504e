export { AboutScreen } from "./about/AboutScreen";
export { useReminderSync } from "./reminder/useReminderSync";
export { SettingsScreen } from "./SettingsScreen";
