export {
  useDocument,
  useEntitlement,
  useHasFailedWrite,
  useLibrary,
  useLoadStatus,
  useNow,
  usePreferences,
  useToday,
} from "./appHooks";
export { createStores, type Stores } from "./createStores";
export {
  useAllStudies,
  useDocumentLoadError,
  useDocumentText,
  useProgress,
  useStudy,
} from "./documentHooks";
export { StoresProvider, useServices, useStores } from "./StoresProvider";
