import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Button, ChipGroup, IconCircle } from "@/components/primitives";
import { EmptyState } from "@/components/shared";
import type { DocumentIndex } from "@/domain/document";
import {
  findChapterTitle,
  getHighlightRange,
  type HighlightWithCard,
  type RecallSentence,
} from "@/domain/study";
import type { Exam } from "@/domain/study/types";
import { spacing } from "@/theme";

import { HighlightRow } from "./HighlightRow";
import { RecallRow } from "./RecallRow";
import { RECALL_ICON, TAG_ICONS } from "./tagIcons";
import { TagSheet, type TagTarget } from "./TagSheet";

const TYPICAL_ROW_HEIGHT = 180;
const MOUNTED_SCREEN_COUNT = 7;
const FILTERS = ["all", "unclear", "definition", "date", "keypoint", "recall"] as const;
type Filter = (typeof FILTERS)[number];
type Item = HighlightWithCard | RecallSentence;

interface HighlightListProps {
  readonly entries: readonly HighlightWithCard[];
  readonly recallSentences: readonly RecallSentence[];
  readonly exam: Exam | null;
  readonly index: DocumentIndex | null;
}

export function HighlightList({
  entries,
  recallSentences,
  exam,
  index,
}: HighlightListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<Filter>("all");
  const [tagTarget, setTagTarget] = useState<TagTarget | null>(null);
  const { height } = useWindowDimensions();

  const allItems = [...entries, ...recallSentences];
  const filterItems = (value: Filter): Item[] =>
    allItems.filter((item) => value === "all" || getItemKind(item) === value);
  const items = filterItems(filter);

  const showInText = useCallback(
    ({ highlight }: HighlightWithCard) => {
      const { documentId } = highlight;
      navigation.navigate("Reread", { documentId, range: getHighlightRange(highlight) });
    },
    [navigation],
  );

  // A stable function keeps the rows from rendering again when the tag sheet opens.
  const renderItem = useCallback(
    ({ item }: { readonly item: Item }) => (
      <View style={styles.item}>
        {"highlight" in item ? (
          <HighlightRow
            entry={item}
            exam={exam}
            chapterTitle={findChapterTitle(index, item.highlight)}
            onOpen={() => setTagTarget(getTagTarget(item))}
            onReread={() => showInText(item)}
            onUnderstood={() => setTagTarget({ ...getTagTarget(item), isUnderstood: true })}
          />
        ) : (
          <RecallRow recallSentence={item} />
        )}
      </View>
    ),
    [exam, index, showInText],
  );

  return (
    <>
      <ChipGroup
        label={t("highlights.filters.label")}
        options={FILTERS.map((value) => ({
          value,
          label: t(`highlights.filters.${value}`, { count: filterItems(value).length }),
        }))}
        value={filter}
        onChange={setFilter}
      />
      {filter !== "all" && items.length === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            picture={
              filter === "recall" ? (
                <IconCircle icon={RECALL_ICON} />
              ) : (
                <IconCircle icon={TAG_ICONS[filter]} tone={filter} />
              )
            }
            title={t(`highlights.emptyFilter.${filter}`)}
            message={t(`highlights.emptyFilter.${filter === "recall" ? "recall" : "tag"}Message`)}
          >
            <Button
              label={t("highlights.emptyFilter.showAll")}
              variant="secondary"
              onPress={() => setFilter("all")}
            />
          </EmptyState>
        </ScrollView>
      ) : (
        <FlatList
          key={filter}
          data={items}
          keyExtractor={(item) => ("highlight" in item ? item.highlight.id : item.sessionId)}
          renderItem={renderItem}
          initialNumToRender={Math.ceil(height / TYPICAL_ROW_HEIGHT)}
          windowSize={MOUNTED_SCREEN_COUNT}
          contentContainerStyle={styles.listContent}
        />
      )}
      <TagSheet target={tagTarget} onClose={() => setTagTarget(null)} onShowInText={showInText} />
    </>
  );
}

function getTagTarget({ highlight }: HighlightWithCard): TagTarget {
  return { documentId: highlight.documentId, highlightId: highlight.id };
}

function getItemKind(item: Item): Filter {
  return "highlight" in item ? item.highlight.tag : "recall";
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.screen },
  listContent: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  item: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
