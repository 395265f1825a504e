import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner, Screen, ScreenHeader } from "@/components/shared";
import type { WordRange } from "@/domain/document";
import { useFeatureAccess } from "@/features/entitlement";
import { TagSheet, type TagTarget } from "@/features/highlights";
import { useDocument } from "@/stores";
import { spacing } from "@/theme";

import { TextLoadError } from "../loading/TextLoadError";
import { TextSkeleton } from "../loading/TextSkeleton";
import { type TextPosition, useTextPosition } from "../loading/useTextPosition";
import { PageView } from "../page/PageView";
import { useOpenOriginal } from "../useOpenOriginal";

/** Shows a highlight in its text. It starts no session and never changes the reading progress. */
export function RereadScreen({ route }: ScreenProps<"Reread">): ReactNode {
  const { documentId, range } = route.params;
  const metadata = useDocument(documentId);
  const [wordIndex, setWordIndex] = useState(range.start);
  const state = useTextPosition(documentId, wordIndex);

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={metadata?.title} />}>
      {state.status === "loading" && <TextSkeleton />}
      {state.status === "error" && <TextLoadError onRetry={state.retry} />}
      {state.status === "ready" && (
        <RereadPage
          documentId={documentId}
          range={range}
          position={state.position}
          onSeek={setWordIndex}
        />
      )}
    </Screen>
  );
}

interface RereadPageProps {
  readonly documentId: string;
  readonly range: WordRange;
  readonly position: TextPosition;
  readonly onSeek: (wordIndex: number) => void;
}

function RereadPage({ documentId, range, position, onSeek }: RereadPageProps): ReactNode {
  const { t } = useTranslation();
  const { text, page } = position;
  const { canUse, requireFeature } = useFeatureAccess();
  const openOriginal = useOpenOriginal(documentId);
  const [tagTarget, setTagTarget] = useState<TagTarget | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const request = { feature: "readDocument", documentId } as const;
  const anchor = useMemo(
    () =>
      position.wordIndex === range.start
        ? { wordIndex: range.start, endWordIndex: range.end }
        : { wordIndex: position.wordIndex },
    [position, range],
  );

  function createPageTurn(pageIndex: number): (() => void) | undefined {
    const wordIndex = text.index.pageStartWordIndexes[pageIndex];
    if (wordIndex === undefined || !canUse(request)) return undefined;
    return () => onSeek(wordIndex);
  }

  return (
    <>
      {!canUse(request) && (
        <View style={styles.banner}>
          <Banner
            icon="lock-closed-outline"
            tone="neutral"
            message={t("page.reread.locked")}
            action={{
              label: t("page.reread.unlock"),
              onPress: () => requireFeature(request, () => undefined),
            }}
          />
        </View>
      )}
      <PageView
        documentId={documentId}
        text={text}
        page={page}
        anchor={anchor}
        selectedRange={tagTarget && "range" in tagTarget ? tagTarget.range : null}
        sheetHeight={tagTarget ? sheetHeight : 0}
        onTagRequest={setTagTarget}
        onOpenOriginal={canUse(request) ? openOriginal : undefined}
        onPrevious={createPageTurn(page.pageIndex - 1)}
        onNext={createPageTurn(page.pageIndex + 1)}
      />
      <TagSheet
        target={tagTarget}
        onClose={() => setTagTarget(null)}
        onHeightChange={setSheetHeight}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
