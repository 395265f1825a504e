import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/shared";
import { AbortError } from "@/domain/createYieldPoint";
import { UnreadableDocumentError, useStores } from "@/stores";

import type { RunBackupTask } from "./useBackupTask";
import { useShowProblem } from "./useShowProblem";

export function useSaveBackup(runTask: RunBackupTask): () => Promise<void> {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();
  const showProblem = useShowProblem();

  return async () => {
    try {
      const titlesWithoutText = await runTask(t("settings.backup.saving"), stores.saveBackup);
      const [title] = titlesWithoutText;
      if (title === undefined) {
        // The share sheet does not report whether the file was saved, so no success is claimed.
        showToast({ message: t("settings.backup.keepSafe") });
        return;
      }
      showProblem(
        t("settings.backup.incomplete.title"),
        t("settings.backup.incomplete.message", { title, count: titlesWithoutText.length }),
      );
    } catch (error) {
      if (error instanceof AbortError) return;
      showProblem(
        t("settings.backup.failed.title"),
        error instanceof UnreadableDocumentError
          ? t("settings.backup.failed.unreadableDocument", { title: error.title })
          : t("settings.backup.failed.message"),
      );
    }
  };
}
