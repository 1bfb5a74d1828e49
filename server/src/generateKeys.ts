import { ed25519 } from '@noble/curves/ed25519.js';
import { hex } from '@scure/base';

const { secretKey, publicKey } = ed25519.keygen();

console.log(`RECEIPT_SIGNING_KEY=${hex.encode(secretKey)}`);
console.log(`EXPO_PUBLIC_RECEIPT_PUBLIC_KEY=${hex.encode(publicKey)}`);
