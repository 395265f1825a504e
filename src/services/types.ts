import type { Timestamp } from "@/domain/calendar/calendarDate";

import type { NoiseOutput, Speech } from "./audio/types";

export type Unsubscribe = () => void;

export interface Clock {
  now(): Timestamp;
  /** Calls `listener` whenever the time may have changed by a minute or more. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground; a value may repeat. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Operations run in call order. A write of several keys is not a transaction. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Returns one value per key, in the order of `keys`; null for a missing key. */
  getMany(keys: readonly string[]): Promise<readonly (string | null)[]>;
  setMany(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** One directory of files per document. Reading a missing file rejects. */
export interface DocumentFiles {
  listDocumentIds(): Promise<readonly string[]>;
  readText(documentId: string, fileName: string): Promise<string>;
  writeText(documentId: string, fileName: string, text: string): Promise<void>;
  writeBytes(documentId: string, fileName: string, bytes: Uint8Array): Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile(documentId: string, fileName: string): Promise<void>;
  /** Resolves also when the directory does not exist. */
  deleteDocument(documentId: string): Promise<void>;
  /** Deletes the temporary copies that picking and sharing files leave behind. */
  clearCache(): Promise<void>;
}

/** A file from outside the app. The receiver must call `release` when done, also after a failure. */
export interface ExternalFile {
  readonly name: string;
  /** In bytes; null when the source does not report it. */
  readonly size: number | null;
  /** Rejects with `FileTooLargeError`, without reading, when the file exceeds `maxByteCount`. */
  readBytes(maxByteCount?: number): Promise<Uint8Array>;
  /** Yields the content in consecutive parts, for files too large to hold in memory. */
  readParts(): AsyncIterable<Uint8Array>;
  /** Deletes the app's temporary copy. Never rejects. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. Rejects while another picker is open. */
  pickFile(): Promise<ExternalFile | null>;
}

/** Files that other apps hand over with "Open with". */
export interface IncomingFiles {
  /** A subscriber also receives the files that arrived before it, such as at launch. */
  subscribe(listener: (file: ExternalFile) => void): Unsubscribe;
}

export interface SharedTextFile {
  readonly fileName: string;
  readonly mimeType: string;
  /** The whole text, or its consecutive parts for a file too large to hold in memory. */
  readonly content: string | AsyncIterable<string>;
}

export interface SharedDocumentFile {
  readonly documentId: string;
  /** The name in `DocumentFiles`. */
  readonly storedFileName: string;
  /** The name that the receiving app sees. */
  readonly fileName: string;
}

/** Opens the share sheet. The phone does not report whether the user completed or cancelled it. */
export interface Sharing {
  shareTextFile(file: SharedTextFile): Promise<void>;
  shareDocumentFile(file: SharedDocumentFile): Promise<void>;
}

export type ReminderPermission = "granted" | "denied";

export interface ReminderContent {
  readonly title: string;
  readonly body: string;
  /** The name of the notification channel in Android's settings. */
  readonly channelName: string;
}

export interface Reminders {
  /** Never prompts. A permission that was not requested yet counts as denied. */
  getPermission(): Promise<ReminderPermission>;
  /** Android needs the notification channel of `content` to exist before it prompts. */
  requestPermission(content: ReminderContent): Promise<ReminderPermission>;
  /** Replaces the daily reminder; `timeOfDay` is `HH:mm`. Does nothing without permission. */
  schedule(timeOfDay: string, content: ReminderContent): Promise<void>;
  cancel(): Promise<void>;
  /** The first subscriber also receives the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export type StoreResult =
  | { readonly status: "ok"; readonly token: string }
  | { readonly status: "cancelled" }
  | { readonly status: "unavailable" };

/** The app stores' billing, for the one-time purchase. */
export interface Store {
  getProduct(): Promise<StoreResult>;
  buy(): Promise<StoreResult>;
  restore(): Promise<StoreResult>;
}

/** The text size in the phone's settings, as a factor. */
export interface SystemFont {
  getScale(): number;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Services {
  readonly clock: Clock;
  readonly appLifecycle: AppLifecycle;
  readonly keyValueStorage: KeyValueStorage;
  readonly documentFiles: DocumentFiles;
  readonly filePicker: FilePicker;
  readonly incomingFiles: IncomingFiles;
  readonly sharing: Sharing;
  readonly speech: Speech;
  readonly noiseOutput: NoiseOutput;
  readonly reminders: Reminders;
  readonly billingStore: Store;
  readonly systemFont: SystemFont;
  /** Returns the packed pdf.js CMap called `name`. */
  readonly loadCMap: (name: string) => Promise<Uint8Array>;
}
