const GAP = '___';

const DELETION_START_PATTERN = /\{\{c\d[\d,]*::/;
/** The start of a deletion with its numbers, or the end of one with its hint. */
const DELETION_MARKER_PATTERN = /\{\{c(\d[\d,]*)::|(?:::((?:(?!\{\{c\d).)*?))?\}\}/g;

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
  for (const match of text.matchAll(DELETION_MARKER_PATTERN)) {
    const [marker, numbers, hint] = match;
    const parent = openDeletions.at(-1);
    const siblings = parent?.content ?? nodes;
    siblings.push(text.slice(textIndex, match.index));
    textIndex = match.index + marker.length;
    if (numbers) {
      const deletion: Deletion = { numbers: numbers.split(',').map(Number), content: [] };
      siblings.push(deletion);
      deletions.push(deletion);
      openDeletions.push(deletion);
    } else if (parent) {
      parent.hint = hint;
      openDeletions.pop();
    } else {
      nodes.push(marker);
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

/** Returns one pair per deletion number: the text with gaps, and the deleted text. Deletions may be nested. */
export function expandCloze(text: string): { a: string; b: string }[] {
  const { nodes, deletions } = parseCloze(text);
  const numbers = [...new Set(deletions.flatMap((deletion) => deletion.numbers))].sort((left, right) => left - right);
  return numbers.map((number) => {
    const hiddenDeletions = deletions.filter((deletion) => deletion.numbers.includes(number));
    const answers = new Set(hiddenDeletions.map((deletion) => renderNodes(deletion.content, []).trim()));
    return { a: renderNodes(nodes, hiddenDeletions), b: [...answers].filter(Boolean).join(', ') };
  });
}
