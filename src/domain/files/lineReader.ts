import type { IncomingFile } from './fileService';

const LINE_FEED_BYTE = 0x0a;

interface LineReader {
  /** Returns the next line with its line feed. Rejects if no line feed follows within `maxLineBytes`. */
  readLine: () => Promise<Uint8Array>;
  isAtEnd: () => boolean;
}

/** Holds at most `maxLineBytes` of `file` in memory. */
export function createLineReader(file: IncomingFile, maxLineBytes: number): LineReader {
  let offset = 0;
  let bufferedBytes: Uint8Array = new Uint8Array();

  async function readLine(): Promise<Uint8Array> {
    if (!bufferedBytes.includes(LINE_FEED_BYTE)) bufferedBytes = await file.readBytes(offset, maxLineBytes);
    const lineFeedIndex = bufferedBytes.indexOf(LINE_FEED_BYTE);
    if (lineFeedIndex === -1) throw new RangeError(`no line feed within ${maxLineBytes} bytes of offset ${offset}`);
    const line = bufferedBytes.subarray(0, lineFeedIndex + 1);
    bufferedBytes = bufferedBytes.subarray(line.length);
    offset += line.length;
    return line;
  }

  return { readLine, isAtEnd: () => offset === file.byteCount };
}
