import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/shared";

import { useUnlock } from "./UnlockProvider";

/** Renders nothing unless the last request to the store failed. */
export function StoreUnavailableBanner(): ReactNode {
  const { t } = useTranslation();
  const { isStoreUnavailable } = useUnlock();
  if (!isStoreUnavailable) return null;
  return (
    <Banner icon="cloud-offline-outline" tone="unclear" message={t("entitlement.unavailable")} />
  );
}
