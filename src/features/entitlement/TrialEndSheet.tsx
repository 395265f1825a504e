import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet, Text } from "@/components/primitives";
import { ListSheet } from "@/components/shared";
import { getTier } from "@/domain/entitlement";
import { useEntitlement, useLibrary, useNow, useStores } from "@/stores";

import { FreeDocumentForm } from "./FreeDocumentForm";
import { TrialEndActions } from "./TrialEndActions";

/** Explains the end of the trial once, while the screen that renders it is focused. */
export function TrialEndSheet(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const entitlement = useEntitlement();
  const now = useNow();
  const documents = useLibrary((library) => library.documents);
  const ownDocuments = documents.filter(({ isStarter }) => !isStarter);
  const isFocused = useIsFocused();
  const isOpen =
    isFocused && getTier(entitlement, now) === "trialEnded" && !entitlement.hasExplainedTrialEnd;

  function closeSheet(freeDocumentId: string | null): void {
    stores.updateEntitlement((current) => ({
      ...current,
      hasExplainedTrialEnd: true,
      freeDocumentId,
    }));
  }

  const title = t("entitlement.trialEnd.title");
  const dismissSheet = (): void => closeSheet(entitlement.freeDocumentId);

  if (ownDocuments.length > 1) {
    return (
      <ListSheet isOpen={isOpen} onClose={dismissSheet} title={title}>
        <FreeDocumentForm documents={ownDocuments} onConfirm={closeSheet} />
      </ListSheet>
    );
  }
  return (
    <Sheet isOpen={isOpen} onClose={dismissSheet} label={title}>
      <Text variant="heading">{title}</Text>
      <Text variant="secondary" color="textSecondary">
        {t("entitlement.trialEnd.message")}
      </Text>
      <TrialEndActions
        confirmLabel={t("entitlement.trialEnd.continueFree")}
        onConfirm={() => closeSheet(ownDocuments[0]?.id ?? null)}
      />
    </Sheet>
  );
}
