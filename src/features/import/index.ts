export { ImportProvider, useImportActions } from "./ImportProvider";
export { PasteScreen } from "./PasteScreen";
