import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Divider, Text, Touchable } from "@/components/primitives";
import { ListSheet, SectionLabel } from "@/components/shared";
import { getRangeText, getSentenceRange, type Page, type WordRange } from "@/domain/document";
import { TagBadge } from "@/features/highlights";
import { usePreference } from "@/stores";
import { readingFontFaces, spacing } from "@/theme";

import { getDirectionStyle } from "../text";
import type { PageHighlight } from "./types";
import { usePageHighlights } from "./usePageHighlights";

interface SentenceSheetProps {
  readonly documentId: string;
  readonly page: Page;
  /** The block or the page whose sentences are listed; null closes the sheet. */
  readonly scope: WordRange | null;
  readonly onSelect: (page: Page, range: WordRange) => void;
  readonly onHighlightPress: (highlight: PageHighlight) => void;
  readonly onClose: () => void;
}

/** Highlighting without a drag: for screen readers, switch control and unsteady hands. */
export function SentenceSheet({ scope, onClose, ...listProps }: SentenceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSheet isOpen={scope !== null} onClose={onClose} title={t("page.sentences.title")}>
      {scope && <SentenceList {...listProps} scope={scope} />}
    </ListSheet>
  );
}

function SentenceList({
  documentId,
  page,
  scope,
  onSelect,
  onHighlightPress,
}: Omit<SentenceSheetProps, "onClose"> & { readonly scope: WordRange }): ReactNode {
  const { t } = useTranslation();
  const highlights = usePageHighlights(documentId, page)
    .filter(({ range }) => range.start < scope.end && range.end > scope.start)
    .sort((a, b) => a.range.start - b.range.start);

  return (
    <ScrollView contentContainerStyle={styles.list}>
      <Text variant="secondary" color="textSecondary">
        {t("page.sentences.description")}
      </Text>
      <View>
        {listSentences(page, scope).map((range) => (
          <PassageRow
            key={range.start}
            text={getRangeText(page, range)}
            onPress={() => onSelect(page, range)}
          />
        ))}
      </View>
      {highlights.length > 0 && <SectionLabel>{t("page.sentences.existing")}</SectionLabel>}
      <View>
        {highlights.map((highlight) => (
          <PassageRow
            key={highlight.id}
            text={getRangeText(page, highlight.range)}
            highlight={highlight}
            onPress={() => onHighlightPress(highlight)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

interface PassageRowProps {
  readonly text: string;
  readonly highlight?: PageHighlight;
  readonly onPress: () => void;
}

function PassageRow({ text, highlight, onPress }: PassageRowProps): ReactNode {
  const font = usePreference("font");
  return (
    <>
      <Divider />
      <Touchable onPress={onPress} style={styles.row}>
        {highlight && <TagBadge tag={highlight.tag} />}
        <Text variant="excerpt" style={[readingFontFaces[font].regular, getDirectionStyle(text)]}>
          {text}
        </Text>
      </Touchable>
    </>
  );
}

function listSentences(page: Page, scope: WordRange): WordRange[] {
  const sentences: WordRange[] = [];
  let wordIndex = scope.start;
  while (wordIndex < scope.end) {
    const sentence = getSentenceRange(page, wordIndex);
    sentences.push(sentence);
    wordIndex = sentence.end;
  }
  return sentences;
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.screen },
  row: { justifyContent: "center", gap: spacing.xs, paddingVertical: spacing.md },
});
