import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, IconButton } from "@/components/primitives";
import { EmptyState, Screen, ScreenHeader } from "@/components/shared";
import { listHighlights, listRecallSentences } from "@/domain/study";
import { EMPTY_STUDY } from "@/domain/study/types";
import { useDocument, useDocumentText, useStudy } from "@/stores";

import { ExportSheet } from "./ExportSheet";
import { HighlighterIllustration } from "./HighlighterIllustration";
import { HighlightList } from "./HighlightList";
import { StudyLoadState } from "./StudyLoadState";

export function HighlightsScreen({ route, navigation }: ScreenProps<"Highlights">): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const title = useDocument(documentId)?.title ?? "";
  const study = useStudy(documentId);
  const textState = useDocumentText(documentId);
  const [isExportOpen, setIsExportOpen] = useState(false);

  const entries = useMemo(() => listHighlights(study ?? EMPTY_STUDY), [study]);
  const recallSentences = useMemo(() => listRecallSentences(study ?? EMPTY_STUDY), [study]);
  const hasItems = entries.length + recallSentences.length > 0;
  // Highlights stay usable without chapter names when the text's files cannot be read.
  const index = textState.status === "ready" ? textState.text.index : null;

  const exportButton = hasItems && (
    <IconButton
      icon="share-outline"
      label={t("highlights.export.title")}
      onPress={() => setIsExportOpen(true)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t("common.highlights")} trailing={exportButton} />}
      isScrollable={!hasItems}
    >
      {!study && <StudyLoadState documentId={documentId} />}
      {study && !hasItems && (
        <EmptyState
          picture={<HighlighterIllustration />}
          title={t("highlights.empty.title")}
          message={t("highlights.empty.message")}
        >
          <Button
            label={t("highlights.empty.back")}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
      {study && hasItems && (
        <HighlightList
          entries={entries}
          recallSentences={recallSentences}
          exam={study.exam}
          index={index}
        />
      )}
      <ExportSheet
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
        notes={{ title, entries, recallSentences, index }}
      />
    </Screen>
  );
}
