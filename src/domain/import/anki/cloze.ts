const GAP = '___';
const HINT_SEPARATOR = '::';

// Both limits exceed what fits in a side. They bound the expansion, whose cost is their product.
const MAX_TEXT_LENGTH = 1500;
const MAX_NUMBER_COUNT = 50;

const DELETION_START_PATTERN = /\{\{c\d[\d,]*::/;
const DELETION_START_OR_END_PATTERN = /\{\{c(\d[\d,]*)::|\}\}/g;

interface Deletion {
  /** "{{c1,2::…}}" belongs to two cards. */
  numbers: number[];
  content: ClozeNode[];
  hint?: string;
}
type ClozeNode = string | Deletion;

export function containsCloze(text: string): boolean {
  return text.includes('}}') && DELETION_START_PATTERN.test(text);
}

export function isImageOcclusion(clozeText: string): boolean {
  return clozeText.includes('::image-occlusion:');
}

function parseCloze(text: string): { nodes: ClozeNode[]; deletions: Deletion[] } {
  const nodes: ClozeNode[] = [];
  const deletions: Deletion[] = [];
  const openDeletions: Deletion[] = [];
  let textIndex = 0;
  for (const match of text.matchAll(DELETION_START_OR_END_PATTERN)) {
    const [marker, numbers] = match;
    const parent = openDeletions.at(-1);
    const precedingText = text.slice(textIndex, match.index);
    textIndex = match.index + marker.length;
    if (numbers) {
      const deletion: Deletion = { numbers: numbers.split(',').map(Number), content: [] };
      (parent?.content ?? nodes).push(precedingText, deletion);
      deletions.push(deletion);
      openDeletions.push(deletion);
    } else if (parent) {
      const [content = '', ...hintParts] = precedingText.split(HINT_SEPARATOR);
      parent.content.push(content);
      parent.hint = hintParts.join(HINT_SEPARATOR);
      openDeletions.pop();
    } else {
      nodes.push(precedingText, marker);
    }
  }
  nodes.push(text.slice(textIndex));
  return { nodes, deletions };
}

function renderNodes(nodes: ClozeNode[], hiddenDeletions: Deletion[]): string {
  const parts = nodes.map((node) => {
    if (typeof node === 'string') return node;
    if (!hiddenDeletions.includes(node)) return renderNodes(node.content, hiddenDeletions);
    return node.hint ? `${GAP} (${node.hint})` : GAP;
  });
  return parts.join('');
}

/** Returns one pair per deletion number: the text with gaps, and the deleted text. Returns null if `text` is too long. */
export function expandCloze(text: string): { a: string; b: string }[] | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const { nodes, deletions } = parseCloze(text);
  const numbers = [...new Set(deletions.flatMap((deletion) => deletion.numbers))].sort((left, right) => left - right);
  if (numbers.length > MAX_NUMBER_COUNT) return null;
  return numbers.map((number) => {
    const hiddenDeletions = deletions.filter((deletion) => deletion.numbers.includes(number));
    const answers = new Set(hiddenDeletions.map((deletion) => renderNodes(deletion.content, []).trim()));
    return { a: renderNodes(nodes, hiddenDeletions), b: [...answers].filter(Boolean).join(', ') };
  });
}
