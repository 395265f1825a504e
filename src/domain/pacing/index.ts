export { estimateWidthEm } from "./estimateWidthEm";
export { getRequiredWidthEm, PIVOT_POSITION, splitAtPivot } from "./pivot";
export { findGapAround, findGapAt, isPlayedBlock, type PlaybackGap } from "./playbackGap";
export { getPointerBox, type WordBox } from "./pointer";
export { splitSentence, type TextArea } from "./splitSentence";
export {
  type CommittedWord,
  getWordFraction,
  INITIAL_WORD_CLOCK,
  isInRepeatBlank,
  stepWordClock,
  type WordClock,
} from "./wordClock";
export { getWordDurationsMs } from "./wordDurations";
