/** What a column holds. `detail` is supporting text, such as an example, and `metadata` is never practised. */
export type ColumnRole = 'front' | 'back' | 'language' | 'article' | 'reading' | 'detail' | 'note' | 'metadata';

export function isSideRole(role: ColumnRole | null): boolean {
  return role === 'front' || role === 'back' || role === 'language';
}

/** Back-side names that are rarely the first entry of a word list, unlike "back". */
export const UNAMBIGUOUS_BACK_NAMES =
  'meaning, translation, definition, description, bedeutung, übersetzung, uebersetzung, traduction, traducción, ' +
  'traduzione, tradução, significado, significato, signification, definición, definizione, definição, vertaling, ' +
  'betekenis, tłumaczenie, traducere, překlad, перевод, переклад, значение, определение, 意味, 释义, 翻译, 뜻';

/** Comma-separated, model-written column names. Letter case, accents and a plural "s" are ignored. */
export const COLUMN_NAMES_BY_ROLE: [ColumnRole, string][] = [
  [
    'metadata',
    'id, guid, uuid, uid, no, nr, num, number, nummer, index, rank, order, sort, position, frequency, freq, count, ' +
      'tag, deck, notetype, category, categories, kategorie, catégorie, categoría, topic, thema, theme, subject, ' +
      'group, section, level, niveau, cefr, jlpt, hsk, lesson, lektion, chapter, kapitel, unit, page, difficulty, ' +
      'type, typ, pos, part of speech, word class, wortart, language, lang, sprache, status, statistics, created, ' +
      'modified, timestamp, sound, audio, video, media, picture, image, img, photo, bild, file, url, link, reference, ' +
      'credit, add reverse, q prompt, a prompt',
  ],
  [
    // Languages without a LanguageCode. The others are in LANGUAGE_NAMES.
    'language',
    'afrikaans, bengali, cantonese, esperanto, estonian, farsi, icelandic, irish, latein, latin, latvian, ' +
      'lithuanian, nepali, persian, persisch, punjabi, sanskrit, slovenian, swahili, tamil, telugu, urdu, welsh',
  ],
  [
    'reading',
    'reading, pronunciation, pinyin, zhuyin, jyutping, kana, hiragana, katakana, furigana, romaji, onyomi, kunyomi, ' +
      'romanization, romanisation, transliteration, transcription, ipa, phonetic, aussprache, lautschrift, ' +
      'prononciation, pronunciación, транскрипция, 読み, 拼音',
  ],
  [
    'detail',
    'example, sentence, context, usage, extra, info, information, detail, explanation, mnemonic, synonym, plural, ' +
      'gender, article, artikel, genus, conjugation, etymology, clarifier, footnote, beispiel, beispielsatz, satz, ' +
      'erklärung, exemple, ejemplo, esempio, exemplo, пример, 例文, 例句',
  ],
  [
    'note',
    'note, comment, remark, hint, notiz, notizen, anmerkung, bemerkung, kommentar, hinweis, remarque, commentaire, ' +
      'nota, comentario, примечание',
  ],
  [
    'back',
    `${UNAMBIGUOUS_BACK_NAMES}, back, answer, response, solution, def, gloss, keyword, target, capital, ` +
      'expansion, antwort, rückseite, column 2, field 2, spalte 2, ' +
      'hinten, lösung, beschreibung, hauptstadt, réponse, verso, respuesta, reverso, risposta, retro, resposta, ' +
      'antwoord, odpowiedź, odpověď, răspuns, cevap, svar, ответ, відповідь, 答え, 答案, 裏面, 背面, ' +
      'a, a body, side b, seite b, side 2, text 2',
  ],
  [
    'front',
    'front, question, term, word, headword, lemma, expression, phrase, vocab, vocabulary, prompt, source, original, ' +
      'concept, abbreviation, acronym, country, state, learnable, character, kanji, hanzi, simplified, traditional, ' +
      'abbr, infinitive, verb, noun, singular, infinitiv, nomen, substantiv, column 1, field 1, spalte 1, ' +
      'frage, vorderseite, vorne, wort, begriff, vokabel, abkürzung, land, mot, terme, recto, pregunta, palabra, ' +
      'término, anverso, domanda, parola, fronte, pergunta, palavra, frente, vraag, woord, pytanie, słowo, otázka, ' +
      'slovo, întrebare, cuvânt, soru, kelime, fråga, вопрос, питання, слово, термин, 単語, 問題, 表面, 单词, 问题, ' +
      '正面, 단어, q, q body, side a, seite a, side 1, text 1',
  ],
];
