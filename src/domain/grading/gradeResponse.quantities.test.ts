import { gradeTranscript } from './gradeTranscript.testSupport';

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
  ['he', 'חמשת אלפים', '5000'],
  ['vi', 'hai nghìn không trăm mười', '2010'],
  ['ru', 'двадцать четыре миллиона', '24000000'],
  ['en', 'two point five million', '2.5 million'],
])('a large number equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', 'eighteen sixty-five', '1865'],
  ['de', 'eins eins null', '110'],
  ['ja', '二〇一九', '2019'],
])('a number read in groups equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['de', 'null Komma null fünf', '0,05'],
  ['en', 'two and a half', '2.50'],
  ['en', 'point four', '0.4'],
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
  ['en', 'four oh seven', '4:07'],
  ['en', 'four fifteen', '4:15'],
  ['de', 'halb acht', '7:30 Uhr'],
  ['pl', 'wpół do ósmej', '7:30'],
  ['es', 'las seis y cuarto', 'las 6:15'],
])('a time of day equals its digits: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test.each([
  ['en', '0.02', 'zero point oh two'],
  ['en', 'ward 407', 'ward four oh seven'],
])('"oh" inside an English number is zero: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});

test('the peso is written with the dollar sign', () => {
  expect(gradeTranscript('es', 'treinta pesos', '$30')).toBe('CORRECT');
});
