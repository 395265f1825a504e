export { CardEditorProvider, useOpenCardEditor } from "./CardEditorProvider";
export { ExcerptText } from "./ExcerptText";
export { HighlightsScreen } from "./HighlightsScreen";
export { StudyLoadState } from "./StudyLoadState";
export { TagBadge } from "./TagBadge";
export { TagSheet, type TagTarget } from "./TagSheet";
