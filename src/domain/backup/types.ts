import type { Timestamp } from "../calendar/calendarDate";
import type { DocumentMetadata, Library } from "../library/types";
import type { Progress } from "../progress/types";
import type { Study } from "../study/types";

/** The contents of a document's index file and chunk files. */
export interface BackupText {
  readonly indexJson: string;
  readonly chunkJsons: readonly string[];
}

export interface BackupDocument {
  readonly metadata: DocumentMetadata;
  readonly study: Study;
  readonly progress: Progress;
  /** Null when the text was unreadable at the time of the backup. */
  readonly text: BackupText | null;
}

export interface BackupManifest {
  readonly createdAt: Timestamp;
  readonly library: Library;
}

export const BACKUP_FORMAT_NAME = "stillpage-backup";
