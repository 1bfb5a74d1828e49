import { previewText } from '../../../test/support/importPreviews';

const TWO_DELIMITER_TEXT = 'weder - noch = neither nor\nentweder - oder = either or';
const ROMANIZED_TEXT = 'вода,voda,water\nхлеб,khleb,bread';

test.each([
  ['two typed delimiters in every line', '=', TWO_DELIMITER_TEXT],
  ['two CSV delimiters in every line', ',', 'Arzt,Ärztin;doctor\nPfleger,Pflegerin;nurse'],
  ['blocks of two lines with commas', '\n', 'Arzt, Ärztin\ndoctor, medic\n\nArm, Arme\narm, arms'],
])('%s give the alternative delimiter %j', (_description, alternativeDelimiter, text) => {
  expect(previewText(text).ambiguity).toEqual({ kind: 'delimiter', alternativeDelimiter });
});

test('two unnamed Latin columns beside Cyrillic words may include a romanization', () => {
  expect(previewText(ROMANIZED_TEXT).ambiguity).toEqual({ kind: 'romanization' });
});

test.each([
  ['a second delimiter in only some lines', 'weder - noch = neither nor\noder = or'],
  ['commas between synonyms', 'Arzt, Ärztin - doctor\nPfleger, Pflegerin - nurse'],
  ['hyphens in every row of a CSV file', 'Röntgen,x-ray\nKontrolle,check-up'],
  ['a delimiter that contains another', 'Arzt => doctor\nPfleger => nurse'],
  ['a declared delimiter', 'sep=;\nArzt,Ärztin;doctor\nPfleger,Pflegerin;nurse'],
  ['three Latin columns', 'Wasser,water,neuter\nBrot,bread,baked'],
  ['named columns', `Front,Back,Extra\n${ROMANIZED_TEXT}`],
])('text with %s is not ambiguous', (_description, text) => {
  expect(previewText(text).ambiguity).toBeNull();
});

test.each([
  [{ delimiter: '=' }, TWO_DELIMITER_TEXT],
  [{ columnB: 2 }, ROMANIZED_TEXT],
])('the choice %j ends the ambiguity', (overrides, text) => {
  expect(previewText(text, overrides).ambiguity).toBeNull();
});
