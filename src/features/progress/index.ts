export { useBodyStartWordIndex } from "./useBodyStartWordIndex";
