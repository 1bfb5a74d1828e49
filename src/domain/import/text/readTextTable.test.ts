import { getSides, previewText } from '../../../../test/support/importPreviews';

const SIDES = [
  ['der Puls', 'pulse'],
  ['die Wunde', 'wound'],
  ['das Fieber', 'fever'],
];

function joinSides(delimiter, rowDelimiter = '\n') {
  return SIDES.map((sides) => sides.join(delimiter)).join(rowDelimiter);
}

describe('delimiters', () => {
  // prettier-ignore
  test.each([
    '\t', ';', ',', '|', ', ', ' - ', ' – ', ' = ', ': ', '---', '##', ' :: ', ' => ', ';;', '|||', '<sep>', ' / ', '，', '    ',
  ])('detects the delimiter %j', (delimiter) => {
    expect(getSides(previewText(joinSides(delimiter)))).toEqual(SIDES);
  });

  test.each([
    [',', ';'],
    ['\t', ';'],
    [',', ';\n'],
    ['##', '@@'],
    ['\t', '$$$\n'],
    [' - ', '; '],
    ['\n', '\n\n'],
    ['\t', '\n\n'],
  ])('detects the delimiter %j with the row delimiter %j', (delimiter, rowDelimiter) => {
    expect(getSides(previewText(joinSides(delimiter, rowDelimiter) + rowDelimiter))).toEqual(SIDES);
  });

  test.each([
    ['commas in every row', 'Arzt, Ärztin;doctor, physician\nPfleger, Pflegerin;nurse, carer', ';'],
    ['decimal commas', 'Dosis;1,5 mg\nVolumen;0,5 l', ';'],
    ['semicolons in every row', 'laufen,to run; to walk\nsehen,to see; to look', ','],
    ['semicolons in quotes', 'laufen,"run;walk"\nsehen,"see;look"', ','],
    ['tabs in quotes', 'laufen,"run\twalk"\nsehen,"see\tlook"', ','],
    ['semicolons in entities', 'Salz,salt&nbsp;(n.)\nZucker,sugar&nbsp;(n.)', ','],
    ['one semicolon between two rows', 'laufen\tto run; to walk\nsehen\tto see', '\t'],
    ['symbols in the sides', 'Stroustrup,C++\nincrement,i++ or ++i\nGosling,Java', ','],
    ['trailing tabs', 'Salz,salt\t\nZucker,sugar\t', ','],
    ['plural suffixes', 'der Arm, -e - arm\ndas Bein, -e - leg', ' - '],
    ['plural suffixes without a space', 'der Arm,-e - arm\ndas Bein,-e - leg', ' - '],
    ['decimal commas before a dash', '0,5 l - half a litre\n1,5 mg - one and a half milligrams', ' - '],
    ['commas after a colon', 'Dyspnoe: Atemnot, Luftnot\nEmesis: Erbrechen, Übergeben', ':'],
    ['subtractions', '9 - 4 = 5\n7 - 1 = 6', '='],
    ['ranges of years', '1914 – 1918: First World War\n1939 – 1945: Second World War', ':'],
    ['times of day', '8:30, halb neun\n9:15, Viertel nach neun', ','],
    ['a shorter dash inside a side', 'weder - noch – neither - nor\noder – or', ' – '],
    ['a tab in only some rows', 'Salz\tsalt, table salt\nZucker, Rohrzucker\nMehl\tflour, meal', '\t'],
  ])('is not misled by %s', (_, text, delimiter) => {
    expect(previewText(text).options).toMatchObject({ delimiter, rowDelimiter: '\n' });
  });
});

describe('layout', () => {
  describe.each([
    ['CR line ends', joinSides(',', '\r')],
    ['mixed line ends', 'der Puls,pulse\r\ndie Wunde,wound\ndas Fieber,fever\r'],
    ['a byte order mark before a quote', '\ufeff"der Puls",pulse\ndie Wunde,wound\ndas Fieber,fever'],
    ['a "sep=" line', `sep=;\n${joinSides(';')}`],
    ['rows of bare delimiters', `;\n${joinSides(';', '\n;\n')}\n;\n;`],
    ['a title above the header', `Kapitel 4;\nDEUTSCH;ENGLISCH\n${joinSides(';')}`],
    ['a title without a header', `Kapitel 4\n\n${joinSides(';')}`],
    ['details above the header', `Kurs,B1\nStand,Mai\n\nFront,Back\n${joinSides(',')}`],
    ['a comment', `# Kapitel 4, Nomen\n${joinSides(',')}`],
    ['a repeated header', `Front,Back\n${joinSides(',', '\nFront,Back\n')}`],
    ['an empty first column', `,${joinSides(',', '\n,')}`],
    ['a Markdown table', `| Term | Meaning |\n| --- | :--- |\n| ${joinSides(' | ', ' |\n| ')} |`],
    ['a code fence', `\`\`\`csv\n${joinSides(',')}\n\`\`\``],
  ])('with %s', (_, text) => {
    test('the pairs are unchanged', () => {
      expect(getSides(previewText(text))).toEqual(SIDES);
    });

    test('only data rows are counted', () => {
      expect(previewText(text).rowCount).toBe(3);
    });
  });

  test.each(['#ff0000', '# of chambers', '//', '*', '{x}'])('keeps a first row that starts with %j', (side) => {
    expect(previewText(`${side}\tfirst\nPuls\tpulse`).pairs[0].a).toBe(side);
  });
});

describe('text that contains syntax', () => {
  test.each([
    ['a quoted line break', '"Größtes\nOrgan?",Haut\nPuls,pulse', ['Größtes Organ?', 'Haut']],
    ['an escaped quote', 'Zoll,"5"" long"\nPuls,pulse', ['Zoll', '5" long']],
    ['a space before a quoted field', 'ja, "yes, please"\nPuls, pulse', ['ja', 'yes, please']],
    ['an unclosed quote', 'Zoll\t"\nPuls\tpulse', ['Zoll', '"']],
    ['a partly quoted field', '"Faust" author,Goethe\nPuls,pulse', ['"Faust" author', 'Goethe']],
    ['a quoted field above a stray quote', '"ja, gern",yes\n"Faust" author,Goethe', ['ja, gern', 'yes']],
    ['an unquoted comma', 'Hund,dog, hound\nPuls,pulse', ['Hund', 'dog, hound']],
    ['an entity between semicolons', 'Salz &amp; Zucker;both\nPuls;pulse', ['Salz & Zucker', 'both']],
    ['an unquoted decimal comma', 'Dosis,1,5 mg\nPuls,pulse', ['Dosis', '1,5 mg']],
    ['a repeated custom delimiter', 'Gewinn - revenue - cost\nPuls - pulse', ['Gewinn', 'revenue - cost']],
    ['a line break between blank-separated records', 'Herz\tleft\nright\n\nPuls\tpulse', ['Herz', 'left right']],
    ['a line break before a custom row delimiter', 'Herz\tleft\nright@@Puls\tpulse@@', ['Herz', 'left right']],
  ])('reads %s', (_, text, firstSides) => {
    expect(getSides(previewText(text))).toEqual([firstSides, expect.anything()]);
  });

  test('skips a line without a delimiter between ordinary rows', () => {
    const preview = previewText('Herz\theart\nright\nPuls\tpulse');

    expect(preview.skippedRows).toEqual([{ rowNumber: 2, reason: 'empty-b' }]);
  });
});
