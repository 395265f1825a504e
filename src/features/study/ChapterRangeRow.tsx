import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/primitives";
import { ListRow } from "@/components/shared";
import type { DocumentIndex, WordRange } from "@/domain/document";
import { getChapterSpan } from "@/domain/plan";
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
    const last = index.chapters[span.last]?.title ?? "";
    return span.first === span.last ? first : t("study.chapters.span", { first, last });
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
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        label={t("study.chapters.title")}
        isFullHeight
      >
        <ChapterRangeForm
          index={index}
          initialSpan={span}
          onSave={saveRange}
          onClose={() => setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}
