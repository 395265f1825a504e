export { parsePdf } from "./parsePdf";
