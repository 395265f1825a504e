export { closeSession, type SessionSettings, startSession } from "./sessionRecords";
export { getSessionTarget, getTargetProgress, type SessionTarget } from "./sessionTarget";
