import { previewText } from '../../../../test/support/importPreviews';

describe('header', () => {
  // prettier-ignore
  test.each([
    'Front,Back', 'QUESTIONS,ANSWERS', 'Q,A', 'Side A,Side B', 'de,en', 'Wort,Übersetzung', 'Latin,English',
    'german_word,englishWord', 'Drug,Definition', 'Français,Anglais', 'Country,Capital', 'Word,Tamil', 'eng,rus',
    'id,name,symbol', 'Chapter,Level,Drug,Indication',
  ])('%s is a header', (firstRow) => {
    expect(previewText(`${firstRow}\nPuls,pulse`).options.hasHeader).toBe(true);
  });

  // prettier-ignore
  test.each([
    'der Arzt,doctor', 'Frage,question', 'Deutsch,German', 'Rücken,back', 'German shepherd,Schäferhund', 'de,of',
    'nein,no', 'a,b', 'vastaus,answer', 'Bild,picture', 'What is spoken in Brazil?,Portuguese',
  ])('%s is a pair', (firstRow) => {
    expect(previewText(`${firstRow}\nPuls,pulse`).options.hasHeader).toBe(false);
  });

  test('a first row with a recurring tag is a pair', () => {
    expect(previewText('Puls,pulse,German vocab\nWunde,wound,German vocab').rowCount).toBe(2);
  });

  test('the first row of a column of languages is a pair', () => {
    expect(previewText('Brazil,Portuguese\nAustria,German').rowCount).toBe(2);
  });

  test('a numbered first row is a pair', () => {
    expect(previewText('Question 1,Answer 1\nQuestion 2,Answer 2').rowCount).toBe(2);
  });

  test('a later row that looks like a header is a pair', () => {
    expect(previewText('up,down\nfront,back\nleft,right\nin,out').rowCount).toBe(4);
  });
});

describe('sides', () => {
  test.each([
    ['swapped names', 'Answer,Question\nHaut,Größtes Organ?', 1, 0],
    ['a named reading', 'Kanji,Kana,Meaning\n犬,いぬ,dog', 0, 2],
    ['named metadata', 'ID,Lesson,German,Word audio,English\n7,Basics,Puls,puls,pulse', 2, 4],
    ['two spellings', 'Simplified,Traditional,Pinyin,English\n头,頭,tóu,head', 0, 3],
    ['an unknown name', 'Infinitive,Past,English\ngehen,ging,to go', 0, 2],
    ['a metadata name on a side', 'Number,German\n1,eins\n2,zwei', 0, 1],
    ['a citation', 'Latin,Meaning,Source\npulsus,pulse,Celsus', 0, 1],
    ['row numbers', '1,Puls,pulse\n2,Wunde,wound', 1, 2],
    ['years', '1928,Penicillin,Fleming\n1895,X-rays,Röntgen', 0, 1],
    ['numbers as answers', 'Hydrogen,1\nHelium,2', 0, 1],
    ['pinyin', '头\ttóu\thead\n手\tshǒu\thand', 0, 2],
    ['kana', '犬\tいぬ\tdog\n猫\tねこ\tcat', 0, 2],
    ['a transcription', 'Puls\t[pʊls]\tpulse\nWunde\t[ˈvʊndə]\twound', 0, 2],
    ['example sentences', 'der Puls\tIch messe den Puls.\tpulse\ndie Wunde\tDie Wunde heilt gut.\twound', 0, 2],
    ['sound tags', 'Puls\t[sound:1.mp3]\tpulse\nWunde\t[sound:2.mp3]\twound', 0, 2],
    ['parts of speech', 'heilen\tverb\tto heal\nblass\tadj.\tpale', 0, 2],
    ['grammar terms', 'noun\tNomen\tnames a thing\nadjective\tAdjektiv\tdescribes it', 0, 1],
    ['symbols that start their answers', 'O\tOxygen\t8\nC\tCarbon\t6', 0, 1],
    ['a constant first column', 'Station,Puls,pulse\nStation,Wunde,wound\nStation,Bett,bed\nStation,Arm,arm', 1, 2],
    ['the name of a script', 'Hangul,Deutsch,English\n맥박,Puls,pulse', 0, 1],
    ['an unsupported language', 'Latin,Deutsch,English\nvulnus,Wunde,wound', 0, 1],
    ['numbered text columns', 'Picture 1\tText 2\tText 3\tText 4\n1.png\tWunde\twound\topen', 1, 2],
    [
      'a romanization',
      'рука,ruka,arm\nрот,rot,mouth\nнос,nos,nose\nнога,noga,leg\nзуб,zub,tooth\nзуд,zud,itch\nухо,ukho,ear\nукол,ukol,shot',
      0,
      2,
    ],
    [
      'a translation from another script',
      'рука,arm,left\nрот,mouth,open\nнос,nose,runny\nнога,leg,sore\nзуб,tooth,loose\nзуд,itch,mild\nухо,ear,inner\nукол,shot,daily',
      0,
      1,
    ],
  ])('are found in a table with %s', (_, text, columnA, columnB) => {
    expect(previewText(text).options).toMatchObject({ columnA, columnB });
  });
});

describe('note', () => {
  test('is the third column of text', () => {
    expect(previewText('Puls,pulse,at the wrist\nWunde,wound,open').options.noteColumn).toBe(2);
  });

  test('is a column named Note, even if few rows fill it', () => {
    expect(previewText('Front,Back,Note\nPuls,pulse,wrist\nWunde,wound,\nArm,arm,').options.noteColumn).toBe(2);
  });

  test.each([
    ['ids', 'Puls,pulse,1700000000123\nWunde,wound,1700000000456'],
    ['tags', 'Puls,pulse,ward::vitals\nWunde,wound,ward::skin'],
    ['named tags', 'Front,Back,Tags\nPuls,pulse,vitals'],
    ['sound files', 'Puls,pulse,puls.mp3\nWunde,wound,wunde.mp3'],
    ['mostly empty cells', 'Puls,pulse,wrist\nWunde,wound,\nArm,arm,'],
  ])('is not a column of %s', (_, text) => {
    expect(previewText(text).options.noteColumn).toBeNull();
  });
});

describe('language of side A', () => {
  test.each([
    ['Română,Deutsch\npuls,Puls', 'ro'],
    ['Chinese (Simplified),English\ntou,head', 'zh'],
    ['맥박,pulse', 'ko'],
    ['脉搏,pulse', 'zh'],
    ['食べる,to eat', 'ja'],
    ['犬,いぬ,dog', 'ja'],
    ['лікар,doctor', 'uk'],
    ['der Puls,pulse', 'de'],
    ['рана,wound', null],
    ['پزشک,doctor', null],
    ['α,alpha', null],
    ['Puls,pulse', null],
  ])('of %j is %s', (text, language) => {
    expect(previewText(text).suggestedLangA).toBe(language);
  });

  test('follows the chosen column', () => {
    expect(previewText('German,English\nPuls,pulse', { columnA: 1, columnB: 0 }).suggestedLangA).toBe('en');
  });
});

test('a column of articles is the note, not a side', () => {
  expect(previewText('der,Puls,pulse\ndie,Wunde,wound\ndas,Bett,bed').pairs[0]).toEqual({
    a: 'Puls',
    b: 'pulse',
    note: 'der',
  });
});
