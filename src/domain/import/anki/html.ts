import { Tokenizer } from 'htmlparser2';

// prettier-ignore
const BLOCK_TAGS = new Set([
  'address', 'article', 'aside', 'blockquote', 'br', 'caption', 'center', 'dd', 'details', 'div', 'dl', 'dt',
  'figcaption', 'figure', 'footer', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'header', 'hr', 'li', 'ol', 'p', 'pre',
  'section', 'summary', 'table', 'tbody', 'td', 'th', 'thead', 'tr', 'ul',
]);
const HIDDEN_TAGS = new Set(['rp', 'rt', 'script', 'style']);

/** An entity, a closing tag, a line break or a media element. A lone "<div>" may be the subject of a card. */
const HTML_EVIDENCE_PATTERN =
  /&(?:nbsp|amp|lt|gt|quot|apos|\w(?:uml|acute|grave)|szlig|#x?[\da-f]+);|<\/[a-z][\w:-]*>|<br ?\/?>|<(?:img|audio) /i;
/** Excludes "a<b" and "List<String>", which an HTML parser would drop as tags. */
const MARKUP_PATTERN =
  /&#|&\w+;|<(?:!--|\/[a-z]|[a-z][\w:-]*\s+[\w:-]+=|(?:[biup]|[bh]r|div|em|img|li|[ou]l|span|strong|su[bp]) ?\/?>)/i;

export function containsHtml(text: string): boolean {
  return (text.includes('<') || text.includes('&')) && HTML_EVIDENCE_PATTERN.test(text);
}

function ignoreToken(): void {}

/** Uses the tokenizer alone: the parser's element stack is not needed, and its cost is quadratic in the nesting depth. */
export function convertHtmlToText(html: string): string {
  if (!MARKUP_PATTERN.test(html)) return html;
  let text = '';
  let hiddenTag: string | null = null;
  const tokenizer = new Tokenizer(
    {},
    {
      ontext(startIndex, endIndex) {
        if (!hiddenTag) text += html.slice(startIndex, endIndex);
      },
      ontextentity(codePoint) {
        if (!hiddenTag) text += String.fromCodePoint(codePoint);
      },
      onopentagname(startIndex, endIndex) {
        const tag = html.slice(startIndex, endIndex).toLowerCase();
        if (HIDDEN_TAGS.has(tag)) hiddenTag = tag;
        if (BLOCK_TAGS.has(tag)) text += ' ';
      },
      onclosetag(startIndex, endIndex) {
        const tag = html.slice(startIndex, endIndex).toLowerCase();
        // </ruby> also closes an open <rt> or <rp>.
        if (tag === hiddenTag || tag === 'ruby') hiddenTag = null;
        if (BLOCK_TAGS.has(tag)) text += ' ';
      },
      onattribdata: ignoreToken,
      onattribend: ignoreToken,
      onattribentity: ignoreToken,
      onattribname: ignoreToken,
      oncdata: ignoreToken,
      oncomment: ignoreToken,
      ondeclaration: ignoreToken,
      onend: ignoreToken,
      onopentagend: ignoreToken,
      onprocessinginstruction: ignoreToken,
      onselfclosingtag: ignoreToken,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
  return text;
}
