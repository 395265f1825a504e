import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Button, Divider, IconButton, TextField } from "@/components/primitives";
import { Banner, EmptyState, SectionLabel, useIsKeyboardOpen } from "@/components/shared";
import type { DocumentMetadata } from "@/domain/library/types";
import { filterByTitle } from "@/domain/shelf/title";
import { sortByRecentUse } from "@/domain/shelf/sortByRecentUse";
import { useFeatureAccess } from "@/features/entitlement";
import { spacing } from "@/theme";

import { ContinueCard } from "./ContinueCard";
import { DocumentMenu } from "./DocumentMenu";
import { DocumentRow } from "./DocumentRow";

const MIN_FILTERABLE_COUNT = 8;
/** One batch fills a phone below the header. */
const BATCH_ROW_COUNT = 5;
const MOUNTED_SCREEN_COUNT = 5;

interface DocumentListProps {
  readonly documents: readonly DocumentMetadata[];
  readonly onAdd: () => void;
}

export function DocumentList({ documents, onAdd }: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  const { canUse } = useFeatureAccess();
  const [query, setQuery] = useState("");
  const [isFilterFocused, setIsFilterFocused] = useState(false);
  const isKeyboardOpen = useIsKeyboardOpen();
  const [menuDocument, setMenuDocument] = useState<DocumentMetadata | null>(null);
  const sortedDocuments = useMemo(() => sortByRecentUse(documents), [documents]);
  const hasFilter = documents.length >= MIN_FILTERABLE_COUNT;
  const isFiltering = hasFilter && query !== "";
  // The card makes way for the field and its matches, which the keyboard would otherwise cover.
  const isCardHidden = isFiltering || (isFilterFocused && isKeyboardOpen);
  const matches = isFiltering ? filterByTitle(sortedDocuments, query) : sortedDocuments;
  const isReadable = ({ id }: DocumentMetadata): boolean =>
    canUse({ feature: "readDocument", documentId: id });
  const latestReadable = sortedDocuments.find(isReadable);
  const ownDocuments = documents.filter(({ isStarter }) => !isStarter);
  const hasNoFreeDocument = ownDocuments.length > 0 && !ownDocuments.some(isReadable);

  const header = (
    <View style={styles.header}>
      {latestReadable && !isCardHidden && <ContinueCard metadata={latestReadable} />}
      {hasNoFreeDocument && (
        <Banner icon="lock-open-outline" tone="primary" message={t("shelf.chooseFreeText")} />
      )}
      <View style={styles.listTitle}>
        <SectionLabel>{t("shelf.yourTexts")}</SectionLabel>
        {hasFilter && (
          <TextField
            label={t("shelf.filter")}
            placeholder={t("shelf.filter")}
            isLabelHidden
            icon="search"
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
            onFocus={() => setIsFilterFocused(true)}
            onBlur={() => setIsFilterFocused(false)}
            trailing={
              isFiltering && (
                <IconButton
                  icon="close-circle"
                  iconSize={20}
                  color="textSecondary"
                  label={t("common.clearSearch")}
                  onPress={() => setQuery("")}
                />
              )
            }
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DocumentRow metadata={item} onOpenMenu={setMenuDocument} />}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState title={t("shelf.noMatch.title")} message={t("shelf.noMatch.message")} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {ownDocuments.length === 0 && (
              <Button label={t("shelf.firstText")} icon="add" variant="secondary" onPress={onAdd} />
            )}
          </View>
        }
        initialNumToRender={BATCH_ROW_COUNT}
        maxToRenderPerBatch={BATCH_ROW_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <DocumentMenu metadata={menuDocument} onClose={() => setMenuDocument(null)} />
    </>
  );
}

function RowSeparator(): ReactNode {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingHorizontal: spacing.screen },
  listTitle: { gap: spacing.sm },
  separator: { paddingHorizontal: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
