import { FileTooLargeError } from "@/services/FileTooLargeError";
import type {
  DocumentFiles,
  ExternalFile,
  FilePicker,
  IncomingFiles,
  SharedDocumentFile,
  SharedTextFile,
  Sharing,
} from "@/services/types";

import { createLaunchEmitter } from "./createEmitter";

/** Small and odd, so that parts end inside lines and inside multi-byte characters. */
const PART_BYTE_COUNT = 4_099;

export interface FakeFile extends ExternalFile {
  isReleased: boolean;
}

/** `size` overrides the reported size, such as null for a provider that reports none. */
export function createFakeFile(
  name: string,
  content: string | Uint8Array,
  size?: number | null,
): FakeFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const file: FakeFile = {
    name,
    size: size === undefined ? bytes.length : size,
    isReleased: false,
    async readBytes(maxByteCount = Infinity) {
      const byteCount = file.size ?? bytes.length;
      if (byteCount > maxByteCount) throw new FileTooLargeError(byteCount, maxByteCount);
      return bytes;
    },
    async *readParts() {
      for (let offset = 0; offset < bytes.length; offset += PART_BYTE_COUNT) {
        yield bytes.subarray(offset, offset + PART_BYTE_COUNT);
      }
    },
    async release() {
      file.isReleased = true;
    },
  };
  return file;
}

export interface FakeFilePicker extends FilePicker {
  /** The result of the next pick; null cancels it. */
  nextFile: ExternalFile | null;
  pickCount: number;
}

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = {
    nextFile: null,
    pickCount: 0,
    async pickFile() {
      const file = picker.nextFile;
      picker.nextFile = null;
      picker.pickCount += 1;
      return file;
    },
  };
  return picker;
}

export interface FakeIncomingFiles extends IncomingFiles {
  /** Simulates "Open with". */
  open(file: ExternalFile): void;
}

export function createFakeIncomingFiles(): FakeIncomingFiles {
  const { subscribe, emit } = createLaunchEmitter<ExternalFile>();
  return { subscribe, open: emit };
}

export interface FakeSharing extends Sharing {
  readonly textFiles: { fileName: string; mimeType: string; text: string }[];
  readonly documentFiles: SharedDocumentFile[];
  isFailing: boolean;
}

export async function collectTextParts(content: SharedTextFile["content"]): Promise<string[]> {
  if (typeof content === "string") return [content];
  const parts: string[] = [];
  for await (const part of content) parts.push(part);
  return parts;
}

export function createFakeSharing(documentFiles: DocumentFiles): FakeSharing {
  const sharing: FakeSharing = {
    textFiles: [],
    documentFiles: [],
    isFailing: false,
    async shareTextFile({ fileName, mimeType, content }) {
      const parts = await collectTextParts(content);
      if (sharing.isFailing) throw new Error(`Injected fault: cannot share "${fileName}".`);
      sharing.textFiles.push({ fileName, mimeType, text: parts.join("") });
    },
    async shareDocumentFile(file) {
      // Rejects for a missing file, as the device's copy does.
      await documentFiles.readText(file.documentId, file.storedFileName);
      if (sharing.isFailing) throw new Error(`Injected fault: cannot share "${file.fileName}".`);
      sharing.documentFiles.push(file);
    },
  };
  return sharing;
}
