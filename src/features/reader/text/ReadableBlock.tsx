import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { joinWords, type PageBlock } from "@/domain/document";

interface ReadableBlockProps {
  readonly block: PageBlock;
  /** Adds a "Highlight" action for screen readers. */
  readonly onHighlightAction: ((block: PageBlock) => void) | undefined;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Presents `block` to a screen reader as one element, instead of one element for each word. */
export function ReadableBlock({
  block,
  onHighlightAction,
  style,
  children,
}: ReadableBlockProps): ReactNode {
  const { t } = useTranslation();
  const text = joinWords(block.words);
  const label = block.marker === undefined ? text : `${block.marker} ${text}`;
  return (
    <View
      accessible
      role={block.kind === "heading" ? "heading" : "group"}
      aria-label={block.kind === "note" ? t("page.block.note", { text }) : label}
      accessibilityActions={
        onHighlightAction && [{ name: "highlight", label: t("page.block.highlightAction") }]
      }
      onAccessibilityAction={() => onHighlightAction?.(block)}
    >
      <View aria-hidden style={style}>
        {children}
      </View>
    </View>
  );
}
