import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/primitives";

import { StoreUnavailableBanner } from "./StoreUnavailableBanner";
import { useUnlock } from "./UnlockProvider";

export function BuyButton({ variant }: { readonly variant: "primary" | "secondary" }): ReactNode {
  const { t } = useTranslation();
  const { pendingAction, isStoreUnavailable, sendStoreRequest } = useUnlock();
  return (
    <>
      <Button
        label={t("entitlement.buy")}
        variant={variant}
        isBusy={pendingAction !== null}
        onPress={() => sendStoreRequest("buy")}
      />
      {isStoreUnavailable && <StoreUnavailableBanner />}
    </>
  );
}
