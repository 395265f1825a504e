const MAX_BLOCK_MS = 25;

/**
 * Returns a function for long jobs to await between steps. It yields to the event loop once
 * `MAX_BLOCK_MS` have passed since the last yield, and throws when `signal` is aborted.
 */
export function createYieldPoint(signal?: AbortSignal): () => Promise<void> {
  let lastYieldAt = Date.now();
  return async () => {
    if (Date.now() - lastYieldAt >= MAX_BLOCK_MS) {
      // React Native's setImmediate is a microtask, so only a timer lets input events through.
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldAt = Date.now();
    }
    if (signal?.aborted) throw new AbortError();
  };
}

export class AbortError extends Error {
  override readonly name = "AbortError";

  constructor() {
    super("The operation was aborted by its signal.");
  }
}
