export { getDayStartRanges, markRangeRead, markRangeUnread } from "./readProgress";
export { addRange, countWordsInRanges, findFirstUnreadIndex, removeRange } from "./wordRanges";
