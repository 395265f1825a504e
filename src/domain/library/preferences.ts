import type { Preferences } from "./types";

export const WPM_RANGE = { min: 100, max: 600, step: 10 } as const;
export const FONT_SIZE_RANGE = { min: 14, max: 32, step: 1 } as const;
export const LINE_SPACING_RANGE = { min: 1.3, max: 2.2, step: 0.1 } as const;

export const DEFAULT_PREFERENCES: Preferences = {
  font: "book",
  fontSize: 18,
  lineSpacing: 1.7,
  theme: "auto",
  defaultMode: "spot",
  wpm: 250,
  reminderTime: null,
  isBreathingOn: true,
  breathingMinutes: 1,
  isNoiseOn: false,
  noiseVolume: 0.4,
  isSpeechOn: false,
};
