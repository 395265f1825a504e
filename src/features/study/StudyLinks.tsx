import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "@/components/shared";
import type { Study } from "@/domain/study/types";
import { formatNumber } from "@/i18n/format";
import { useDocumentText } from "@/stores";

import { ChapterRangeRow } from "./ChapterRangeRow";

interface StudyLinksProps {
  readonly documentId: string;
  readonly study: Study;
}

/** The rows that lead to the exam's chapters, the highlights and practice. */
export function StudyLinks({ documentId, study }: StudyLinksProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textState = useDocumentText(documentId);
  // Waiting for the chapters keeps the rows from moving when the first one appears.
  if (textState.status === "loading") return null;
  const index = textState.status === "ready" ? textState.text.index : null;
  return (
    <ListGroup>
      {study.exam && index && index.chapters.length > 1 && (
        <ChapterRangeRow documentId={documentId} index={index} range={study.exam.range} />
      )}
      <ListRow
        icon="bookmarks-outline"
        title={t("common.highlights")}
        value={formatNumber(study.highlights.length)}
        onPress={() => navigation.navigate("Highlights", { documentId })}
      />
      {study.cards.length > 0 && (
        <ListRow
          icon="albums-outline"
          title={t("review.practiseAll")}
          value={t("study.cards.total", { count: study.cards.length })}
          onPress={() => navigation.navigate("Review", { documentId, isPractice: true })}
        />
      )}
    </ListGroup>
  );
}
