export interface Definition {
  /** As written in the text, with its article. */
  readonly term: string;
  /** Narrows the term without revealing the meaning, such as "GDP" or "of a solution". */
  readonly qualifier?: string;
  readonly meaning: string;
  /** The copula of the sentence; inferred from the term when there is none. */
  readonly copula?: string;
}
