/** Words or phrases, separated by a comma and a space. */
export type TermList = string;

export type ReplacementRule = readonly [pattern: RegExp, replacement: string];

/** Applied in the order of the entries. Each key names what its pattern matches. */
export type ReplacementRules = Record<string, ReplacementRule>;

/** REGRADE is "I was right". */
export type VoiceCommand = 'SKIP' | 'REPEAT' | 'PAUSE' | 'STOP' | 'DONT_KNOW' | 'REGRADE';

/** Everything that grading knows about one language, apart from the generated tables. */
export interface LanguageRules {
  /** The spoken "Correct". */
  correctPhrase?: string;
  /** The first phrase of each command is its on-screen hint. */
  commands: Record<VoiceCommand, TermList>;
  /** "Please" and "thanks". They may accompany a command, and they follow a comma without being a synonym. */
  courtesyWords?: TermList;
  /** Hesitation sounds. An ordinary word does not belong here, because it would be ignored in every response. */
  fillers?: TermList;
  /** Hesitation sounds that are ignored only at the start, because they have a meaning elsewhere: "point oh five". */
  openingFillers?: TermList;

  /** Pronouns, question words and conjunctions. Next to a comma, they show that the text is a sentence. */
  clauseOpeners?: TermList;
  /** "Yes" and "no". Capitalized before a comma, they begin a sentence. */
  replyWords?: TermList;
  /** Dictionary abbreviations for an object, without the period, and their spoken forms. */
  placeholders?: Record<string, string>;
  /** Pairs of "ending/other ending", for "amigo/a". The first ending is empty if the other one is appended. */
  genderEndings?: TermList;

  /** True if the script puts no spaces between words. */
  isUnspaced?: boolean;
  /** The exceptions to the default case mapping of Unicode. */
  lowercaseRules?: ReplacementRules;
  /** Converts lowercase text to the script in which it is compared. */
  convertScript?: (text: string) => string;
  /** Removes optional marks and unifies spelling variants. Applied to the whole text after `convertScript`. */
  spellingRules?: ReplacementRules;
  /** Derives a second spelling from the marks of an accepted form, before folding removes them. */
  unmarkedSpellingRules?: ReplacementRules;
  /** Expands contractions and marks ordinal digits with "º". Applied to the whole text after `spellingRules`. */
  expansionRules?: ReplacementRules;
  /** The standard form of single words that are abbreviations or variants. */
  wordVariants?: Record<string, string>;
  /** True if text in capitals is commonly written without its accents. */
  hasUnmarkedCapitals?: boolean;
  /** Applied in order to each word, so that only words that sound the same get the same result. */
  pronunciationRules?: ReplacementRules;

  /** Conjunctions and prepositions that are attached to the start of a negation or an article. */
  proclitics?: TermList;
  negations?: TermList;
  /** Negations that begin a word. The Greek and Latin ones apply to every language. */
  negationPrefixes?: TermList;
  /** Negations that can stand anywhere in a word. */
  negationAffixes?: TermList;
  /** Groups of prefixes or stems that exclude each other, as in "over/under". */
  opposites?: TermList;
  /** Includes the articles that are fused with a preposition. */
  articles?: TermList;
  hasGenderedArticles?: boolean;
  /** Definite articles that are attached to the start of the noun. */
  articlePrefixes?: TermList;
  /** Definite articles that are attached to the end of the noun. */
  articleSuffixes?: TermList;

  /** True if "1.500" is one and a half. Otherwise "1,500" is. */
  hasDecimalPoint?: boolean;
  /** The cardinals that the generated table lacks. */
  cardinals?: Record<number, TermList>;
  /** The ordinals that the generated table lacks. Each is combined with each of `ordinalEndings`, if given. */
  ordinals?: Record<number, TermList>;
  ordinalEndings?: TermList;
  /** Words inside a number, besides the words for "&". */
  numberConnectors?: TermList;
  /** Words and endings that state a count without a number word: "twice", "dozen", the dual. Matched anywhere. */
  multiples?: TermList;
  /** The stems of "second" to "year", and of adverbs such as "daily". Matched anywhere in a word. */
  timeUnitStems?: TermList;
  /** The names of each unit symbol; "c" is Celsius. Each also takes `unitEndings`, and g, l and m a metric prefix. */
  units?: Record<string, TermList>;
  unitEndings?: TermList;
  /** The metric prefixes that are not spelled as in `METRIC_PREFIXES`. */
  metricPrefixes?: Record<string, TermList>;
  /** The words for each symbol. "." is the decimal separator, "~" joins a range, and "/2" is a half. */
  symbols?: Record<string, TermList>;
  /**
   * Phrases with the hour {h} and the minutes after {m} or before {-m} it, and the minutes that each phrase adds.
   * {m1} and {m2} are {m} with exactly one or two digits.
   */
  clockTimes?: Record<string, number>;
}
