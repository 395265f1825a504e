import { useTranslation } from "react-i18next";

import { useShowDialog, useShowToast } from "@/components/shared";
import { abbreviateQuestion } from "@/domain/cards/cloze";
import { createId } from "@/domain/createId";
import type { WordRange } from "@/domain/document";
import {
  addHighlight,
  deleteHighlight,
  findHighlight,
  type HighlightWithCard,
  restoreHighlight,
  retagHighlight,
} from "@/domain/study";
import type { HighlightTag, Study } from "@/domain/study/types";
import { useStores, useToday } from "@/stores";

import { useOpenCardEditor } from "./CardEditorProvider";

const MAX_TOAST_QUESTION_LENGTH = 80;

export interface TextSelection {
  readonly documentId: string;
  readonly range: WordRange;
  readonly text: string;
  /** The whole sentences that contain `text`. */
  readonly sentenceText: string | null;
}

interface HighlightActions {
  tagSelection(selection: TextSelection, tag: HighlightTag): Promise<void>;
  changeTag(entry: HighlightWithCard, tag: HighlightTag): Promise<void>;
  removeHighlight(entry: HighlightWithCard): void;
}

/** Each action stores its change and reports it in a toast with Undo. */
export function useHighlightActions(): HighlightActions {
  const { t } = useTranslation();
  const stores = useStores();
  const today = useToday();
  const showToast = useShowToast();
  const showDialog = useShowDialog();
  const openCardEditor = useOpenCardEditor();

  function getLanguageCode(documentId: string): string | null {
    return stores.getLibrary().documents.find(({ id }) => id === documentId)?.languageCode ?? null;
  }

  function describeResult(entry: HighlightWithCard, previous: HighlightWithCard | null): string {
    if (entry.highlight.tag === "unclear") return t("highlights.toast.savedToReread");
    if (!entry.card) return t("highlights.toast.duplicateCard");
    const question = abbreviateQuestion(entry.card.question, MAX_TOAST_QUESTION_LENGTH);
    const isNew = entry.card.id !== previous?.card?.id;
    return t(`highlights.toast.${isNew ? "newCard" : "existingCard"}`, { question });
  }

  function reportTagging(before: Study, after: Study, highlightId: string): void {
    const previous = findHighlight(before, highlightId);
    const entry = findHighlight(after, highlightId);
    if (!entry) return;
    const { card, highlight } = entry;
    const undoTagging = (study: Study): Study =>
      previous ? restoreHighlight(study, previous, today) : deleteHighlight(study, highlightId);
    const editAction = card && {
      label: t("common.edit"),
      onPress: () => openCardEditor(highlight.documentId, card),
    };
    const undoAction = {
      label: t("common.undo"),
      onPress: () => stores.updateStudy(highlight.documentId, undoTagging),
    };
    const actions = [editAction, after === before ? null : undoAction];
    showToast({
      message: describeResult(entry, previous),
      actions: actions.filter((action) => action !== null),
    });
  }

  async function tagSelection(selection: TextSelection, tag: HighlightTag): Promise<void> {
    const { documentId, range, text, sentenceText } = selection;
    const highlight = {
      id: createId(),
      documentId,
      startWord: range.start,
      endWord: range.end,
      text,
      sentenceText: sentenceText === text ? null : sentenceText,
      tag,
      createdAt: stores.services.clock.now(),
    };
    const before =
      stores.getStudy(documentId) ?? (await stores.loadStudy(documentId).catch(() => null));
    if (!before) return showToast({ message: t("highlights.toast.failed") });
    const languageCode = getLanguageCode(documentId);
    const { study, highlightId } = addHighlight(before, highlight, { today, languageCode });
    stores.updateStudy(documentId, () => study);
    reportTagging(before, study, highlightId);
  }

  function confirmCardLoss(tag: HighlightTag): Promise<boolean> {
    const key = tag === "unclear" ? "removeCard" : "replaceCard";
    return showDialog({
      title: t(`highlights.${key}.title`),
      message: t(`highlights.${key}.message`),
      confirmLabel: t(`highlights.${key}.confirm`),
      cancelLabel: t("highlights.keepCard"),
      isDestructive: tag === "unclear",
    });
  }

  async function changeTag(
    { highlight, card }: HighlightWithCard,
    tag: HighlightTag,
  ): Promise<void> {
    const { documentId } = highlight;
    const needsConfirmation = card?.isEdited === true && tag !== highlight.tag;
    const keepsEditedCard = needsConfirmation && !(await confirmCardLoss(tag));
    const before = stores.getStudy(documentId);
    if (!before || (keepsEditedCard && tag === "unclear")) return;
    const context = { today, languageCode: getLanguageCode(documentId), keepsEditedCard };
    const study = retagHighlight(before, highlight.id, tag, context);
    stores.updateStudy(documentId, () => study);
    reportTagging(before, study, highlight.id);
  }

  function removeHighlight(entry: HighlightWithCard): void {
    const { documentId, id } = entry.highlight;
    stores.updateStudy(documentId, (study) => deleteHighlight(study, id));
    const undoRemoval = (): void =>
      stores.updateStudy(documentId, (study) => restoreHighlight(study, entry, today));
    showToast({
      message: t(`highlights.toast.${entry.card ? "removedWithCard" : "removed"}`),
      actions: [{ label: t("common.undo"), onPress: undoRemoval }],
    });
  }

  return { tagSelection, changeTag, removeHighlight };
}
