import { ImportError } from "./ImportError";
import { readAscii } from "./readAscii";

/** The outer form of a file. A ZIP archive and a text file each hold one of several formats. */
type Container = "pdf" | "zip" | "palmDatabase" | "text";

/** PDF readers accept a header anywhere in the first kilobyte. */
const HEADER_LENGTH = 1024;
const PALM_DATABASE_TYPE_OFFSET = 60;
const COMPOUND_FILE_SIGNATURE = "\xd0\xcf\x11\xe0";
const COMPOUND_FILE_ENTRY_LENGTH = 128;
const ENCRYPTED_PACKAGE_ENTRY_NAME = [..."EncryptedPackage"].join("\0");
const KINDLE_DRM_SIGNATURE = "\xeaDRMION";
const BINARY_FORMAT_EXTENSION = /\.(pdf|epub|docx|mobi|azw3?|zip)$/i;

/** Identifies `bytes` by signature. `fileName` only tells a damaged file from plain text. */
export function detectContainer(bytes: Uint8Array, fileName: string): Container {
  const header = readAscii(bytes, 0, HEADER_LENGTH);
  if (header.startsWith("PK\x03\x04")) return "zip";
  if (/^(BOOKMOBI|TEXtREAd)/.test(header.slice(PALM_DATABASE_TYPE_OFFSET))) return "palmDatabase";
  if (header.startsWith(COMPOUND_FILE_SIGNATURE)) {
    throw hasEncryptedPackage(bytes)
      ? new ImportError("password", "The Office file is encrypted with a password.")
      : new ImportError("unsupportedFormat", "Binary Office files are not supported.");
  }
  if (header.startsWith(KINDLE_DRM_SIGNATURE)) {
    throw new ImportError("drm", "The file is an encrypted KFX book.");
  }
  const hasBinaryExtension = BINARY_FORMAT_EXTENSION.test(fileName);
  const pdfHeader = hasBinaryExtension ? /%PDF-/ : /(^|[\r\n]|\xbf)%PDF-\d/;
  if (pdfHeader.test(header)) return "pdf";
  if (hasBinaryExtension) {
    throw new ImportError("damaged", `"${fileName}" lacks the signature of its format.`);
  }
  return "text";
}

function hasEncryptedPackage(bytes: Uint8Array): boolean {
  const name = ENCRYPTED_PACKAGE_ENTRY_NAME;
  const firstByte = name.charCodeAt(0);
  for (let offset = 0; offset < bytes.length; offset += COMPOUND_FILE_ENTRY_LENGTH) {
    if (bytes[offset] === firstByte && readAscii(bytes, offset, name.length) === name) return true;
  }
  return false;
}
