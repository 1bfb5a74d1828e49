import { expandBrackets, isFormula, removeNotes } from './cardText/brackets';
import { expandWordSlashes, splitAtPhraseSlashes } from './cardText/expandSlashes';
import { expandPlaceholders, moveTrailingArticle, removeGrammarNotes } from './cardText/grammarNotes';
import { separateReadings } from './cardText/separateReadings';
import { splitAtCommas, splitAtSemicolons } from './cardText/splitSynonyms';
import { getLexicon, type Lexicon } from './lexicon/getLexicon';

export interface CardTextOptions {
  /** A BCP-47 tag, which can name an unsupported language. */
  language: string;
  /** True if the sides of the list have different languages. Only then does a comma separate synonyms. */
  isTranslation: boolean;
}

interface ParsedCardText {
  /** Each synonym, or only the first if all are sentences, without hints. Empty only for blank text. */
  speechText: string;
  /** The distinct ways to answer, as a learner would write them. Never empty. */
  acceptedForms: string[];
}

const SPACES_PATTERN = /[^\S\n]+/g;
const SPACE_BEFORE_COMMA_OR_PERIOD_PATTERN = / (?=[,.](?: |$))/g;
const SPACE_INSIDE_SENTENCE_MARK_PATTERN = / (?=[!?。！？؟।]|;$)|(?<=[¿¡]) /g;
const ENCLOSING_BRACKETS_PATTERN = /^[([] ?([^\s()[\]][^()[\]]*)[)\]]$/;
/** The semicolon is the Greek question mark. */
const SENTENCE_END_PATTERN = /[.!?;。！？؟।]$/;
const PUNCTUATION_ONLY_PATTERN = /^[\s,.!?。、]*$/;

/** Removes the spaces that a dropped hint leaves in `form`. */
function removeStraySpaces(form: string, cardText: string): string {
  const trimmedForm = form.replace(SPACES_PATTERN, ' ').replace(SPACE_BEFORE_COMMA_OR_PERIOD_PATTERN, '').trim();
  // French puts a space before "?" and "!".
  const hasSpacedSentenceMark = cardText.match(SPACE_INSIDE_SENTENCE_MARK_PATTERN) !== null;
  return hasSpacedSentenceMark ? trimmedForm : trimmedForm.replace(SPACE_INSIDE_SENTENCE_MARK_PATTERN, '');
}

function cleanForms(forms: string[], cardText: string): string[] {
  const distinctForms = new Set(forms.map((form) => removeStraySpaces(form, cardText)));
  return [...distinctForms].filter((form) => !PUNCTUATION_ONLY_PATTERN.test(form));
}

function createSpeechText(forms: string[]): string {
  // Several sentences would sound like one long answer.
  const spokenForms = forms.every((form) => SENTENCE_END_PATTERN.test(form)) ? forms.slice(0, 1) : forms;
  return spokenForms.reduce((text, form) => text + (SENTENCE_END_PATTERN.test(text) ? ' ' : ', ') + form);
}

function listSynonyms(text: string, lexicon: Lexicon, isTranslation: boolean): string[] {
  return splitAtSemicolons(removeNotes(removeGrammarNotes(text, isTranslation)).trim())
    .flatMap((synonym) => splitAtPhraseSlashes(synonym, lexicon))
    .map((synonym) => moveTrailingArticle(synonym, lexicon))
    .flatMap((synonym) => (isTranslation ? splitAtCommas(synonym, lexicon.rules) : synonym));
}

/** Returns all forms of `text`, and those that are read aloud: with the placeholders, without the brackets. */
function listForms(text: string, { language, isTranslation }: CardTextOptions): { all: string[]; spoken: string[] } {
  const lexicon = getLexicon(language);
  const forms = expandPlaceholders(text, lexicon.rules).flatMap((placeholderVariant, placeholderIndex) =>
    listSynonyms(placeholderVariant, lexicon, isTranslation).flatMap((synonym) =>
      expandBrackets(synonym, lexicon.rules).map((bracketVariant, bracketIndex) => ({
        texts: expandWordSlashes(bracketVariant, lexicon, isTranslation),
        isSpoken: placeholderIndex === 0 && bracketIndex === 0,
      })),
    ),
  );
  return {
    all: forms.flatMap((form) => form.texts),
    spoken: forms.filter((form) => form.isSpoken).flatMap((form) => form.texts),
  };
}

export function parseCardText(text: string, options: CardTextOptions): ParsedCardText {
  const cardText = text.normalize('NFC').replace(SPACES_PATTERN, ' ').trim();
  if (isFormula(cardText)) return { speechText: cardText, acceptedForms: [cardText] };

  const { writtenText, readingText } = separateReadings(cardText);
  const writtenForms = listForms(writtenText, options);
  const readingForms = readingText === writtenText ? writtenForms : listForms(readingText, options);
  const forms = cleanForms([...writtenForms.all, ...readingForms.all], cardText);
  // Text that is only punctuation or only a note is its own answer.
  const acceptedForms = forms.length > 0 ? forms : [cardText.replace(ENCLOSING_BRACKETS_PATTERN, '$1')];
  const spokenForms = cleanForms(readingForms.spoken, cardText);
  return { speechText: createSpeechText(spokenForms.length > 0 ? spokenForms : acceptedForms), acceptedForms };
}
