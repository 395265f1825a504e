import { createStore, type StoreApi } from "zustand/vanilla";

/** Runs the writes of all stores one at a time. */
export interface WriteQueue {
  readonly hasFailedWrite: StoreApi<boolean>;
  /** Saves in the background. `write` replaces a waiting or failed write of the same `name`. */
  schedule(name: string, write: () => Promise<void>): void;
  /** Runs `task` between other writes and leaves a failure to the caller. */
  run(task: () => Promise<void>): Promise<void>;
  /** Retries failed writes. Resolves when all were attempted, with whether all succeeded. */
  flush(): Promise<boolean>;
}

export function createWriteQueue(): WriteQueue {
  const hasFailedWrite = createStore(() => false);
  const pendingWrites = new Map<string, () => Promise<void>>();
  let lastTask: Promise<void> = Promise.resolve();

  function run(task: () => Promise<void>): Promise<void> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function runPendingWrites(): Promise<void> {
    let hasFailure = false;
    for (const [name, write] of [...pendingWrites]) {
      try {
        await write();
        if (pendingWrites.get(name) === write) pendingWrites.delete(name);
      } catch {
        hasFailure = true;
      }
    }
    hasFailedWrite.setState(hasFailure);
  }

  async function flush(): Promise<boolean> {
    await run(runPendingWrites);
    return !hasFailedWrite.getState();
  }

  function schedule(name: string, write: () => Promise<void>): void {
    // The wrapper gives each call its own identity, which runPendingWrites compares.
    pendingWrites.set(name, () => write());
    void flush();
  }

  return { hasFailedWrite, schedule, run, flush };
}
