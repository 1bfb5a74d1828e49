import { gradeTranscript } from './gradeTranscript.testSupport';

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
  ['en', 'ward four seven', 'ward four oh seven'],
  ['en', 'ward four fifteen', 'ward four oh fifteen'],
  ['zh', '两百五', '205'],
  ['zh', '请等一个半小时', '请等一个小时'],
  ['sw', 'vidonge 12', 'vidonge 13'],
])('another number is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['de', 'das Vierbettzimmer', 'das Einbettzimmer'],
  ['fi', 'lääkäri tulee viideltä', 'lääkäri tulee kuudelta'],
  ['fr', 'une dizaine de jours', 'une douzaine de jours'],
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
  ['en', '−a', 'a'],
  ['en', 'blood type B-', 'blood type B'],
  ['en', 'the donor is B- too', 'the donor is B too'],
  ['en', 'AB (+)', 'AB'],
  ['it', 'il gruppo sanguigno è B positivo', 'il gruppo sanguigno è B negativo'],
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

test.each([
  ['fr', '8 cm', '8 km'],
  ['fr', '90 mmHg', '90 mg'],
  ['ru', '3 мм', '3 м'],
  ['es', '12 h', '12'],
])('a unit symbol has no homophone: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['en', 'change the dressing once a day', 'change the dressing once a week'],
  ['pl', 'proszę zmieniać ten opatrunek na ranie codziennie', 'proszę zmieniać ten opatrunek na ranie cotygodniowo'],
  ['ja', '毎日体重を測ります', '毎月体重を測ります'],
])('another time unit is wrong without a number too: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['de', 'Bitte warten Sie mindestens zehn Minuten', 'Bitte warten Sie höchstens zehn Minuten'],
  ['en', 'put 2 drops per eye in the evening', 'put 2 drops per ear in the evening'],
])('another word near a number is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test('a misspelling near a number is right', () => {
  expect(gradeTranscript('en', 'two and a half mg of ramipril', '2.5 mg of ramipryl')).toBe('CORRECT');
});

test.each([
  ['en', 'nine minus four', 'nine to four'],
  ['es', 'treinta pesos', 'treinta dólares'],
])('another word for the same written symbol is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});
