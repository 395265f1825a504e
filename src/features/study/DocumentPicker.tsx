import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipGroup, IconButton } from "@/components/primitives";
import { ListSheet } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { countDueCards } from "@/domain/scheduling";
import { useAllStudies, useToday } from "@/stores";
import { spacing } from "@/theme";

import { DocumentList } from "./DocumentList";

/** With more documents than this, a row of chips is too long to search by scrolling. */
const MAX_CHIP_COUNT = 6;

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
  const studies = useAllStudies();
  const today = useToday();
  const [isListOpen, setIsListOpen] = useState(false);

  function getDueCount(documentId: string): number {
    const study = studies[documentId];
    return study ? countDueCards(study, today) : 0;
  }

  function getChipLabel({ id, title }: DocumentMetadata): string {
    const count = id === selectedId ? 0 : getDueCount(id);
    return count === 0 ? title : t("study.documents.withDue", { title, count });
  }

  const chipDocuments = documents.filter(
    ({ id }, index) => index < MAX_CHIP_COUNT || id === selectedId,
  );

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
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
      </View>
      {documents.length > MAX_CHIP_COUNT && (
        <IconButton
          icon="list-outline"
          label={t("study.documents.showAll")}
          onPress={() => setIsListOpen(true)}
          style={styles.listButton}
        />
      )}
      <ListSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        title={t("study.documents.showAll")}
      >
        <DocumentList
          documents={documents}
          getDueCount={getDueCount}
          onSelect={(documentId) => {
            setIsListOpen(false);
            onSelect(documentId);
          }}
        />
      </ListSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  chips: { flex: 1 },
  listButton: { marginLeft: spacing.xs, marginRight: 10 },
});
