import { gradeTranscript } from './gradeTranscript.testSupport';

test.each([
  ['de', 'die Spritze', 'DIE SPRITZE'],
  ['tr', 'ışık', 'Işık'],
  ['tr', 'iğne', 'İğne'],
  ['el', 'ΓΙΑΤΡΟΣ', 'γιατρός'],
])('letter case is ignored: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test('a Portuguese spelling from before the reform is right', () => {
  expect(gradeTranscript('pt', 'enjôo', 'enjoo')).toBe('CORRECT');
});

test('punctuation is ignored', () => {
  expect(gradeTranscript('es', '¿Dónde duele?', 'dónde duele')).toBe('CORRECT');
});

test.each([
  ['de', 'der Pflegebericht', 'der Pflege Bericht'],
  ['en', 'x-ray', 'x ray'],
  ['ko', '잘 자요', '잘자요'],
])('spacing is ignored: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['de', 'Übung', 'U\u0308bung'],
  ['ja', 'ガラス', 'ｶﾞﾗｽ'],
  ['he', 'רופא', '\u200fרופא'],
])('the Unicode form is ignored: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['ru', 'рука́', 'рука'],
  ['ru', 'ёлка', 'елка'],
  ['ar', 'قَلْب', 'قلب'],
  ['he', 'יָד', 'יד'],
  ['he', 'אֹזֶן', 'אוזן'],
  ['hi', 'ज़रा', 'जरा'],
  ['vi', 'khỏe', 'khoẻ'],
])('an optional mark is ignored: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'gray', 'grey'],
  ['en', 'edema', 'oedema'],
  ['de-CH', 'Fuß', 'Fuss'],
])('a regional spelling is right: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['sr', 'љубав', 'ljubav'],
  ['zh-TW', '医生', '醫生'],
  ['ja', 'ねこ', 'ネコ'],
  ['ja', 'くすり', '薬'],
  ['ja', '飲みました', 'のみました'],
  ['ja', 'みっつ', '3つ'],
])('another script is right: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'we will', "we'll"],
  ['en', 'cannot', "can't"],
  ['de', 'gibt es', "gibt's"],
  ['es', 'señora', 'Sra.'],
])('a contraction equals its full form: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'heel', 'heal'],
  ['en', 'won', '1'],
  ['fr', 'la faim', 'la fin'],
  ['fr', 'sans', '100'],
  ['de', 'Wahl', 'Wal'],
  ['es', 'vaca', 'baca'],
  ['nl', 'wij', 'wei'],
  ['pl', 'lód', 'lud'],
  ['ru', 'плод', 'плот'],
  ['zh', '她', '他'],
  ['ja', '橋', '箸'],
])('a homophone is right: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['fr', 'gris', 'grises'],
  ['fr', 'bon', 'bonne'],
  ['de', 'Beet', 'Bett'],
  ['en', 'for', 'fur'],
  ['zh', '买', '卖'],
  ['ja', 'さん', '山'],
])('a word that sounds different is no homophone: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['en', 'kidney', 'uh, kidney'],
  ['en', 'kidney', 'um, oh, kidney'],
  ['de', 'die Niere', 'die ähm Niere'],
  ['ru', 'почка', 'эм почка'],
  ['ja', '薬', 'えっと薬'],
])('a filler is ignored: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test('a filler that is the answer is right', () => {
  expect(gradeTranscript('en', 'oh', 'oh')).toBe('CORRECT');
});

test('a filler of another language is a word', () => {
  expect(gradeTranscript('pt', 'copo', 'um copo')).toBe('WRONG');
});

test.each([
  ['de', 'die Niere', 'die die Niere'],
  ['en', 'kidney', 'kidney kidney'],
])('a repeated start is ignored: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'to sit', 'sit'],
  ['en', 'sit', 'to sit'],
])('the English infinitive marker is optional: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test('the English preposition "to" is required', () => {
  expect(gradeTranscript('en', 'to me', 'me')).toBe('WRONG');
});
