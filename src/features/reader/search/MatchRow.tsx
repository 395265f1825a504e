import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText, StyleSheet } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import {
  type DocumentIndex,
  findChapterIndex,
  findPageIndex,
  findSourcePage,
  type SearchMatch,
} from "@/domain/document";
import { joinDetails } from "@/i18n/format";
import { usePreference } from "@/stores";
import { createStylesHook, readingFontFaces, spacing } from "@/theme";

import { getDirectionStyle } from "../text";

interface MatchRowProps {
  readonly index: DocumentIndex;
  readonly match: SearchMatch;
  readonly onPress: () => void;
}

export function MatchRow({ index, match, onPress }: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontFaces = readingFontFaces[usePreference("font")];
  const wordIndex = match.range.start;
  const chapter = index.chapters[findChapterIndex(index, wordIndex)];
  const label = findSourcePage(index, wordIndex)?.label ?? findPageIndex(index, wordIndex) + 1;
  const location = joinDetails([
    t("page.search.page", { label }),
    ...(chapter && index.chapters.length > 1 ? [chapter.title] : []),
  ]);
  const excerpt = match.before + match.text + match.after;

  return (
    <Touchable aria-label={`${excerpt}, ${location}`} onPress={onPress} style={styles.row}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {location}
      </Text>
      <Text variant="excerpt" style={[fontFaces.regular, getDirectionStyle(excerpt)]}>
        {match.before}
        <NativeText style={[fontFaces.bold, styles.match]}>{match.text}</NativeText>
        {match.after}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    gap: spacing.xs,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  match: { backgroundColor: colors.selection },
}));
