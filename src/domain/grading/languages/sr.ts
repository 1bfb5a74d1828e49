import { CROATIAN_RULES } from './hr';
import type { LanguageRules } from './languageRules';

const CYRILLIC_LETTERS = [...'абвгдђежзијклљмнњопрстћуфхцчџш'];
const LATIN_LETTERS = 'a b v g d đ e ž z i j k l lj m n nj o p r s t ć u f h c č dž š'.split(' ');

function convertToLatin(text: string): string {
  return CYRILLIC_LETTERS.reduce((result, letter, index) => result.split(letter).join(LATIN_LETTERS[index]), text);
}

export const SERBIAN_RULES: LanguageRules = {
  ...CROATIAN_RULES,
  correctPhrase: 'Тачно',
  commands: {
    SKIP: 'прескочи, прескочите, даље, следеће, следећи, следећа',
    REPEAT: 'понови, поновите, још једном, поново',
    PAUSE: 'пауза, паузирај, чекај',
    STOP: 'стоп, заустави, заврши, крај',
    DONT_KNOW: 'не знам, ја не знам, немам појма, не сећам се',
    REGRADE: 'било је тачно, био сам у праву, била сам у праву',
  },
  fillers: 'ee, eee, em, eh, ее, еее, ем, хм',
  convertScript: convertToLatin,
};
