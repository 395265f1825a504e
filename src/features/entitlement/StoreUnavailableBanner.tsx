import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/shared";

export function StoreUnavailableBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner icon="cloud-offline-outline" tone="unclear" message={t("entitlement.unavailable")} />
  );
}
