import { findPack, loadPackPairs } from '../../src/domain/library/packs';

const LONG_GERMAN_TEXT =
  'Bitte klingeln Sie, bevor Sie zum ersten Mal nach der Operation aufstehen, damit eine Pflegekraft Sie begleiten kann, denn der Kreislauf ist oft noch schwach und Ihnen könnte rasch schwindelig werden.';
const LONG_ENGLISH_TEXT =
  'Please ring the bell before you get up for the first time after your operation, so that a nurse can come along with you, because your circulation is often still weak and you might suddenly feel dizzy.';

function createList(name, langA, langB, rows) {
  return { draft: { name, langA, langB, direction: 'AB' }, pairs: rows.map(([a, b, note = null]) => ({ a, b, note })) };
}

export function createPackList(name, packId) {
  const pack = findPack(packId);
  return {
    draft: { name, langA: pack.langA, langB: pack.langB, direction: 'AB' },
    pairs: loadPackPairs(pack),
    sourcePackId: packId,
  };
}

export const WARD_LIST = createList('Ward words', 'de', 'en', [
  ['der Blutdruck', 'blood pressure'],
  ['die Übergabe', 'handover', 'The report between two shifts.'],
  ['die Spritze', 'injection; syringe'],
  ['der Verbandwechsel', 'dressing change'],
  ['Haben Sie Schmerzen?', 'Are you in pain?'],
  ['nüchtern', 'fasting'],
  ['der Rollstuhl', 'wheelchair'],
  ['die Infusion', 'drip'],
  ['das Fieber', 'fever'],
  ['die Salbe', 'ointment'],
]);

export const LONG_TEXT_LIST = createList(
  'Whole sentences for the first days after an operation on the orthopaedic ward',
  'de',
  'en',
  [
    [LONG_GERMAN_TEXT, LONG_ENGLISH_TEXT],
    ['die Arbeitsunfähigkeitsbescheinigung', 'sick note'],
    ['das Blutdruckmessgerät', 'blood pressure monitor'],
    ['Bitte bleiben Sie liegen.', 'Please stay lying down.'],
  ],
);

export const LARGE_LIST = createList(
  'Times tables',
  'en',
  'en',
  Array.from({ length: 5000 }, (_row, index) => [`${index + 1} times 7`, String(7 * (index + 1))]),
);
