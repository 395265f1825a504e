export { ShelfScreen } from "./ShelfScreen";
export { useStarterDocument } from "./useStarterDocument";
