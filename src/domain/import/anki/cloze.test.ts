import { expandCloze } from './cloze';

test('each deletion number gives one pair', () => {
  expect(expandCloze('Das {{c2::Herz}} pumpt {{c1::Blut}}.')).toEqual([
    { a: 'Das Herz pumpt ___.', b: 'Blut' },
    { a: 'Das ___ pumpt Blut.', b: 'Herz' },
  ]);
});

test('deletions with the same number share one pair', () => {
  expect(expandCloze('{{c1::Elle}} und {{c1::Speiche}}')).toEqual([{ a: '___ und ___', b: 'Elle, Speiche' }]);
});

test('a hint follows its gap', () => {
  expect(expandCloze('Das {{c1::Herz::Organ}} pumpt.')).toEqual([{ a: 'Das ___ (Organ) pumpt.', b: 'Herz' }]);
});

test('a deletion can contain another', () => {
  expect(expandCloze('Die {{c1::linke {{c2::Kammer}}}} pumpt.')).toEqual([
    { a: 'Die ___ pumpt.', b: 'linke Kammer' },
    { a: 'Die linke ___ pumpt.', b: 'Kammer' },
  ]);
});

test('braces outside a deletion are text', () => {
  expect(expandCloze('std::set {{}} is {{c1::empty}}')).toEqual([{ a: 'std::set {{}} is ___', b: 'empty' }]);
});
