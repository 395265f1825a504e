export { ContentsSheet } from "./contents/ContentsSheet";
export { FontPicker } from "./look/FontPicker";
export { ThemePicker } from "./look/ThemePicker";
export { ReaderScreen } from "./ReaderScreen";
export { RereadScreen } from "./reread/RereadScreen";
export { SpotPassage } from "./spot/SpotPassage";
export { isReversed } from "./text";
