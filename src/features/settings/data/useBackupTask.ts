import { useState } from "react";

import type { BackupOptions } from "@/stores";

export interface BackupTask {
  readonly title: string;
  /** From 0 to 1. */
  readonly fraction: number;
  readonly cancel: () => void;
}

export type RunBackupTask = <Result>(
  title: string,
  run: (options: BackupOptions) => Promise<Result>,
) => Promise<Result>;

/** Tracks one cancellable backup or restore step for `BackupTaskSheet`. */
export function useBackupTask(): { task: BackupTask | null; runTask: RunBackupTask } {
  const [task, setTask] = useState<BackupTask | null>(null);

  const runTask: RunBackupTask = async (title, run) => {
    const controller = new AbortController();
    function showProgress(fraction: number): void {
      setTask({ title, fraction, cancel: () => controller.abort() });
    }
    showProgress(0);
    try {
      return await run({ signal: controller.signal, onProgress: showProgress });
    } finally {
      setTask(null);
    }
  };

  return { task, runTask };
}
