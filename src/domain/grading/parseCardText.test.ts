import { parseCardText } from './parseCardText';

function parseTranslation(language, text) {
  return parseCardText(text, { language, isTranslation: true });
}

describe('accepted forms', () => {
  test.each([
    ['en', 'the dog'],
    ['de', "Wie geht's?"],
    ['de', '2,5 mg'],
    ['en', 'mmol/l'],
    ['en', '3/8'],
    ['de', '20 Tropfen/Minute'],
    ['en', '16 breaths / minute'],
    ['en', 'May 12, 1820'],
    ['en', 'TCP/IP'],
    ['en', '3(a + b)'],
    ['en', '?'],
  ])('a single answer has one form: %s %j', (language, text) => {
    expect(parseTranslation(language, text).acceptedForms).toEqual([text]);
  });

  test.each([
    ['en', 'to run; to jog', ['to run', 'to jog']],
    ['en', 'ill, sick', ['ill', 'sick']],
    ['en', 'how many, how much', ['how many', 'how much']],
    ['en', 'lift / elevator', ['lift', 'elevator']],
    ['de', 'der Koch/die Köchin', ['der Koch', 'die Köchin']],
    ['pl', 'Gdzie pan mieszka?; Gdzie pani mieszka?', ['Gdzie pan mieszka?', 'Gdzie pani mieszka?']],
    ['zh', '医生，大夫', ['医生', '大夫']],
  ])('each synonym is a form: %s %j', (language, text, expected) => {
    expect(parseTranslation(language, text).acceptedForms).toEqual(expected);
  });

  test.each([
    ['de', 'Klingeln Sie, wenn Sie Hilfe brauchen.'],
    ['de', 'ich hoffe, es geht'],
    ['de', 'Ja, gern'],
    ['en', 'water, please'],
    ['en', 'It is late; we must go.'],
    ['el', 'Καλά, εσείς;'],
  ])('a sentence is not split: %s %j', (language, text) => {
    expect(parseTranslation(language, text).acceptedForms).toEqual([text]);
  });

  test.each(['airway, breathing, circulation', 'distance/time'])('a list in one language keeps %j whole', (text) => {
    expect(parseCardText(text, { language: 'en', isTranslation: false }).acceptedForms).toEqual([text]);
  });

  test.each([
    ['en', 'bat (animal)', ['bat', 'bat animal']],
    ['de', '(sich) waschen', ['waschen', 'sich waschen']],
    ['en', 'tumo(u)r', ['tumor', 'tumour']],
  ])('text in brackets is optional: %s %j', (language, text, expected) => {
    expect(parseTranslation(language, text).acceptedForms).toEqual(expected);
  });

  test.each([
    ['de', 'der Arm, -e', 'der Arm'],
    ['de', 'die Hand, ¨-e', 'die Hand'],
    ['de', 'das Bein (-e)', 'das Bein'],
    ['fr', 'bras n.m.', 'bras'],
    ['de', 'danken + Dat.', 'danken'],
    ['en', 'joint (knee, hip; not a place)', 'joint'],
  ])('a dictionary note is dropped: %s %j', (language, text, expected) => {
    expect(parseTranslation(language, text).acceptedForms).toEqual([expected]);
  });

  test('an article after its noun moves to the front', () => {
    expect(parseTranslation('de', 'Puls, der').acceptedForms).toEqual(['der Puls']);
  });

  test.each([
    ['de', 'der/die Pfleger/in', ['der Pfleger', 'die Pflegerin']],
    ['es', 'el/la médico/a', ['el médico', 'la médica']],
    ['fr', 'un(e) patient(e)', ['un patient', 'une patiente']],
  ])('gender alternatives agree: %s %j', (language, text, expected) => {
    expect(parseTranslation(language, text).acceptedForms).toEqual(expected);
  });

  test('a placeholder is optional', () => {
    expect(parseTranslation('de', 'jdn. pflegen').acceptedForms).toEqual(['jemanden pflegen', 'pflegen']);
  });

  test('a reading is a form beside its kanji', () => {
    expect(parseTranslation('ja', '漢字[かんじ]').acceptedForms).toEqual(['漢字', 'かんじ']);
  });

  test('an optional Japanese suffix is no reading', () => {
    expect(parseTranslation('ja', '散歩(する)').acceptedForms).toEqual(['散歩', '散歩する']);
  });
});

describe('speech text', () => {
  test('a hint is not spoken', () => {
    expect(parseTranslation('en', 'bat (animal)').speechText).toBe('bat');
  });

  test.each([
    ['de', 'Wie geht es Ihnen (formell)?', 'Wie geht es Ihnen?'],
    ['de', 'Setzt euch (Pl.)!', 'Setzt euch!'],
    ['es', '¿(Usted) fuma?', '¿fuma?'],
    ['el', 'Πονάτε (ευγενικά);', 'Πονάτε;'],
  ])('a hint leaves no space beside a question or exclamation mark: %s %j', (language, text, expected) => {
    expect(parseTranslation(language, text).speechText).toBe(expected);
  });

  test('the space that French puts before a question mark stays', () => {
    expect(parseTranslation('fr', 'Tu as mal (familier) ?').speechText).toBe('Tu as mal ?');
  });

  test('each synonym of a word is spoken', () => {
    expect(parseTranslation('en', 'ill; sick').speechText).toBe('ill, sick');
  });

  test.each([
    ['pl', 'Gdzie pan mieszka?; Gdzie pani mieszka?', 'Gdzie pan mieszka?'],
    ['de', 'Gute Besserung!; Alles Gute.', 'Gute Besserung!'],
    ['es', 'Estoy cansado/a.', 'Estoy cansado.'],
    ['ja', '痛[いた]いですか？; 痛[いた]みますか？', 'いたいですか？'],
    ['el', 'Πού μένετε;; Πού μένεις;', 'Πού μένετε;'],
  ])('only the first of several sentences is spoken: %s %j', (language, text, expected) => {
    expect(parseTranslation(language, text).speechText).toBe(expected);
  });

  test('alternatives are spoken without the slash', () => {
    expect(parseTranslation('de', 'Pfleger/in').speechText).toBe('Pfleger, Pflegerin');
  });

  test('a placeholder is spoken in full', () => {
    expect(parseTranslation('en', 'to wake sb. up').speechText).toBe('to wake somebody up');
  });

  test('text that is wholly in brackets is spoken', () => {
    expect(parseTranslation('en', '(nods, smiles)').speechText).toBe('nods, smiles');
  });

  test.each([
    ['お元気[げんき]ですか', 'おげんきですか'],
    ['お茶[おちゃ]', 'おちゃ'],
    ['食べ物[たべもの]', 'たべもの'],
    ['私[わたし]は花[はな]が好[す]き', 'わたしははながすき'],
    ['猫（ねこ）', 'ねこ'],
  ])('a reading replaces its kanji: %j', (text, expected) => {
    expect(parseTranslation('ja', text).speechText).toBe(expected);
  });
});
