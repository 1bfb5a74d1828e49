import { gradeResponse } from './gradeResponse';

function gradeTranscript(language, answer, transcript) {
  return gradeResponse({
    expectedAnswers: [answer],
    otherAnswers: [],
    transcripts: [transcript],
    language,
    isTranslation: true,
  });
}

test.each([
  ['ar', 'سبعة وأربعين', '47'],
  ['bg', 'четиридесет и седем', '47'],
  ['bs', 'četrdeset sedam', '47'],
  ['ca', 'quaranta-set', '47'],
  ['cs', 'sedmačtyřicet', '47'],
  ['da', 'syvogfyrre', '47'],
  ['de', 'siebenundvierzig', '47'],
  ['el', 'σαράντα εφτά', '47'],
  ['en', 'forty-seven', '47'],
  ['es', 'cuarenta y siete', '47'],
  ['fi', 'neljäkymmentäseitsemän', '47'],
  ['fil', "apatnapu't pito", '47'],
  ['fr', 'quarante-sept', '47'],
  ['he', 'ארבעים ושבע', '47'],
  ['hi', 'सैंतालीस', '47'],
  ['hr', 'četrdeset i sedam', '47'],
  ['hu', 'negyvenhét', '47'],
  ['id', 'empat puluh tujuh', '47'],
  ['it', 'quarantasette', '47'],
  ['ja', '四十七', '47'],
  ['ko', '마흔일곱', '47'],
  ['ml', 'നാൽപ്പത്തിയേഴ്', '47'],
  ['ms', 'empat puluh tujuh', '47'],
  ['nb', 'førtisju', '47'],
  ['nl', 'zevenenveertig', '47'],
  ['pl', 'czterdzieści siedem', '47'],
  ['pt', 'quarenta e sete', '47'],
  ['ro', 'patruzeci și șapte', '47'],
  ['ru', 'сорок семь', '47'],
  ['sk', 'štyridsaťsedem', '47'],
  ['sq', 'dyzet e shtatë', '47'],
  ['sr', 'четрдесет седам', '47'],
  ['sv', 'fyrtiosju', '47'],
  ['th', 'สี่สิบเจ็ด', '47'],
  ['tr', 'kırk yedi', '47'],
  ['uk', 'сорок сім', '47'],
  ['vi', 'bốn mươi bảy', '47'],
  ['zh', '四十七', '47'],
])('a number word equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['de', 'zweitausenddreihundertfünf', '2.305'],
  ['en', 'two thousand three hundred and five', '2,305'],
  ['fr', 'deux mille trois cent cinq', '2 305'],
  ['zh', '两千三百零五', '2305'],
  ['zh', '两千三', '2300'],
  ['en', 'two point five million', '2.5 million'],
])('a large number equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'eighteen sixty-five', '1865'],
  ['de', 'eins eins null', '110'],
])('a number read in groups equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['de', 'null Komma null fünf', '0,05'],
  ['en', 'two and a half', '2.50'],
  ['ru', 'одна целая две десятых', '1,2'],
])('a decimal equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'two thirds', '2/3'],
  ['en', 'one fifth', '⅕'],
])('a fraction equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'forty-third', '43rd'],
  ['de', 'siebter', '7.'],
  ['fr', 'deuxième', '2e'],
])('an ordinal equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test('a Roman numeral equals its digits', () => {
  expect(gradeTranscript('en', 'stage IV', 'stage 4')).toBe('CORRECT');
});

test.each([
  ['de', 'zwanzig Mikrogramm', '20 µg'],
  ['en', 'forty seconds', '40 s'],
  ['uk', "п'ять мілілітрів", '5 мл'],
  ['en', 'three dollars twenty', '$3.20'],
  ['tr', 'yüzde on', '%10'],
])('a unit equals its symbol: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['de', 'minus drei Grad', '-3°'],
  ['de', 'viermal', '4 x'],
  ['en', 'two to three', '2-3'],
])('a sign equals its symbol: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'quarter to one', '12:45'],
  ['de', 'halb acht', '7:30 Uhr'],
  ['pl', 'wpół do ósmej', '7:30'],
  ['es', 'las seis y cuarto', 'las 6:15'],
])('a time of day equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['de', 'halb acht', '8:30'],
  ['da', 'lægen kommer kvart i otte', 'lægen kommer kvart over otte'],
  ['pl', 'wpół do ósmej', 'wpół do szóstej'],
  ['es', 'las seis y cuatro', 'las 6:15'],
])('another time of day is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['en', 'give 2.5 mg of morphine', 'give 25 mg of morphine'],
  ['en', 'give .5 mg of morphine', 'give 5 mg of morphine'],
  ['de', '2,500 Liter Wasser', '2500 Liter Wasser'],
  ['it', 'sessantotto', 'settantotto'],
  ['en', 'about 10³ cells', 'about 103 cells'],
  ['en', 'King George III', 'King George II'],
  ['zh', '两百五', '205'],
  ['zh', '请等一个半小时', '请等一个小时'],
  ['sw', 'vidonge 12', 'vidonge 13'],
])('another number is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['de', 'das Vierbettzimmer', 'das Einbettzimmer'],
  ['fi', 'lääkäri tulee viideltä', 'lääkäri tulee kuudelta'],
  ['en', 'twice every morning', 'once every morning'],
])('another number inside a word is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test('another month is wrong', () => {
  expect(gradeTranscript('es', 'el 5 de junio', 'el 5 de julio')).toBe('WRONG');
});

test.each([
  ['en', 'fourteenth', 'fourteen'],
  ['en', 'fourteenth', '14'],
])('a cardinal for an ordinal is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['en', '-18 degrees outside', '18 degrees outside'],
  ['en', 'blood type B-', 'blood type B'],
  ['en', 'a + b = c', 'a - b = c'],
])('another sign is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['en', 'inject 5 mg slowly', 'inject 5 ml slowly'],
  ['en', 'come back to the clinic in 2 days', 'come back to the clinic in 2 weeks'],
])('another unit is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['en', 'vitamin K', 'vitamin D'],
  ['en', 'hepatitis B', 'hepatitis'],
])('another letter label is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});
