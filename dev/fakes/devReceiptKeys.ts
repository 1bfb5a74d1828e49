/** Public by design. The production server refuses to start with it, and only the dev entry trusts its receipts. */
export const DEV_RECEIPT_SIGNING_KEY = 'de'.repeat(32);

export const DEV_RECEIPT_PUBLIC_KEY = '8d4abe074fef9229d3b441dfea4f98f805b1a2b3a06ae645810efece77fd5044';
