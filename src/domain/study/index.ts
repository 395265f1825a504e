export { editCard, recordGrade, restoreCard } from "./cards";
export { clearExam, setExamDate, setExamRange } from "./exam";
export {
  addHighlight,
  deleteHighlight,
  findHighlight,
  findHighlightAtRange,
  getHighlightRange,
  type HighlightWithCard,
  listHighlights,
  restoreHighlight,
  retagHighlight,
} from "./highlights";
