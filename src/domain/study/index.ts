export { editCard, listBlankFields, recordGrade, restoreCard } from "./cards";
export { clearExam, restoreExam, setExamDate, setExamRange } from "./exam";
export {
  addHighlight,
  deleteHighlight,
  findChapterTitle,
  findHighlight,
  findHighlightAtRange,
  getHighlightRange,
  type HighlightWithCard,
  listHighlights,
  restoreHighlight,
  retagHighlight,
} from "./highlights";
export { listRecallSentences, type RecallSentence } from "./recallSentences";
export { sortDocumentsByUrgency } from "./sortDocuments";
