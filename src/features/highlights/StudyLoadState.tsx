import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconCircle, Skeleton } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import { useDocumentLoadError } from "@/stores";

/** Stands in for a document's study data until it is loaded: a skeleton, or the load error. */
export function StudyLoadState({ documentId }: { readonly documentId: string }): ReactNode {
  const { t } = useTranslation();
  const loadError = useDocumentLoadError(documentId);
  if (!loadError) return <Skeleton />;
  return (
    <EmptyState
      picture={<IconCircle icon="alert-circle-outline" tone="unclear" />}
      title={t("highlights.loadError.title")}
      message={t("highlights.loadError.message")}
    >
      <Button label={t("common.tryAgain")} onPress={loadError.retry} />
    </EmptyState>
  );
}
