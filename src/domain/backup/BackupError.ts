export type BackupFailureReason = "notBackup" | "damaged" | "newerVersion";

/** The content of a file is not a usable backup. */
export class BackupError extends Error {
  override readonly name = "BackupError";
  readonly reason: BackupFailureReason;

  constructor(reason: BackupFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.reason = reason;
  }
}
