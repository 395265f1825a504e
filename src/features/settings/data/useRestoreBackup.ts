import { useNavigation } from "@react-navigation/native";
import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";

import { useShowDialog, useShowToast } from "@/components/shared";
import { BackupError } from "@/domain/backup/BackupError";
import { AbortError } from "@/domain/createYieldPoint";
import type { ExternalFile } from "@/services/types";
import { type BackupSummary, useStores } from "@/stores";

import type { RunBackupTask } from "./useBackupTask";
import { useShowProblem } from "./useShowProblem";

export function useRestoreBackup(runTask: RunBackupTask): () => Promise<void> {
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const showToast = useShowToast();
  const showProblem = useShowProblem();

  function confirmReplacement(summary: BackupSummary): Promise<boolean> {
    const sentences = [
      t("settings.restore.confirm.contents", {
        date: format(summary.createdAt, "d MMMM yyyy"),
        texts: t("settings.data.textCount", { count: summary.documentCount }),
        highlights: t("settings.data.highlightCount", { count: summary.highlightCount }),
      }),
      t("settings.restore.confirm.replaces", { count: stores.getLibrary().documents.length }),
      t("settings.restore.confirm.keeps"),
    ];
    return showDialog({
      icon: "swap-horizontal-outline",
      title: t("settings.restore.confirm.title"),
      message: sentences.join(" "),
      confirmLabel: t("settings.restore.confirm.action"),
      isDestructive: true,
    });
  }

  async function restoreFile(file: ExternalFile): Promise<void> {
    const summary = await runTask(t("settings.restore.checking"), (options) =>
      stores.inspectBackup(file, options),
    );
    if (!(await confirmReplacement(summary))) return;
    await runTask(t("settings.restore.restoring"), (options) =>
      stores.restoreBackup(file, options),
    );
    // New tabs hold no id of a replaced document, and schedule the restored reminder on mount.
    navigation.reset({ routes: [{ name: "Tabs" }] });
    showToast({ message: t("settings.restore.done") });
  }

  return async () => {
    let file: ExternalFile | null = null;
    try {
      file = await stores.services.filePicker.pickFile();
      if (file) await restoreFile(file);
    } catch (error) {
      if (error instanceof AbortError) return;
      const reason = error instanceof BackupError ? error.reason : "failed";
      showProblem(
        t(`settings.restore.errors.${reason}.title`),
        t(`settings.restore.errors.${reason}.message`),
      );
    } finally {
      await file?.release();
    }
  };
}
