import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useShowDialog } from "./DialogProvider";

/** Returns a function that asks whether typed text may be lost, and resolves to the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const showDialog = useShowDialog();
  return () =>
    showDialog({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
}

/**
 * While `hasUnsavedText`, asks before the screen is removed. Only `popTo`, with which a screen
 * leaves after saving, is not held up.
 */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedText, async ({ data: { action } }) => {
    if (action.type === "POP_TO" || (await confirmDiscard())) navigation.dispatch(action);
  });
}
