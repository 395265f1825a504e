import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text, Touchable } from "@/components/primitives";
import { findChapterIndex, findPageIndex } from "@/domain/document";
import { ContentsSheet } from "@/features/reader";
import { useDocumentText } from "@/stores";
import { sizes, spacing } from "@/theme";

interface StartingPointProps {
  readonly documentId: string;
  /** Undefined until the progress has loaded. */
  readonly wordIndex: number | undefined;
  readonly onChange: (wordIndex: number) => void;
}

/** Names where the session starts, and opens the contents to change it. */
export function StartingPoint({ documentId, wordIndex, onChange }: StartingPointProps): ReactNode {
  const { t } = useTranslation();
  const textState = useDocumentText(documentId);
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  // The Reader reports a text that cannot be loaded, and offers the next step.
  if (textState.status !== "ready" || wordIndex === undefined) return <View style={styles.row} />;

  const { index } = textState.text;

  function getLabel(startWordIndex: number): string {
    if (startWordIndex === 0) return t("session.setup.fromStart");
    if (index.chapters.length === 1) {
      return t("session.setup.fromPage", { page: findPageIndex(index, startWordIndex) + 1 });
    }
    return t("session.setup.fromChapter", {
      chapter: index.chapters[findChapterIndex(index, startWordIndex)]?.title ?? "",
    });
  }

  return (
    <>
      <Touchable
        aria-label={`${getLabel(wordIndex)}, ${t("session.setup.changeLabel")}`}
        onPress={() => setIsContentsOpen(true)}
        style={styles.row}
      >
        <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.label}>
          {getLabel(wordIndex)}
        </Text>
        <Text variant="smallLabel" color="primary">
          {t("session.setup.change")}
        </Text>
      </Touchable>
      <ContentsSheet
        isOpen={isContentsOpen}
        onClose={() => setIsContentsOpen(false)}
        documentId={documentId}
        text={textState.text}
        currentWordIndex={wordIndex}
        onSelect={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the text close to the title while the target stays 44 points high.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    marginVertical: -10,
  },
  label: { flexShrink: 1 },
});
