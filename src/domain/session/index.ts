export { closeSession, type SessionSettings, startSession } from "./sessionRecords";
export { getSessionTarget, type SessionTarget } from "./sessionTarget";
