export interface Voice {
  readonly identifier: string;
  /** BCP 47 tag, such as "en-GB". */
  readonly languageTag: string;
  readonly isEnhanced: boolean;
}
