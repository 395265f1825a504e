import { z } from "zod";

import { DOCUMENT_FORMATS } from "../document/source";
import type { Entitlement } from "../entitlement/types";
import {
  DEFAULT_PREFERENCES,
  FONT_SIZE_RANGE,
  LINE_SPACING_RANGE,
  WPM_RANGE,
} from "../library/preferences";
import {
  BREATHING_MINUTES,
  type Library,
  READING_FONTS,
  READING_MODES,
  THEME_PREFERENCES,
} from "../library/types";
import type { Progress } from "../progress/types";
import { CARD_STATES, HIGHLIGHT_TAGS, type Study } from "../study/types";
import type { StoredFormat } from "./storedFormat";

const count = z.int().nonnegative();
const timestamp = z.number();
const calendarDate = z.iso.date();
const wordRange = z.object({ start: count, end: count }).refine(({ start, end }) => start <= end);

/** Clamps instead of rejecting, so that narrowing a range never makes stored data unreadable. */
function createClampedNumber({ min, max }: { min: number; max: number }): z.ZodType<number> {
  return z.number().transform((value) => Math.min(max, Math.max(min, value)));
}

const preferences = z
  .object({
    font: z.enum(READING_FONTS),
    fontSize: createClampedNumber(FONT_SIZE_RANGE),
    lineSpacing: createClampedNumber(LINE_SPACING_RANGE),
    theme: z.enum(THEME_PREFERENCES),
    defaultMode: z.enum(READING_MODES),
    wpm: createClampedNumber(WPM_RANGE),
    reminderTime: z.iso.time({ precision: -1 }).nullable(),
    isBreathingOn: z.boolean(),
    breathingMinutes: z.literal(BREATHING_MINUTES),
    isNoiseOn: z.boolean(),
    noiseVolume: createClampedNumber({ min: 0, max: 1 }),
    isSpeechOn: z.boolean(),
  })
  .partial()
  .transform((storedPreferences) => ({ ...DEFAULT_PREFERENCES, ...storedPreferences }));

const documentMetadata = z.object({
  id: z.string(),
  title: z.string(),
  format: z.enum(DOCUMENT_FORMATS),
  wordCount: count,
  languageCode: z.string().nullable(),
  createdAt: timestamp,
  lastReadAt: timestamp.nullable(),
  isStarter: z.boolean(),
  fingerprint: z.string().nullable(),
  originalFileName: z.string().nullable(),
});

const readingTest = z.object({ id: z.string(), takenAt: timestamp, wpm: count, correct: count });

export const LIBRARY_FORMAT: StoredFormat<Library> = {
  schema: z.object({
    documents: z.array(documentMetadata),
    preferences,
    readingTests: z.array(readingTest),
    readLessonIds: z.array(z.string()),
    hasCompletedOnboarding: z.boolean(),
    hasAddedStarter: z.boolean(),
  }),
};

export const ENTITLEMENT_FORMAT: StoredFormat<Entitlement> = {
  schema: z.object({
    trialStartedAt: timestamp.nullable(),
    purchased: z.boolean(),
    purchaseToken: z.string().nullable(),
    hasTrialExpired: z.boolean(),
    hasExplainedTrialEnd: z.boolean(),
    freeDocumentId: z.string().nullable(),
  }),
};

const highlight = z.object({
  id: z.string(),
  documentId: z.string(),
  startWord: count,
  endWord: count,
  text: z.string(),
  sentenceText: z.string().nullable(),
  tag: z.enum(HIGHLIGHT_TAGS),
  createdAt: timestamp,
});

const card = z.object({
  id: z.string(),
  highlightId: z.string(),
  question: z.string(),
  answer: z.string(),
  dueAt: calendarDate,
  intervalDays: z.number().nonnegative(),
  ease: z.number().positive(),
  reps: count,
  state: z.enum(CARD_STATES),
  lastReviewedAt: calendarDate.nullable(),
  isEdited: z.boolean(),
});

const session = z.object({
  id: z.string(),
  documentId: z.string(),
  mode: z.enum(READING_MODES),
  startedAt: timestamp,
  endedAt: timestamp.nullable(),
  wordsRead: count,
  wpm: z.number().nullable(),
  breathingMin: z.literal([0, ...BREATHING_MINUTES]),
  noiseOn: z.boolean(),
  recallSentence: z.string().nullable(),
});

export const STUDY_FORMAT: StoredFormat<Study> = {
  schema: z.object({
    highlights: z.array(highlight),
    cards: z.array(card),
    sessions: z.array(session),
    exam: z
      .object({
        examDate: calendarDate,
        reviewStartDate: calendarDate,
        range: wordRange.nullable(),
      })
      .nullable(),
  }),
};

export const PROGRESS_FORMAT: StoredFormat<Progress> = {
  schema: z.object({
    progressWord: count,
    readRanges: z.array(wordRange),
    dayStart: z.object({ date: calendarDate, readRanges: z.array(wordRange) }).nullable(),
    sessionCheckpoint: z
      .object({ sessionId: z.string(), savedAt: timestamp, wordsRead: count })
      .nullable(),
  }),
};
