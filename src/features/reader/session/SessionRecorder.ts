import { type CalendarDate, toCalendarDate } from "@/domain/calendar/calendarDate";
import { createId } from "@/domain/createId";
import type { WordRange } from "@/domain/document";
import { patchDocument } from "@/domain/library/library";
import { addRange, countWordsInRanges, markRangeRead } from "@/domain/progress";
import { EMPTY_PROGRESS, type Progress, type SessionCheckpoint } from "@/domain/progress/types";
import { closeSession, type SessionSettings, startSession } from "@/domain/session";
import type { Session } from "@/domain/study/types";
import type { Stores } from "@/stores";

/** Leaves a late timer room to save at least every five seconds. */
export const SAVE_INTERVAL_MS = 4000;

/** Collects a session's position and read words in memory, and writes them to the stores in batches. */
export class SessionRecorder {
  readonly sessionId = createId();
  private readonly stores: Stores;
  private readonly documentId: string;
  private readonly getWordIndex: () => number;
  private sessionRanges: readonly WordRange[] = [];
  private unsavedRanges: readonly WordRange[] = [];
  private saveTimer: ReturnType<typeof setInterval> | null = null;

  constructor(stores: Stores, documentId: string, getWordIndex: () => number) {
    this.stores = stores;
    this.documentId = documentId;
    this.getWordIndex = getWordIndex;
  }

  start(settings: SessionSettings, breathingMin: Session["breathingMin"]): void {
    const { stores, documentId, sessionId } = this;
    const startedAt = stores.services.clock.now();
    const session = { ...settings, id: sessionId, documentId, startedAt, breathingMin };
    stores.updateStudy(documentId, (study) => startSession(study, session));
    stores.updateLibrary((library) =>
      patchDocument(library, documentId, { lastReadAt: startedAt }),
    );
    this.saveTimer = setInterval(() => this.saveChanges(), SAVE_INTERVAL_MS);
    this.saveChanges();
  }

  /** Does nothing unless the session is running. */
  end(settings: SessionSettings): void {
    if (this.saveTimer === null) return;
    this.save();
    clearInterval(this.saveTimer);
    this.saveTimer = null;
    const checkpoint = this.createCheckpoint();
    this.stores.updateStudy(this.documentId, (study) => closeSession(study, checkpoint, settings));
  }

  addReadRange(range: WordRange): void {
    this.sessionRanges = addRange(this.sessionRanges, range);
    this.unsavedRanges = addRange(this.unsavedRanges, range);
  }

  /** The stored progress with the unsaved changes applied. */
  getProgress(): Progress {
    return this.applyChanges(this.stores.getProgress(this.documentId) ?? EMPTY_PROGRESS);
  }

  getToday(): CalendarDate {
    return toCalendarDate(this.stores.services.clock.now());
  }

  /** Does nothing unless the session is running. */
  save(): void {
    if (this.saveTimer === null) return;
    const progress = { ...this.getProgress(), sessionCheckpoint: this.createCheckpoint() };
    this.unsavedRanges = [];
    this.stores.updateProgress(this.documentId, () => progress);
  }

  private saveChanges(): void {
    const savedWordIndex = this.stores.getProgress(this.documentId)?.progressWord;
    if (this.unsavedRanges.length > 0 || savedWordIndex !== this.getWordIndex()) this.save();
  }

  private applyChanges(storedProgress: Progress): Progress {
    const today = this.getToday();
    return this.unsavedRanges.reduce((progress, range) => markRangeRead(progress, range, today), {
      ...storedProgress,
      progressWord: this.getWordIndex(),
    });
  }

  private createCheckpoint(): SessionCheckpoint {
    return {
      sessionId: this.sessionId,
      savedAt: this.stores.services.clock.now(),
      wordsRead: countWordsInRanges(this.sessionRanges),
    };
  }
}
