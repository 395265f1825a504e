export interface Definition {
  /** As written in the text, with its article. */
  readonly term: string;
  /** Narrows the term without revealing the meaning, such as "GDP" or "of a solution". */
  readonly qualifier?: string;
  readonly meaning: string;
  /** The verb that introduces the term or its meaning; it gives the question's tense and number. */
  readonly verb?: string;
  /** True when `meaning` starts with `verb` and so needs a subject, as "measures output" does. */
  readonly isPredicate?: boolean;
}
