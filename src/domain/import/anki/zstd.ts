import { decompress } from 'fzstd';

// Frame layout: RFC 8878, section 3.1.1.
const FRAME_MAGIC = 0xfd2fb528;
const FRAME_DESCRIPTOR_OFFSET = 4;
const WINDOW_DESCRIPTOR_OFFSET = 5;
const DICTIONARY_ID_BYTES_BY_FLAG = [0, 1, 2, 4];
const BLOCK_HEADER_BYTES = 3;
const RUN_LENGTH_BLOCK_TYPE = 1;
const MAX_BLOCK_BYTES = 128 * 1024;
/** A window of 8 MiB. Anki uses 2 MiB. */
const MAX_WINDOW_DESCRIPTOR = 0x68;

function readFrameHeader(view: DataView): { headerByteCount: number; statedContentByteCount: number } {
  const magic = view.getUint32(0, true);
  if (magic !== FRAME_MAGIC) throw new Error(`expected zstd magic number ${FRAME_MAGIC}, got ${magic}`);
  const descriptor = view.getUint8(FRAME_DESCRIPTOR_OFFSET);
  const contentSizeFlag = descriptor >> 6;
  const singleSegmentFlag = (descriptor >> 5) & 1;

  let offset = WINDOW_DESCRIPTOR_OFFSET;
  if (singleSegmentFlag === 0) {
    const windowDescriptor = view.getUint8(offset);
    if (windowDescriptor > MAX_WINDOW_DESCRIPTOR) {
      throw new RangeError(`zstd window descriptor must be at most ${MAX_WINDOW_DESCRIPTOR}, got ${windowDescriptor}`);
    }
    offset += 1;
  }
  offset += DICTIONARY_ID_BYTES_BY_FLAG[descriptor & 0b11] ?? 0;

  const contentSizeBytes = contentSizeFlag === 0 ? singleSegmentFlag : 2 ** contentSizeFlag;
  let statedContentByteCount = 0;
  for (let byteIndex = 0; byteIndex < contentSizeBytes; byteIndex += 1) {
    statedContentByteCount += view.getUint8(offset + byteIndex) * 256 ** byteIndex;
  }
  return { headerByteCount: offset + contentSizeBytes, statedContentByteCount };
}

/** Counts every block as full, which also bounds the time: fzstd moves its whole window once per block. */
function measureBlocks(view: DataView, startOffset: number): { endOffset: number; maxContentByteCount: number } {
  let offset = startOffset;
  let maxContentByteCount = 0;
  let isLastBlock = false;
  while (!isLastBlock) {
    const blockHeader = view.getUint16(offset, true) | (view.getUint8(offset + 2) << 16);
    const blockType = (blockHeader >> 1) & 0b11;
    const blockSize = blockHeader >> 3;
    isLastBlock = (blockHeader & 1) === 1;
    maxContentByteCount += Math.max(MAX_BLOCK_BYTES, blockSize);
    offset += BLOCK_HEADER_BYTES + (blockType === RUN_LENGTH_BLOCK_TYPE ? 1 : blockSize);
  }
  return { endOffset: offset, maxContentByteCount };
}

/**
 * Returns the content of the first frame, or null if it may exceed `maxByteCount`. Throws if `compressed` is corrupt.
 * The headers are checked first, because fzstd has no output limit and allocates any size that they state.
 */
export function decompressZstd(compressed: Uint8Array, maxByteCount: number): Uint8Array | null {
  const view = new DataView(compressed.buffer, compressed.byteOffset, compressed.byteLength);
  const { headerByteCount, statedContentByteCount } = readFrameHeader(view);
  const { endOffset, maxContentByteCount } = measureBlocks(view, headerByteCount);
  if (Math.max(statedContentByteCount, maxContentByteCount) > maxByteCount) return null;
  return decompress(compressed.subarray(0, endOffset));
}
