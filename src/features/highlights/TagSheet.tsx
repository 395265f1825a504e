import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { playHaptic, Sheet } from "@/components/primitives";
import { SectionLabel, useIsShortWindow } from "@/components/shared";
import { findHighlight, findHighlightAtRange, type HighlightWithCard } from "@/domain/study";
import { HIGHLIGHT_TAGS, type HighlightTag, type Study } from "@/domain/study/types";
import { useAllStudies } from "@/stores";
import { spacing } from "@/theme";

import { useOpenCardEditor } from "./CardEditorProvider";
import { type TagAction, TagActions } from "./TagActions";
import { TagTile } from "./TagTile";
import { type TextSelection, useHighlightActions } from "./useHighlightActions";

/** Above the text, the sheet leaves the rest of the window to the words that it acts on. */
const MAX_HEIGHT_FRACTION = 0.6;

export type TagTarget =
  | TextSelection
  | {
      readonly documentId: string;
      readonly highlightId: string;
      /** True after "I get it now", which leaves only the tags that make a card. */
      readonly isUnderstood?: boolean;
    };

interface TagSheetProps {
  readonly target: TagTarget | null;
  readonly onClose: () => void;
  /** Adds "See it in the text", for screens that do not show the text. */
  readonly onShowInText?: (entry: HighlightWithCard) => void;
  readonly onHeightChange?: (height: number) => void;
}

/** Tags a selection, or retags or removes a highlight. */
export function TagSheet({
  target,
  onClose,
  onShowInText,
  onHeightChange,
}: TagSheetProps): ReactNode {
  const { t } = useTranslation();
  const studies = useAllStudies();
  const actions = useHighlightActions();
  const openCardEditor = useOpenCardEditor();
  const isShortWindow = useIsShortWindow();
  const { height } = useWindowDimensions();
  const isAboveText = onShowInText === undefined;

  const existing = target && findTargetHighlight(studies[target.documentId], target);
  const isUnderstood = target !== null && "highlightId" in target && target.isUnderstood === true;
  const tags = HIGHLIGHT_TAGS.filter((tag) => !(isUnderstood && tag === "unclear"));
  const existingTitleKey = isUnderstood ? "understoodTitle" : "existingTitle";
  const title = t(`highlights.tagSheet.${existing ? existingTitleKey : "newTitle"}`);

  function closeBefore(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  function applyTag(tag: HighlightTag): void {
    playHaptic();
    if (existing) void actions.changeTag(existing, tag);
    else if (target && "range" in target) void actions.tagSelection(target, tag);
  }

  function listActions(entry: HighlightWithCard): TagAction[] {
    const { card, highlight } = entry;
    const candidates: (TagAction | null)[] = [
      card
        ? {
            icon: "create-outline",
            title: t("highlights.tagSheet.editCard"),
            onPress: closeBefore(() => openCardEditor(highlight.documentId, card)),
          }
        : null,
      onShowInText && !isUnderstood
        ? {
            icon: "reader-outline",
            title: t("highlights.seeInText"),
            onPress: closeBefore(() => onShowInText(entry)),
          }
        : null,
      {
        icon: "trash-outline",
        title: t("highlights.tagSheet.remove"),
        isDestructive: true,
        onPress: closeBefore(() => actions.removeHighlight(entry)),
      },
    ];
    return candidates.filter((action) => action !== null);
  }

  const tagActions = existing ? listActions(existing) : [];

  return (
    <Sheet
      isOpen={target !== null}
      onClose={onClose}
      label={title}
      isDimmed={!isAboveText}
      maxHeight={isAboveText ? height * MAX_HEIGHT_FRACTION : undefined}
      onHeightChange={onHeightChange}
    >
      <View style={styles.heading}>
        <SectionLabel>{title}</SectionLabel>
        {isShortWindow && <TagActions actions={tagActions} isInline />}
      </View>
      <View style={styles.tiles}>
        {tags.map((tag) => (
          <TagTile
            key={tag}
            tag={tag}
            isCurrent={existing?.highlight.tag === tag}
            onPress={closeBefore(() => applyTag(tag))}
          />
        ))}
      </View>
      {!isShortWindow && <TagActions actions={tagActions} isInline={false} />}
    </Sheet>
  );
}

/** Selecting exactly the words of a highlight opens that highlight instead of adding a second. */
function findTargetHighlight(
  study: Study | undefined,
  target: TagTarget,
): HighlightWithCard | null {
  if (!study) return null;
  return "range" in target
    ? findHighlightAtRange(study, target.range)
    : findHighlight(study, target.highlightId);
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
