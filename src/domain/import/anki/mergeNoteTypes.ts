import { profileColumns } from '../columns/profileColumns';
import { suggestMapping } from '../columns/suggestMapping';
import type { ColumnMapping, TableRow } from '../importTable';

export interface NoteType {
  fieldNames: string[];
  rows: TableRow[];
}

function suggestFieldMapping({ fieldNames, rows }: NoteType): ColumnMapping {
  return suggestMapping(profileColumns(rows, fieldNames, 'html'));
}

/** Moves the sides and the note to the columns of `target`. The other cells fill the remaining columns in order. */
function alignCells(cells: string[], source: ColumnMapping, target: ColumnMapping): string[] {
  const sourceColumns = [source.columnA, source.columnB, source.noteColumn];
  const targetColumns = [target.columnA, target.columnB, target.noteColumn];
  const mappedCells = sourceColumns.map((column) => (column === null ? '' : cells[column]));
  const otherCells = cells.filter((_, column) => !sourceColumns.includes(column));
  const lastTargetColumn = Math.max(target.columnA, target.columnB, target.noteColumn ?? 0);
  const alignedCells: string[] = [];
  for (let column = 0; column <= lastTargetColumn || otherCells.length > 0; column += 1) {
    const mappedIndex = targetColumns.indexOf(column);
    alignedCells.push((mappedIndex === -1 ? otherCells.shift() : mappedCells[mappedIndex]) ?? '');
  }
  return alignedCells;
}

/**
 * Puts all notes into the columns of the most frequent note type, so that one mapping fits every row although each
 * note type has its sides in different fields.
 */
export function mergeNoteTypes(noteTypes: NoteType[]): NoteType & { mapping?: ColumnMapping } {
  const [mainType, ...otherTypes] = noteTypes
    .map((noteType) => ({ ...noteType, mapping: suggestFieldMapping(noteType) }))
    .sort((left, right) => right.rows.length - left.rows.length);
  if (!mainType) return { fieldNames: [], rows: [] };

  const mapping = { ...mainType.mapping };
  if (otherTypes.some((noteType) => noteType.mapping.noteColumn !== null)) {
    mapping.noteColumn ??= Math.max(mainType.fieldNames.length, mapping.columnA + 1, mapping.columnB + 1);
  }
  const otherRows = otherTypes.flatMap((noteType) =>
    noteType.rows.map((row) => ({ ...row, cells: alignCells(row.cells, noteType.mapping, mapping) })),
  );
  const rows = [...mainType.rows, ...otherRows].sort((left, right) => left.rowNumber - right.rowNumber);
  return { fieldNames: mainType.fieldNames, rows, mapping };
}
