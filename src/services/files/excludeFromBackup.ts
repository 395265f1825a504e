import { requireOptionalNativeModule } from "expo";

/** Implemented for iOS in modules/backup-exclusion. Android's backup is off in app.config.ts. */
interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): Promise<void>;
}

/** Keeps a directory out of iCloud and computer backups. Does nothing without the module. */
export async function excludeFromBackup(directoryUri: string): Promise<void> {
  const nativeModule = requireOptionalNativeModule<BackupExclusionModule>("BackupExclusion");
  await nativeModule?.excludeFromBackup(directoryUri);
}
