import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, ListSheet } from "@/components/shared";
import type { DocumentIndex, WordRange } from "@/domain/document";
import { findClosingChapterIndex, getChapterSpan } from "@/domain/plan";
import { setExamRange } from "@/domain/study";
import { useStores } from "@/stores";

import { ChapterRangeForm } from "./ChapterRangeForm";

interface ChapterRangeRowProps {
  readonly documentId: string;
  readonly index: DocumentIndex;
  readonly range: WordRange | null;
}

/** Shows the chapters that the exam covers, and opens the sheet that changes them. */
export function ChapterRangeRow({ documentId, index, range }: ChapterRangeRowProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const span = getChapterSpan(index, range);

  function describeRange(): string {
    if (range === null) return t("study.chapters.whole");
    const first = index.chapters[span.first]?.title ?? "";
    const closingIndex = findClosingChapterIndex(index, span);
    const last = index.chapters[closingIndex]?.title ?? "";
    return span.first === closingIndex ? first : t("study.chapters.span", { first, last });
  }

  function saveRange(nextRange: WordRange | null): void {
    setIsOpen(false);
    stores.updateStudy(documentId, (study) => setExamRange(study, nextRange));
  }

  return (
    <>
      <ListRow
        icon="list-outline"
        title={t("study.chapters.title")}
        subtitle={describeRange()}
        onPress={() => setIsOpen(true)}
      />
      <ListSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("study.chapters.title")}>
        <ChapterRangeForm index={index} initialSpan={span} onSave={saveRange} />
      </ListSheet>
    </>
  );
}
