import type { Timestamp } from "../calendar/calendarDate";
import type { DocumentFormat } from "../document/source";

export const READING_MODES = ["spot", "line", "page"] as const;
export type ReadingMode = (typeof READING_MODES)[number];

export const READING_FONTS = ["book", "system", "dyslexic"] as const;
export type ReadingFont = (typeof READING_FONTS)[number];

export const THEME_PREFERENCES = ["auto", "light", "sepia", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const BREATHING_MINUTES = [1, 3, 5] as const;
export type BreathingMinutes = (typeof BREATHING_MINUTES)[number];

export interface DocumentMetadata {
  readonly id: string;
  readonly title: string;
  readonly format: DocumentFormat;
  readonly wordCount: number;
  readonly languageCode: string | null;
  readonly createdAt: Timestamp;
  /** Start of the latest session. */
  readonly lastReadAt: Timestamp | null;
  readonly isStarter: boolean;
  /** Size and checksum of the imported bytes, to recognise a file that is imported again. */
  readonly fingerprint: string | null;
  /** Name of the imported file; null when the text was pasted or the file is no longer kept. */
  readonly originalFileName: string | null;
}

export interface Preferences {
  readonly font: ReadingFont;
  readonly fontSize: number;
  readonly lineSpacing: number;
  readonly theme: ThemePreference;
  /** The mode that the next session starts in. */
  readonly defaultMode: ReadingMode;
  readonly wpm: number;
  /** Local time as `HH:mm`; null when reminders are off. */
  readonly reminderTime: string | null;
  readonly isBreathingOn: boolean;
  readonly breathingMinutes: BreathingMinutes;
  readonly isNoiseOn: boolean;
  /** From 0 to 1. */
  readonly noiseVolume: number;
  readonly isSpeechOn: boolean;
}

interface ReadingTest {
  readonly id: string;
  readonly takenAt: Timestamp;
  readonly wpm: number;
  readonly correct: number;
}

export interface Library {
  readonly documents: readonly DocumentMetadata[];
  readonly preferences: Preferences;
  readonly readingTests: readonly ReadingTest[];
  readonly readLessonIds: readonly string[];
  readonly hasCompletedOnboarding: boolean;
  /** Stays true after the starter passage is deleted, so that it is not added again. */
  readonly hasAddedStarter: boolean;
}
