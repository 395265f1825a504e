import { useTranslation } from "react-i18next";

import { useShowDialog } from "@/components/shared";

/** Returns a function that explains a problem in a dialog with one button. */
export function useShowProblem(): (title: string, message: string) => void {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  return (title, message) =>
    void showDialog({
      icon: "alert-circle-outline",
      isError: true,
      title,
      message,
      confirmLabel: t("settings.data.ok"),
      cancelLabel: null,
    });
}
