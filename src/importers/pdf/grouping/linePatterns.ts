const BULLET = /^(?:[•◦▪▫‣⁃●○■□◆◇❖▶►▸▷➢➤✓✔☐∙·・] ?|[-–*∗o] )(?=\S)/;
const ORDINAL =
  /^(?:\d{1,3}[.)]|\(\d{1,3}\)|\[\d{1,3}\]|\(?(?:[a-zа-я]|[ivx]{1,4})\)|[a-z]\.)(?= \S)/;

/** Dashes, letters and numbers also start lines in the middle of a sentence. */
const UNAMBIGUOUS_BULLET = /^[•◦▪▫‣⁃●○■□◆◇❖▶►▸▷➢➤✓✔☐]/;

const CAPTION_NUMBER = String.raw` ?(?:[A-Z]?\.?\d+(?:[.\-–]\d+)*[a-z]?|[IVX]+)(?: ?[:|–—：]|\.(?!\d)| - | [A-ZА-Я\u3040-\u9fff]|$)`;
const FIGURE_CAPTION = new RegExp(
  String.raw`^(?:Figure|FIGURE|Fig\.?|FIG\.?|Figura|Figuur|Abbildung|Abb\.|Rysunek|Rys\.|Рисунок|Рис\.|図|图|圖|그림)${CAPTION_NUMBER}`,
);
const TABLE_CAPTION = new RegExp(
  String.raw`^(?:Table|TABLE|Tab\.|Tabelle|Tableau|Tabla|Tabela|Tabella|Таблица|表|표)${CAPTION_NUMBER}`,
);

/** The row of dots that leads to a page number in a table of contents. */
export const DOT_LEADER = / ?(?:[.·…] ?){4,}(?=[\divxlc]+(?:, \d+)*$)/;

export interface ListMarker {
  /** Number of characters that the marker takes at the start of the line. */
  readonly length: number;
  /** Null for a bullet. */
  readonly ordinal: string | null;
  readonly isUnambiguous: boolean;
}

export function findListMarker(text: string): ListMarker | null {
  const bullet = BULLET.exec(text)?.[0];
  if (bullet)
    return { length: bullet.length, ordinal: null, isUnambiguous: UNAMBIGUOUS_BULLET.test(bullet) };
  const ordinal = ORDINAL.exec(text)?.[0];
  return ordinal ? { length: ordinal.length + 1, ordinal, isUnambiguous: false } : null;
}

export function isFigureCaption(text: string): boolean {
  return FIGURE_CAPTION.test(text);
}

export function isCaption(text: string): boolean {
  return isFigureCaption(text) || TABLE_CAPTION.test(text);
}

export function hasDotLeader(text: string): boolean {
  return /(?:[.·…] ?){4}/.test(text) && DOT_LEADER.test(text.slice(-40));
}
