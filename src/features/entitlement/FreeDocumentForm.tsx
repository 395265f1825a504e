import { FlashList } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OptionTile, Text } from "@/components/primitives";
import { Cover, ListSheetFooter, SectionLabel, useListDrawDistance } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { sortByRecentUse } from "@/domain/shelf/sortByRecentUse";
import { spacing } from "@/theme";

import { TrialEndActions } from "./TrialEndActions";

interface FreeDocumentFormProps {
  readonly documents: readonly DocumentMetadata[];
  readonly onConfirm: (freeDocumentId: string | null) => void;
}

/** The choice of the document that stays readable, for a `ListSheet`. */
export function FreeDocumentForm({ documents, onConfirm }: FreeDocumentFormProps): ReactNode {
  const { t } = useTranslation("translation", { keyPrefix: "entitlement.trialEnd" });
  const drawDistance = useListDrawDistance();
  const sortedDocuments = sortByRecentUse(documents);
  const [selectedId, setSelectedId] = useState(sortedDocuments[0]?.id ?? null);

  const header = (
    <View style={styles.header}>
      <Text variant="secondary" color="textSecondary">
        {t("message")}
      </Text>
      <View style={styles.question}>
        <SectionLabel>{t("choose")}</SectionLabel>
        <Text variant="secondary" color="textSecondary">
          {t("chooseNote")}
        </Text>
      </View>
    </View>
  );

  return (
    <>
      <FlashList
        role="radiogroup"
        aria-label={t("choose")}
        data={sortedDocuments}
        drawDistance={drawDistance}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item: { id, title } }) => (
          <OptionTile
            label={title}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
            style={styles.option}
          >
            <Cover documentId={id} title={title} width={30} />
            <Text variant="rowTitle" numberOfLines={2} style={styles.optionTitle}>
              {title}
            </Text>
          </OptionTile>
        )}
      />
      <ListSheetFooter>
        <TrialEndActions confirmLabel={t("keep")} onConfirm={() => onConfirm(selectedId)} />
      </ListSheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  question: { gap: spacing.xs },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  optionTitle: { flex: 1 },
});
