import { base64 } from '@scure/base';
import CRC32 from 'crc-32';
import { gunzipSync, gzipSync } from 'fflate';

import type { PairDraft } from '../lists/pair';

import { parseShareFile, serializeShareFile, type SharedList, type ShareFileResult } from './shareFile';

const MAX_QR_PAYLOAD_LENGTH = 2500;

/** The gzip signature and compression method (1F 8B 08) in base64. */
const GZIP_PREFIX = 'H4sI';
/** The CRC-32 and the size of the content, 4 bytes each. */
const GZIP_TRAILER_BYTES = 8;
const MAX_DEFLATE_RATIO = 1032;
/** More pairs than usually fit in a code. */
const PROBE_PAIR_COUNT = 300;

type EncodeResult = { kind: 'payload'; payload: string } | { kind: 'too-long' };

function createPayload(list: SharedList, pairs: readonly PairDraft[]): string {
  const content = new TextEncoder().encode(serializeShareFile(list, pairs));
  // Without a modification time, a list always gives the same code.
  return base64.encode(gzipSync(content, { level: 9, mtime: 0 }));
}

export function encodeQrPayload(list: SharedList, pairs: readonly PairDraft[]): EncodeResult {
  // Growing prefixes are tried, so that refusing a long list does not compress all of it.
  for (let pairCount = PROBE_PAIR_COUNT; ; pairCount *= 2) {
    const payload = createPayload(list, pairs.slice(0, pairCount));
    if (payload.length > MAX_QR_PAYLOAD_LENGTH) return { kind: 'too-long' };
    if (pairCount >= pairs.length) return { kind: 'payload', payload };
  }
}

/** fflate verifies neither field of the gzip trailer. */
function gunzipVerified(compressed: Uint8Array): Uint8Array {
  const trailer = new DataView(compressed.slice(-GZIP_TRAILER_BYTES).buffer);
  const expectedChecksum = trailer.getInt32(0, true);
  const expectedByteCount = trailer.getUint32(4, true);
  if (expectedByteCount > compressed.length * MAX_DEFLATE_RATIO) {
    throw new RangeError(`gzip size ${expectedByteCount} is impossible for ${compressed.length} compressed bytes`);
  }
  const content = gunzipSync(compressed, { out: new Uint8Array(expectedByteCount) });
  if (content.length !== expectedByteCount || CRC32.buf(content) !== expectedChecksum) {
    throw new Error(`gzip content does not match size ${expectedByteCount} and CRC-32 ${expectedChecksum}`);
  }
  return content;
}

/** Accepts the text of any scanned code. The length limit bounds the decompressed size at under 2 MB. */
export function decodeQrPayload(payload: string): ShareFileResult {
  if (!payload.startsWith(GZIP_PREFIX) || payload.length > MAX_QR_PAYLOAD_LENGTH) return { kind: 'foreign' };
  try {
    return parseShareFile(new TextDecoder('utf-8', { fatal: true }).decode(gunzipVerified(base64.decode(payload))));
  } catch {
    return { kind: 'corrupt' };
  }
}
