import { base32crockford } from '@scure/base';
import * as v from 'valibot';

/** Each character of Crockford's base 32 holds 5 bits, so a reference holds 100. */
const REFERENCE_LENGTH = 20;
const RANDOM_BYTE_COUNT = 13;

const BASE32_TEXT = /^[0-9A-HJKMNP-TV-Z]+$/;
const NON_ALPHANUMERIC_CHARACTER = /[^\p{L}\p{N}]/gu;
const NON_FINAL_GROUP_OF_FOUR = /.{4}(?!$)/g;

/** A purchase reference in canonical form. It is a bearer secret: whoever knows it can restore Pro. */
export const referenceSchema = v.pipe(v.string(), v.length(REFERENCE_LENGTH), v.regex(BASE32_TEXT));

export function generateReference(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return base32crockford.encode(getRandomBytes(RANDOM_BYTE_COUNT)).slice(0, REFERENCE_LENGTH);
}

/** Returns the canonical form of a typed or pasted reference, or null if `text` cannot be one. */
export function parseReference(text: string): string | null {
  const reference = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(NON_ALPHANUMERIC_CHARACTER, '')
    // The alphabet has no O, I, L or U, so each stands for the character that it resembles.
    .replaceAll('O', '0')
    .replaceAll('I', '1')
    .replaceAll('L', '1')
    .replaceAll('U', 'V');
  return v.is(referenceSchema, reference) ? reference : null;
}

/** Groups a canonical `reference` for display: 7K3M-Q0ZD-1XV8-HW4T-B9RC. */
export function formatReference(reference: string): string {
  return reference.replace(NON_FINAL_GROUP_OF_FOUR, '$&-');
}
