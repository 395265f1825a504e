import { getDocumentAsync } from "expo-document-picker";

import { FileTooLargeError } from "@/services/FileTooLargeError";
import type { ExternalFile, FilePicker, Sharing } from "@/services/types";

import { collectTextParts } from "../fakes/fakeFileExchange";
import { readBrowserFile } from "./browserStorage";

const PART_BYTE_COUNT = 256 * 1024;

function wrapBrowserFile(file: File): ExternalFile {
  return {
    name: file.name,
    size: file.size,
    async readBytes(maxByteCount = Infinity) {
      if (file.size > maxByteCount) throw new FileTooLargeError(file.size, maxByteCount);
      return new Uint8Array(await file.arrayBuffer());
    },
    async *readParts() {
      for (let offset = 0; offset < file.size; offset += PART_BYTE_COUNT) {
        yield new Uint8Array(await file.slice(offset, offset + PART_BYTE_COUNT).arrayBuffer());
      }
    },
    release: async () => undefined,
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? wrapBrowserFile(file) : null;
    },
  };
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. */
export function createBrowserSharing(): Sharing {
  return {
    async shareTextFile({ fileName, mimeType, content }) {
      downloadBlob(new Blob(await collectTextParts(content), { type: mimeType }), fileName);
    },
    async shareDocumentFile({ documentId, storedFileName, fileName }) {
      downloadBlob(new Blob([await readBrowserFile(documentId, storedFileName)]), fileName);
    },
  };
}
