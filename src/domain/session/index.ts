export {
  closeSession,
  type NewSession,
  type SessionSettings,
  startSession,
} from "./sessionRecords";
export { getSessionTarget, getTargetProgress, type SessionTarget } from "./sessionTarget";
