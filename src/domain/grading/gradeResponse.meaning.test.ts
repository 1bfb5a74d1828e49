import { gradeTranscript } from './gradeTranscript.testSupport';

test.each([
  ['de', 'Sie dürfen heute nicht alleine aufstehen', 'Sie dürfen heute alleine aufstehen'],
  ['en', "the patient doesn't smoke", 'the patient does smoke'],
  ['fr', "il n'a pas de fièvre aujourd'hui", "il a de fièvre aujourd'hui"],
  ['ru', 'пациент не спит', 'пациент спит'],
  ['sq', "s'kam dhimbje koke sot", 'kam dhimbje koke sot'],
])('a dropped negation word is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test('a negation of another word is wrong', () => {
  expect(
    gradeTranscript(
      'en',
      'she may sit on the edge of the bed but may not stand',
      'she may not sit on the edge of the bed but may stand',
    ),
  ).toBe('WRONG');
});

test.each([
  ['ar', 'هو في غرفة الانتظار وليس في البيت', 'هو في غرفة الانتظار في البيت'],
  ['he', 'תישאר במיטה ואל תאכל היום', 'תישאר במיטה ותאכל היום'],
])('a dropped negation after an attached word is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test('an added negation word is wrong', () => {
  expect(gradeTranscript('it', 'il paziente respira bene', 'il paziente non respira bene')).toBe('WRONG');
});

test.each([
  ['en', 'unconscious', 'conscious'],
  ['cs', 'nekouřím', 'kouřím'],
  ['sv', 'oregelbunden', 'regelbunden'],
  ['es', 'asintomático', 'sintomático'],
])('a dropped negation prefix is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['de', 'transportunfähig', 'transportfähig'],
  ['tr', 'çalışmıyorum', 'çalışıyorum'],
  ['ja', '今日は薬を飲みません', '今日は薬を飲みます'],
  ['ko', '저는 담배를 안 피워요', '저는 담배를 피워요'],
  ['zh', '病人今天不能走路', '病人今天能走路'],
])('a dropped negation inside a word is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['de', 'das Fieberthermometer', 'der Fieberthermometer'],
  ['el', 'η θερμοκρασία', 'ο θερμοκρασία'],
  ['en', 'the wheelchair ramp', 'a wheelchair ramp'],
])('another article is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['fr', 'une ordonnance', 'un ordonnance'],
  ['de', 'eine Million', 'ein Million'],
  ['sv', 'ett apotek', 'en apotek'],
  ['de', 'eine Tablette um 8', 'ein Tablette um 8'],
])('another article that is also the number one is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test('another attached article is wrong', () => {
  expect(gradeTranscript('da', 'apoteket', 'apoteken')).toBe('WRONG');
});

test.each([
  ['ar', 'غرفة الانتظار', 'غرفة انتظار'],
  ['he', 'המחלקה', 'מחלקה'],
  ['sq', 'mjekja', 'mjeke'],
  ['sv', 'paketet är här', 'paket är här'],
])('an omitted attached article is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['ar', 'غرفة انتظار', 'غرفة الانتظار'],
  ['he', 'חדר מיון', 'חדר המיון'],
  ['ro', 'stetoscop', 'stetoscopul'],
])('an added attached article is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['ar', 'اتصل بالطبيب', 'اتصل بطبيب'],
  ['he', 'היד והרגל', 'היד ורגל'],
])('an omitted article after an attached word is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test('a misspelling after an attached article is right', () => {
  expect(gradeTranscript('he', 'האמבולנס', 'האמבולנץ')).toBe('CORRECT');
});

test('the article of another accepted form is wrong', () => {
  expect(gradeTranscript('de', 'der Bewohner; die Bewohnerin', 'die Bewohner')).toBe('WRONG');
});

test.each([
  ['de', 'die Blutdruckmanschette', 'Blutdruckmanschette'],
  ['fr', "l'ambulance", 'ambulance'],
])('an omitted gendered article is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test('an omitted article without gender is left to the similarity', () => {
  expect(gradeTranscript('en', 'a wheelchair', 'wheelchair')).toBe('CORRECT');
});

test.each([
  ['en', 'hyperthermia', 'hypothermia'],
  ['ru', 'гипертермия', 'гипотермия'],
  ['de', 'der Oberschenkelknochen', 'der Unterschenkelknochen'],
  ['zh', '病人有高血糖', '病人有低血糖'],
])('an opposite prefix is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['de', 'schwül', 'schwul'],
  ['pt', 'a secretária', 'a secretaria'],
  ['vi', 'bàn tay', 'bán tay'],
  ['ja', 'しゅうかん', 'しゅかん'],
  ['zh', '我们要买水果', '我们要卖水果'],
])('a mark that makes another word is wrong: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('WRONG');
});

test.each([
  ['de', 'Sie haben keine Trombose', 'Sie haben keine Thrombose'],
  ['de', 'zwei Tabletten Paracetamol', '2 Tabletten Parazetamol'],
])('a misspelling that keeps the meaning is right: %s %j, %j', (language, answer, transcript) => {
  expect(gradeTranscript(language, answer, transcript)).toBe('CORRECT');
});
