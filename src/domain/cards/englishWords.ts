/** Closed classes of English words, in lower case. */

export function createWordSet(...lists: readonly string[]): ReadonlySet<string> {
  return new Set(lists.join(" ").trim().split(/\s+/));
}

export const ARTICLES = createWordSet("a an the");

/** Determiners that point at the context or count, so that their phrase is not a term. */
export const CONTEXT_DETERMINERS = createWordSet(`
  this that these those such another other each every some any many most much more several few all
  both either neither no one my your his her its our their`);

export const PREPOSITIONS = createWordSet(`
  aboard about above according across after against along alongside amid amidst among amongst around
  as at atop before behind below beneath beside besides between beyond by concerning despite down
  during except for from in including inside into like near notwithstanding of off on onto opposite
  out outside over per regarding regardless since than through throughout till to toward towards
  under underneath unlike until up upon versus via with within without`);

export const SUBORDINATORS = createWordSet(`
  although because how if once that though unless what whatever when whenever where whereas whereby
  wherein wherever whether which whichever while whilst who whoever whom whose why`);

export const CONJUNCTIONS = createWordSet("and but nor or so yet");

const PRONOUNS = createWordSet(`
  i me you he him she it we us they them there here mine yours hers ours theirs myself yourself
  himself herself itself oneself ourselves yourselves themselves anybody anyone anything everybody
  everyone everything nobody none nothing somebody someone something others`);

export const COPULAS = createWordSet("is are was were");

export const AUXILIARIES = createWordSet(`
  am be been being can cannot could did do does had has have having may might must ought shall
  should will would`);

/** Adverbs that connect, hedge or grade, and carry none of a sentence's subject matter. */
export const FUNCTION_ADVERBS = createWordSet(`
  accordingly actually additionally afterward afterwards again almost already also alternatively
  altogether always anywhere approximately basically broadly collectively commonly consequently
  conversely elsewhere especially essentially even eventually ever everywhere finally formally
  fortunately frequently furthermore generally hence however importantly indeed instead
  interestingly just later likewise literally meanwhile moreover namely never nevertheless
  nonetheless not notably now nowhere often only otherwise particularly perhaps quite rather really
  respectively similarly simply sometimes somewhat somewhere specifically still subsequently then
  thereafter thereby therefore thus today together too typically ultimately unfortunately usually
  very`);

const FUNCTION_WORD_CLASSES = [
  ARTICLES,
  CONTEXT_DETERMINERS,
  PREPOSITIONS,
  SUBORDINATORS,
  CONJUNCTIONS,
  PRONOUNS,
  COPULAS,
  AUXILIARIES,
  FUNCTION_ADVERBS,
];

export function isFunctionWord(word: string): boolean {
  // "US", "IT" and "WHO" are names.
  if (/^[A-Z]{2,}$/.test(word)) return false;
  const lowerCaseWord = word.toLowerCase();
  return FUNCTION_WORD_CLASSES.some((wordClass) => wordClass.has(lowerCaseWord));
}

const IRREGULAR_PLURALS = createWordSet(`
  people children men women teeth feet mice fish sheep cattle police data media criteria phenomena bacteria archaea
  mitochondria cilia flagella stomata ganglia strata taxa phyla genera alveoli bronchi fungi nuclei
  stimuli villi microvilli loci`);

export function isPluralNoun(word: string): boolean {
  const lowerCaseWord = word.toLowerCase();
  if (IRREGULAR_PLURALS.has(lowerCaseWord) || lowerCaseWord.endsWith("ae")) return true;
  return (
    lowerCaseWord.endsWith("s") && !/(?:ss|is|us|ics|['’]s|^gas|^bias|^lens)$/.test(lowerCaseWord)
  );
}
