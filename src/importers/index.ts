export { importDocument } from "./importDocument";
export { ImportError, type ImportFailureReason } from "./ImportError";
export { importPastedText } from "./importPastedText";
export { MAX_FILE_BYTES } from "./limits";
export type { ImportProgress } from "./types";
