/** At 4 bytes a code point, the stem and a short extension fit the 255-byte limit of a name. */
const MAX_STEM_CODE_POINTS = 60;

/** Makes a name from the user, such as a document's title, valid on every file system. */
export function sanitizeFileName(fileName: string): string {
  const name = fileName.replace(/[\p{Cc}/\\:*?"<>|#%]|^\./gu, "_");
  const extension = /\.[a-z0-9]{1,12}$/i.exec(name)?.[0] ?? "";
  const stem = name.slice(0, name.length - extension.length);
  return ([...stem].slice(0, MAX_STEM_CODE_POINTS).join("") || "_") + extension;
}
