import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/primitives";
import type { DocumentMetadata } from "@/domain/library/types";

import { useGetDueCount } from "./useGetDueCount";

/** With more documents than this, a row of chips is too long to search by scrolling. */
export const MAX_CHIP_COUNT = 6;

interface DocumentPickerProps {
  readonly documents: readonly DocumentMetadata[];
  readonly selectedId: string;
  readonly onSelect: (documentId: string) => void;
}

export function DocumentPicker({
  documents,
  selectedId,
  onSelect,
}: DocumentPickerProps): ReactNode {
  const { t } = useTranslation();
  const getDueCount = useGetDueCount();

  function getChipLabel({ id, title }: DocumentMetadata): string {
    const count = id === selectedId ? 0 : getDueCount(id);
    return count === 0 ? title : t("study.documents.withDue", { title, count });
  }

  const chipDocuments = documents.filter(
    ({ id }, index) => index < MAX_CHIP_COUNT || id === selectedId,
  );

  return (
    <ChipGroup
      // The row scrolls to the selected chip when it mounts, so a new order remounts it.
      key={chipDocuments.map(({ id }) => id).join()}
      label={t("study.documents.label")}
      options={chipDocuments.map((metadata) => ({
        value: metadata.id,
        label: getChipLabel(metadata),
      }))}
      value={selectedId}
      onChange={onSelect}
    />
  );
}
