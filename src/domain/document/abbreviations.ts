function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Lower-case abbreviations, without their last full stop, that always precede more of a sentence. */
export const LEADING_ABBREVIATIONS = createWordSet(`
  mr mrs messrs dr drs prof rev fr hon capt lt sgt cmdr adm gov pres supt insp mt
  e.g i.e cf viz vs approx ca esp incl resp
  mme mlle mm sra srta dra sig dott hr frau bzw vgl ggf evtl sog z.b d.h u.a
  проф акад ул им св тов напр т.е т.к т.н
`);

/** Abbreviations that may also be the last word of a sentence. */
export const AMBIGUOUS_ABBREVIATIONS = createWordSet(`
  v ms st jr sr gen col maj sen rep inc ltd co corp bros dept univ assn ave blvd rd al ph.d
  г гг см
`);

/** Abbreviations that continue the sentence when a number follows. */
export const NUMBERING_ABBREVIATIONS = createWordSet(`
  no nos nr p pp fig figs eq eqs eqn vol vols ch chap sec sect art para pt ed ref refs tab ex op
  ibid app c b d est min max jan feb mar apr jun jul aug sep sept oct nov dec
  s abb abs kap bd pág núm с стр рис табл гл т
`);

/** English words whose capital letter shows that a sentence starts, since they are never names. */
export const SENTENCE_STARTERS = createWordSet(`
  A An The This That These Those It Its He She They We You I His Her Their Our My There Here
  But And Or So Yet Then Thus However Although Because If When While After Before As At By For
  From In On To With What Why How Who Where Which Some Many Most Each Both All One No Not Now
`);

/** Languages that write an ordinal number with a full stop, as in "3. Oktober". */
export const DOTTED_ORDINAL_LANGUAGES = createWordSet("de da nb nn no fi et cs sk sl hr sr hu tr");
