export { NoiseControls } from "./NoiseControls";
export { NoiseNoteSheet } from "./NoiseNoteSheet";
export { useNoise } from "./useNoise";
export { useSpeechPlayback } from "./useSpeechPlayback";
