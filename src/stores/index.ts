export {
  useDocument,
  useEntitlement,
  useHasFailedWrite,
  useLibrary,
  useLoadStatus,
  useNow,
  usePreference,
  useToday,
} from "./appHooks";
export {
  type BackupOptions,
  type BackupSummary,
  UnreadableDocumentError,
} from "./createBackupActions";
export { createStores, type Stores } from "./createStores";
export {
  useAllStudies,
  useDocumentLoadError,
  useDocumentText,
  useProgress,
  useStudy,
} from "./documentHooks";
export { StoresProvider, useServices, useStores } from "./StoresProvider";
