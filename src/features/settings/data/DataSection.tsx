import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives";
import { ListGroup, ListRow } from "@/components/shared";
import { spacing } from "@/theme";

import { BackupTaskSheet } from "./BackupTaskSheet";
import { useBackupTask } from "./useBackupTask";
import { useDeleteAllData } from "./useDeleteAllData";
import { useRestoreBackup } from "./useRestoreBackup";
import { useSaveBackup } from "./useSaveBackup";

const ACTIONS = [
  { name: "backup", icon: "download-outline" },
  { name: "restore", icon: "folder-open-outline" },
  { name: "deleteAll", icon: "trash-outline" },
] as const;

type ActionName = (typeof ACTIONS)[number]["name"];

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const { task, runTask } = useBackupTask();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const handlers = {
    backup: useSaveBackup(runTask),
    restore: useRestoreBackup(runTask),
    deleteAll: useDeleteAllData(),
  };

  async function runAction(name: ActionName): Promise<void> {
    if (runningAction !== null) return;
    setRunningAction(name);
    await handlers[name]();
    setRunningAction(null);
  }

  return (
    <View style={styles.section}>
      <ListGroup title={t("settings.data.title")}>
        {ACTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.${name}.action`)}
            isDestructive={name === "deleteAll"}
            isBusy={runningAction === name}
            onPress={() => void runAction(name)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="textSecondary">
        {t("settings.data.note")}
      </Text>
      <BackupTaskSheet task={task} />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
