export { FontPicker } from "./look/FontPicker";
export { ThemePicker } from "./look/ThemePicker";
export { SpotPassage } from "./spot/SpotPassage";
