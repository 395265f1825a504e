import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Divider } from "@/components/primitives";
import { ListRow, useListDrawDistance } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { spacing } from "@/theme";

import { useGetDueCount } from "./useGetDueCount";

interface DocumentListProps {
  readonly documents: readonly DocumentMetadata[];
  readonly onSelect: (documentId: string) => void;
}

export function DocumentList({ documents, onSelect }: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  const getDueCount = useGetDueCount();
  const drawDistance = useListDrawDistance();
  return (
    <FlashList
      data={documents}
      drawDistance={drawDistance}
      keyExtractor={({ id }) => id}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.list}
      renderItem={({ item: { id, title } }) => {
        const count = getDueCount(id);
        const dueLabel = count > 0 ? t("study.documents.due", { count }) : undefined;
        return <ListRow title={title} value={dueLabel} onPress={() => onSelect(id)} />;
      }}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.screen } });
