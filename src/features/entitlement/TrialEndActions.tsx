import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ButtonPair } from "@/components/shared";

import { StoreUnavailableBanner } from "./StoreUnavailableBanner";
import { useUnlock } from "./UnlockProvider";

interface TrialEndActionsProps {
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
}

export function TrialEndActions({ confirmLabel, onConfirm }: TrialEndActionsProps): ReactNode {
  const { t } = useTranslation();
  const { pendingAction, sendStoreRequest } = useUnlock();
  return (
    <>
      <StoreUnavailableBanner />
      <ButtonPair
        main={{ label: confirmLabel, onPress: onConfirm }}
        alternative={{
          label: t("entitlement.buy"),
          isBusy: pendingAction !== null,
          onPress: () => sendStoreRequest("buy"),
        }}
      />
    </>
  );
}
