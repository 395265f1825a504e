export { PromiseList } from "./PromiseList";
