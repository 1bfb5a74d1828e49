import type { ChunkTable } from './backupFile';

/** Leaves 10 MB of the largest file that the app reads for the header. */
export const MAX_BACKUP_ROW_BYTES = 140_000_000;

interface SizedChunk {
  table: ChunkTable;
  byteCount: number;
}

/**
 * Leaves out the oldest attempts of a backup that would be too large to restore. Boxes, due dates, practice days and
 * accuracy are stored with the pairs and sessions, so only the miss counts of the hardest pairs depend on them.
 */
export function limitBackupSize<Chunk extends SizedChunk>(chunks: Chunk[]): Chunk[] {
  let totalByteCount = chunks.reduce((sum, { byteCount }) => sum + byteCount, 0);
  const keptChunks: Chunk[] = [];
  for (const chunk of chunks) {
    if (chunk.table === 'attempt' && totalByteCount > MAX_BACKUP_ROW_BYTES) totalByteCount -= chunk.byteCount;
    else keptChunks.push(chunk);
  }
  if (totalByteCount > MAX_BACKUP_ROW_BYTES) {
    throw new RangeError(`pairs and sessions must take at most ${MAX_BACKUP_ROW_BYTES} bytes, got ${totalByteCount}`);
  }
  return keptChunks;
}
