import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { IconCircle, Text, useAnnouncement } from "@/components/primitives";
import { Banner, Message, useListDrawDistance } from "@/components/shared";
import { type DocumentIndex, MAX_MATCH_COUNT, type WordRange } from "@/domain/document";
import { spacing, useTheme } from "@/theme";

import { MatchRow } from "./MatchRow";
import type { TextSearch } from "./useTextSearch";

interface SearchResultsProps {
  readonly index: DocumentIndex;
  readonly search: TextSearch;
  readonly onSelect: (range: WordRange) => void;
}

export function SearchResults({ index, search, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const drawDistance = useListDrawDistance();
  const { status, matches } = search;
  useAnnouncement(
    status === "done" ? t("page.search.matchCount", { count: matches.length }) : null,
  );

  if (status === "idle" || (status === "done" && matches.length === 0)) {
    const state = status === "idle" ? "intro" : "empty";
    return (
      // At the top, so that the keyboard does not cover it.
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
        <Message
          picture={<IconCircle icon={status === "idle" ? "search-outline" : "help-outline"} />}
          title={t(`page.search.${state}Title`)}
          message={t(`page.search.${state}Message`)}
        />
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={matches}
      drawDistance={drawDistance}
      keyExtractor={(match) => String(match.range.start)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<SearchStatus search={search} />}
      renderItem={({ item }) => (
        <MatchRow index={index} match={item} onPress={() => onSelect(item.range)} />
      )}
    />
  );
}

function SearchStatus({ search }: { readonly search: TextSearch }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = search.matches.length;
  if (search.status === "error") {
    return (
      <View style={styles.banner}>
        <Banner
          icon="alert-circle-outline"
          tone="unclear"
          message={t("page.search.error")}
          action={{ label: t("common.tryAgain"), onPress: search.retry }}
        />
      </View>
    );
  }

  const isSearching = search.status === "searching";
  const countKey = count === MAX_MATCH_COUNT ? "page.search.truncated" : "page.search.matchCount";
  return (
    <View style={styles.status}>
      {isSearching && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text variant="secondary" color="textSecondary" style={styles.statusText}>
        {isSearching ? t("page.search.searching") : t(countKey, { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.xl },
  banner: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  status: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  statusText: { flex: 1 },
});
