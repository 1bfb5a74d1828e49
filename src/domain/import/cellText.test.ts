import { extractCellText } from './cellText';

test.each([
  ['one<br>two<div>three</div>four', 'one two three four'],
  ['un<b>klar</b>', 'unklar'],
  ['<ruby>犬<rp>(</rp><rt>いぬ</rt><rp>)</rp></ruby>', '犬'],
  ['<style>b { color: red }</style><script>run()</script><!-- note -->Puls', 'Puls'],
  ['<img src="a>b.png">', ''],
  ['&amp;lt;', '&lt;'],
  ['за&#x301мок', 'за\u0301мок'],
  ['<i>a</i> < b', 'a < b'],
  ['List<String>', 'List<String>'],
  ['Puls [sound:puls 1.mp3]', 'Puls'],
  ['docker pull [image]', 'docker pull [image]'],
  ['犬[いぬ]', '犬[いぬ]'],
])('the HTML cell %j shows %j', (cell, text) => {
  expect(extractCellText(cell, 'html')).toBe(text);
});

test('a plain cell has its whitespace collapsed', () => {
  expect(extractCellText(' der\u00a0 Puls\n', 'plain')).toBe('der Puls');
});

test('a verbatim cell keeps its markup', () => {
  expect(extractCellText('<b>a</b>  [sound:a.mp3]', 'verbatim')).toBe('<b>a</b>  [sound:a.mp3]');
});
