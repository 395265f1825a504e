import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconCircle, ProgressBar, Sheet } from "@/components/primitives";
import { Message } from "@/components/shared";

import type { BackupTask } from "./useBackupTask";

/** Covers Settings while `task` runs, so that the data cannot change under it. */
export function BackupTaskSheet({ task }: { readonly task: BackupTask | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={task !== null}
      onClose={() => task?.cancel()}
      label={task?.title ?? ""}
      isDraggable={false}
    >
      {task && (
        <Message
          picture={<IconCircle icon="archive-outline" />}
          title={task.title}
          message={t("settings.data.keepOpen")}
        >
          <ProgressBar fraction={task.fraction} label={task.title} />
          <Button label={t("common.cancel")} variant="plain" onPress={task.cancel} />
        </Message>
      )}
    </Sheet>
  );
}
