import type { StoreResult } from "@/services/types";

export const STORE_TIMEOUT_MS = 15_000;

/**
 * Resolves with the status of `sendRequest`, or with "unavailable" after a failure or
 * `STORE_TIMEOUT_MS`. `onUnlock` also runs for a success that arrives after the timeout, because
 * the user has been charged by then.
 */
export function requestUnlock(
  sendRequest: () => Promise<StoreResult>,
  onUnlock: (token: string) => void,
): Promise<StoreResult["status"]> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("unavailable"), STORE_TIMEOUT_MS);
    sendRequest()
      .then((result) => {
        if (result.status === "ok") onUnlock(result.token);
        resolve(result.status);
      })
      .catch(() => resolve("unavailable"))
      .finally(() => clearTimeout(timer));
  });
}

/** Returns a function that calls `sendRequest` only when no earlier call is still unsettled. */
export function deduplicateRequest(
  sendRequest: () => Promise<StoreResult>,
): () => Promise<StoreResult> {
  let openRequest: Promise<StoreResult> | null = null;
  return () => {
    openRequest ??= sendRequest().finally(() => (openRequest = null));
    return openRequest;
  };
}
