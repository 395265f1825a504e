import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useShowDialog } from "@/components/shared";
import { useStores } from "@/stores";

import { useShowProblem } from "./useShowProblem";

export function useDeleteAllData(): () => Promise<void> {
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const showProblem = useShowProblem();

  return async () => {
    const isConfirmed = await showDialog({
      icon: "trash-outline",
      title: t("settings.deleteAll.confirm.title"),
      message: t("settings.deleteAll.confirm.message"),
      confirmLabel: t("settings.deleteAll.confirm.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await stores.deleteAllData();
      navigation.reset({ routes: [{ name: "Onboarding" }] });
    } catch {
      showProblem(t("settings.deleteAll.failed.title"), t("settings.deleteAll.failed.message"));
    }
  };
}
