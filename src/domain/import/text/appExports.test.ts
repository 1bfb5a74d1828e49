import { getSides, previewText } from '../../../../test/support/importPreviews';

describe('Anki', () => {
  const NOTES_EXPORT = [
    '#separator:tab',
    '#html:true',
    '#guid column:1',
    '#notetype column:2',
    '#deck column:3',
    '#tags column:6',
    '"x#1Ab"\tBasic\tPflege::Station::Nomen\t<b>der Puls</b>\tpulse\tvitals',
    'y2Cd\tBasic\tPflege::Station::Verben\twaschen\t<img src="wash.png">\thygiene',
  ].join('\n');

  test('leaves out the declared metadata columns', () => {
    expect(previewText(NOTES_EXPORT).pairs).toEqual([{ a: 'der Puls', b: 'pulse', note: null }]);
  });

  test('counts header lines in row numbers', () => {
    expect(previewText(NOTES_EXPORT).skippedRows).toEqual([{ rowNumber: 8, reason: 'empty-b' }]);
  });

  test('names the list after the deck that holds every note', () => {
    expect(previewText(NOTES_EXPORT).suggestedName).toBe('Station');
  });

  test.each([
    ['#separator:Semicolon;;', ';'],
    ['#separator:Space', ' '],
    ['#separator:,', ','],
    ['#separator::', ':'],
  ])('takes the delimiter from %j', (headerLine, delimiter) => {
    expect(previewText(`${headerLine}\none\ttwo;three,four five:six`).options.delimiter).toBe(delimiter);
  });

  test('keeps markup literal under #html:false', () => {
    expect(getSides(previewText('#html:false\n<b>x</b>\t&amp;'))).toEqual([['<b>x</b>', '&amp;']]);
  });

  test('detects HTML in an export without headers', () => {
    expect(getSides(previewText('der&nbsp;Puls\tpulse<br>beat\t'))).toEqual([['der Puls', 'pulse beat']]);
  });

  test('maps by the names in #columns', () => {
    const preview = previewText('#separator:comma\n#columns:Level,Learnable,Audio,Definition\nBasics,Puls,puls,pulse');

    expect(preview.pairs).toEqual([{ a: 'Puls', b: 'pulse', note: null }]);
  });

  test('ignores a legacy tags line', () => {
    expect(previewText('tags:ward vitals\nPuls\tpulse').rowCount).toBe(1);
  });

  test('does not take the tags of cloze notes as their extra text', () => {
    const preview = previewText('#separator:tab\n#tags column:3\nDer {{c1::Puls}} steigt.\t\tvitals');

    expect(preview.pairs).toEqual([{ a: 'Der ___ steigt.', b: 'Puls', note: null }]);
  });

  test('does not take the tags as the answer to a picture', () => {
    const preview = previewText('#separator:tab\n#html:true\n#tags column:3\nPuls\t<img src="1.png">\tvitals');

    expect(preview.pairs).toEqual([]);
  });

  test('does not split cloze notes of one column at their punctuation', () => {
    const preview = previewText('Ja, der {{c1::Puls::Nomen}} steigt.\nNein, das {{c1::Fieber::Nomen}} sinkt.');

    expect(preview.pairs[0]).toEqual({ a: 'Ja, der ___ (Nomen) steigt.', b: 'Puls', note: null });
  });
});

describe('Google Translate', () => {
  const SAVED_PHRASES = 'German,English,Puls,pulse\nGerman,English,Wunde,wound';

  test('takes the pair from the last two columns of the first row', () => {
    expect(previewText(SAVED_PHRASES).pairs[0]).toEqual({ a: 'Puls', b: 'pulse', note: null });
  });

  test('suggests the languages that the rows name', () => {
    expect(previewText(SAVED_PHRASES)).toMatchObject({ suggestedLangA: 'de', suggestedLangB: 'en' });
  });

  test('suggests no language for mixed directions', () => {
    expect(previewText(`${SAVED_PHRASES}\nEnglish,German,fever,Fieber`).suggestedLangA).toBeNull();
  });
});

describe('Pleco', () => {
  const CARDS = '//Körper\n头[頭]\ttou2\t\ueab2noun\ueab3\ueab1head\n睡觉\tshui4//jiao4\t"sleep"\n手\tshou3';

  test('reads the definition without formatting codes as side B', () => {
    expect(previewText(CARDS).pairs[0]).toEqual({ a: '头[頭]', b: 'noun head', note: 'tou2' });
  });

  test('keeps quotes', () => {
    expect(previewText(CARDS).pairs[1].b).toBe('"sleep"');
  });

  test('does not count category lines as rows', () => {
    expect(previewText(`${CARDS}\n//Essen\n米\tmi3\trice`).rowCount).toBe(4);
  });
});

describe('Flashcards Deluxe', () => {
  const DECK = '*\tname\tStation\n*\ttsv\ttrue\nPicture 1\tText 1\tText 2\n1.png\tPuls\tpulse';

  test('reads the text columns', () => {
    expect(previewText(DECK).pairs).toEqual([{ a: 'Puls', b: 'pulse', note: null }]);
  });

  test('takes the name from the settings', () => {
    expect(previewText(DECK).suggestedName).toBe('Station');
  });
});

test('reads the two Body columns of Brainscape', () => {
  const preview = previewText('Q. Prompt,Q. Body,Q. Clarifier,A. Prompt,A. Body\nTranslate,Puls,,Say,pulse');

  expect(preview.pairs).toEqual([{ a: 'Puls', b: 'pulse', note: null }]);
});

test('skips the <br> that Mnemosyne writes for an empty side', () => {
  expect(previewText('Puls\tpulse\nWunde\t<br>').skippedRows).toEqual([{ rowNumber: 2, reason: 'empty-b' }]);
});
