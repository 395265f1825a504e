export { BlockList } from "./BlockList";
export { type ReadingTextStyle, useReadingTextStyle } from "./readingTypography";
export { WordRow, type WordRowHandle } from "./WordRow";
export { type WordMark, WordSurface, WordSurfaceContext } from "./WordSurface";
export { getDirectionStyle, isReversed } from "./wordStyles";
