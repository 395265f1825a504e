import { type ReactNode, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dimensions, View } from "react-native";

import { Text } from "@/components/primitives";
import {
  type DocumentText,
  getRangeText,
  getSentenceRange,
  type Page,
  type PageBlock,
  type WordRange,
} from "@/domain/document";
import type { TagTarget } from "@/features/highlights";
import { useStudy } from "@/stores";
import { createStylesHook, spacing } from "@/theme";

import { useIsLandscapePhone } from "../layoutHooks";
import { PageLayer } from "./PageLayer";
import { PageNavigation } from "./PageNavigation";
import { SentenceSheet } from "./SentenceSheet";
import type { PageAnchor, PageHighlight } from "./types";
import { useMountedPages } from "./useMountedPages";

interface PageViewProps {
  readonly documentId: string;
  readonly text: DocumentText;
  readonly page: Page;
  readonly anchor: PageAnchor;
  /** Marked and kept in view. */
  readonly spokenWordIndex?: number | null;
  /** The selection that the open tag sheet acts on. */
  readonly selectedRange: WordRange | null;
  /** Height of the tag sheet, or 0 while it is closed. */
  readonly sheetHeight?: number;
  /** Called only for the user's own scrolling. */
  readonly onTopWordChange?: (wordIndex: number) => void;
  /** Keep this and `onOpenOriginal` stable, or the hidden pages render again too. */
  readonly onTagRequest: (target: TagTarget) => void;
  readonly onOpenOriginal?: () => void;
  readonly onPrevious: (() => void) | undefined;
  /** On the last page the button reads "Finish". */
  readonly onNext: (() => void) | undefined;
}

interface SheetSubject {
  readonly range: WordRange;
  /** Distance from the bottom of the text to the bottom of the window. */
  readonly spaceBelow: number;
}

/** Page mode: one scrollable page with drag selection, above Previous and Next. */
export function PageView({
  documentId,
  text,
  page,
  anchor,
  spokenWordIndex = null,
  selectedRange,
  sheetHeight = 0,
  onTopWordChange,
  onTagRequest,
  onOpenOriginal,
  onPrevious,
  onNext,
}: PageViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewportRef = useRef<View>(null);
  const mountedPages = useMountedPages(text, page);
  const hasNoHighlights = useStudy(documentId)?.highlights.length === 0;
  const isLandscapePhone = useIsLandscapePhone();
  const [sentenceScope, setSentenceScope] = useState<WordRange | null>(null);
  const [sheetSubject, setSheetSubject] = useState<SheetSubject | null>(null);
  const openSubject = sheetHeight > 0 ? sheetSubject : null;

  const requestTag = useCallback(
    (target: TagTarget, range: WordRange) => {
      const viewportBottom = viewportRef.current?.getBoundingClientRect().bottom ?? 0;
      setSheetSubject({ range, spaceBelow: Dimensions.get("window").height - viewportBottom });
      setSentenceScope(null);
      onTagRequest(target);
    },
    [onTagRequest],
  );
  const tagSelection = useCallback(
    (selectionPage: Page, range: WordRange) =>
      requestTag({ documentId, range, ...getSelectionTexts(selectionPage, range) }, range),
    [documentId, requestTag],
  );
  const retagHighlight = useCallback(
    ({ id, range }: PageHighlight) => requestTag({ documentId, highlightId: id }, range),
    [documentId, requestTag],
  );
  const listBlockSentences = useCallback(({ startWordIndex, words }: PageBlock) => {
    setSentenceScope({ start: startWordIndex, end: startWordIndex + words.length });
  }, []);

  const currentPageProps = {
    anchor,
    spokenWordIndex,
    selectedRange,
    revealedRange: openSubject?.range ?? null,
    coveredHeight: openSubject ? Math.max(0, sheetHeight - openSubject.spaceBelow) : 0,
    onTopWordChange,
  };
  const isScopeOnPage =
    sentenceScope !== null &&
    sentenceScope.start >= page.range.start &&
    sentenceScope.end <= page.range.end;
  // Speech can turn the page while the sentence list is open.
  if (sentenceScope && !isScopeOnPage) setSentenceScope(null);

  return (
    <View style={styles.container}>
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        {mountedPages.map((mountedPage) => (
          <PageLayer
            key={mountedPage.pageIndex}
            documentId={documentId}
            text={text}
            page={mountedPage}
            onSelect={tagSelection}
            onHighlightPress={retagHighlight}
            onHighlightAction={listBlockSentences}
            onOpenOriginal={onOpenOriginal}
            {...(mountedPage === page ? currentPageProps : HIDDEN_PAGE_PROPS)}
          />
        ))}
      </View>
      {hasNoHighlights && !isLandscapePhone && (
        <Text variant="caption" color="textSecondary" isCentered style={styles.hint}>
          {t("page.dragHint")}
        </Text>
      )}
      <PageNavigation
        index={text.index}
        page={page}
        onPrevious={onPrevious}
        onNext={onNext}
        onSentenceListOpen={() => setSentenceScope(page.range)}
      />
      <SentenceSheet
        documentId={documentId}
        page={page}
        scope={isScopeOnPage ? sentenceScope : null}
        onSelect={tagSelection}
        onHighlightPress={retagHighlight}
        onClose={() => setSentenceScope(null)}
      />
    </View>
  );
}

const HIDDEN_PAGE_PROPS = {
  anchor: null,
  spokenWordIndex: null,
  selectedRange: null,
  revealedRange: null,
  coveredHeight: 0,
  onTopWordChange: undefined,
};

function getSelectionTexts(page: Page, range: WordRange): { text: string; sentenceText: string } {
  const sentenceRange = {
    start: getSentenceRange(page, range.start).start,
    end: getSentenceRange(page, range.end - 1).end,
  };
  return { text: getRangeText(page, range), sentenceText: getRangeText(page, sentenceRange) };
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1 },
  viewport: { flex: 1, borderBottomWidth: 1, borderColor: colors.divider },
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
}));
