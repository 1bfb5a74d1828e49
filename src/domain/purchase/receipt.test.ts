import { DEV_RECEIPT_PUBLIC_KEY, DEV_RECEIPT_SIGNING_KEY } from '../../../dev/fakes/devReceiptKeys';
import { publicKey, receipt } from '../../../test/fixtures/receipt-v1.json';

import { derivePublicKey, signReceipt, verifyReceipt } from './receipt';

test('a stored version 1 receipt verifies', () => {
  expect(verifyReceipt(receipt, publicKey)).toBe(true);
});

test('a new receipt verifies with the public key of its signing key', () => {
  const signingKey = '17'.repeat(32);

  expect(verifyReceipt(signReceipt(receipt.receiptId, signingKey), derivePublicKey(signingKey))).toBe(true);
});

test('the dev public key belongs to the dev signing key', () => {
  expect(derivePublicKey(DEV_RECEIPT_SIGNING_KEY)).toBe(DEV_RECEIPT_PUBLIC_KEY);
});

test.each([
  ['another receipt ID', { receiptId: 'ZZZZZZZZZZZZZZZZZZZZ' }],
  ['an unpaired surrogate as its ID', { receiptId: '\ud800' }],
  ['a signature of the dev key', signReceipt(receipt.receiptId, DEV_RECEIPT_SIGNING_KEY)],
  ['an all-zero signature', { signature: '00'.repeat(64) }],
  ['an out-of-range signature', { signature: 'ff'.repeat(64) }],
  ['a truncated signature', { signature: receipt.signature.slice(2) }],
  ['a non-hexadecimal signature', { signature: 'zz'.repeat(64) }],
  ['an empty signature', { signature: '' }],
])('a receipt with %s is invalid', (_description, changes) => {
  expect(verifyReceipt({ ...receipt, ...changes }, publicKey)).toBe(false);
});

test.each(['', 'not a key', 'ff'.repeat(32)])('the public key "%s" verifies no receipt', (malformedKey) => {
  expect(verifyReceipt(receipt, malformedKey)).toBe(false);
});

test('an all-zero public key does not verify an all-zero signature', () => {
  expect(verifyReceipt({ ...receipt, signature: '00'.repeat(64) }, '00'.repeat(32))).toBe(false);
});

describe('without the globals that Hermes lacks', () => {
  const { crypto, Buffer } = Object.getOwnPropertyDescriptors(globalThis);

  beforeEach(() => {
    Object.defineProperties(globalThis, { crypto: { value: undefined }, Buffer: { value: undefined } });
    jest.resetModules();
  });
  afterEach(() => Object.defineProperties(globalThis, { crypto, Buffer }));

  test('a receipt verifies', () => {
    const reloadedModule = jest.requireActual('./receipt');

    expect(reloadedModule.verifyReceipt(receipt, publicKey)).toBe(true);
  });

  test('the dev key signs', () => {
    const reloadedModule = jest.requireActual('./receipt');

    const devReceipt = reloadedModule.signReceipt(receipt.receiptId, DEV_RECEIPT_SIGNING_KEY);

    expect(verifyReceipt(devReceipt, DEV_RECEIPT_PUBLIC_KEY)).toBe(true);
  });
});
