import { ed25519 } from '@noble/curves/ed25519.js';
import { hex } from '@scure/base';
import * as v from 'valibot';

const HEX_OF_32_BYTES = /^[0-9a-f]{64}$/i;
const HEX_OF_64_BYTES = /^[0-9a-f]{128}$/i;

/** Part of the stored format: changing it invalidates every issued receipt. */
const SIGNED_MESSAGE_PREFIX = 'voice-flashcards:pro:v1:';

/** An Ed25519 signing key (seed) or public key, in hexadecimal. */
export const receiptKeySchema = v.pipe(v.string(), v.regex(HEX_OF_32_BYTES, 'must be 64 hexadecimal digits'));

/** `receiptId` is the canonical purchase reference; `signature` is its Ed25519 signature in hexadecimal. */
export const receiptSchema = v.object({ receiptId: v.string(), signature: v.string() });
export type Receipt = v.InferOutput<typeof receiptSchema>;

function encodeSignedMessage(receiptId: string): Uint8Array {
  return new TextEncoder().encode(SIGNED_MESSAGE_PREFIX + receiptId);
}

export function derivePublicKey(signingKey: string): string {
  return hex.encode(ed25519.getPublicKey(hex.decode(signingKey)));
}

export function signReceipt(receiptId: string, signingKey: string): Receipt {
  return { receiptId, signature: hex.encode(ed25519.sign(encodeSignedMessage(receiptId), hex.decode(signingKey))) };
}

/** Returns false for a malformed `signature`, and for every receipt if `publicKey` is empty or malformed. */
export function verifyReceipt({ receiptId, signature }: Receipt, publicKey: string): boolean {
  if (!v.is(receiptKeySchema, publicKey) || !HEX_OF_64_BYTES.test(signature)) return false;
  // Window size 1 skips the precomputed table, which costs more than it saves for one verification per launch.
  ed25519.Point.BASE.precompute(1);
  // ZIP 215 rules, the default, accept forged signatures under a small-order key such as an all-zero placeholder.
  const options = { zip215: false };
  return ed25519.verify(hex.decode(signature), encodeSignedMessage(receiptId), hex.decode(publicKey), options);
}
