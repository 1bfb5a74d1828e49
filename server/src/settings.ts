import { isIP } from 'node:net';

import * as v from 'valibot';

import { derivePublicKey, receiptKeySchema } from '../../src/domain/purchase/receipt';

/** The signing key of this public key is in the repository, so anyone can forge its receipts. */
const DEVELOPMENT_PUBLIC_KEY = '8d4abe074fef9229d3b441dfea4f98f805b1a2b3a06ae645810efece77fd5044';

export const DEFAULT_PORT = 8787;
export const DEFAULT_RATE_LIMIT_PER_MINUTE = 60;
const MAX_PORT = 65_535;

const POSTGRES_URL = /^postgres(ql)?:\/\//;
const HTTP_URL = /^https?:\/\/[^\s?#]+$/;
const STRIPE_SECRET_OR_RESTRICTED_KEY = /^(sk|rk)_\w+$/;
const TRAILING_SLASH = /\/$/;
const CIDR_PREFIX_LENGTH = /\/\d+$/;

function isAddressList(text: string): boolean {
  return text.split(',').every((entry) => isIP(entry.trim().replace(CIDR_PREFIX_LENGTH, '')) !== 0);
}

// Each check has its own message, because valibot's default messages quote the value, which may be a secret.
const integerSchema = v.pipe(v.string(), v.digits('must be a non-negative integer'), v.transform(Number));

const environmentSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(POSTGRES_URL, 'must be a postgres:// URL')),
    RECEIPT_SIGNING_KEY: v.pipe(
      receiptKeySchema,
      v.check((key) => derivePublicKey(key) !== DEVELOPMENT_PUBLIC_KEY, 'must not be the development key'),
    ),
    STRIPE_SECRET_KEY: v.pipe(v.string(), v.regex(STRIPE_SECRET_OR_RESTRICTED_KEY, 'must be an sk_ or rk_ key')),
    PUBLIC_URL: v.pipe(v.string(), v.regex(HTTP_URL, 'must be an http(s):// URL without a query')),
    HOST: v.optional(v.string(), '127.0.0.1'),
    PORT: v.optional(v.pipe(integerSchema, v.maxValue(MAX_PORT, `must be at most ${MAX_PORT}`)), String(DEFAULT_PORT)),
    RATE_LIMIT_PER_MINUTE: v.optional(
      v.pipe(integerSchema, v.minValue(1, 'must be at least 1')),
      String(DEFAULT_RATE_LIMIT_PER_MINUTE),
    ),
    TRUSTED_PROXIES: v.optional(v.pipe(v.string(), v.check(isAddressList, 'must list IP addresses or CIDR ranges'))),
  },
  'is not set',
);

interface Settings {
  databaseUrl: string;
  receiptSigningKey: string;
  stripeSecretKey: string;
  /** Has no trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  rateLimitPerMinute: number;
  trustedProxies: string | undefined;
}

/** Throws an error that names each missing or invalid variable, but never its value. A blank variable is missing. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const nonBlankEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = v.safeParse(environmentSchema, Object.fromEntries(nonBlankEntries), { abortPipeEarly: true });
  if (!result.success) {
    throw new Error(result.issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`).join('; '));
  }

  return {
    databaseUrl: result.output.DATABASE_URL,
    receiptSigningKey: result.output.RECEIPT_SIGNING_KEY,
    stripeSecretKey: result.output.STRIPE_SECRET_KEY,
    publicUrl: result.output.PUBLIC_URL.replace(TRAILING_SLASH, ''),
    host: result.output.HOST,
    port: result.output.PORT,
    rateLimitPerMinute: result.output.RATE_LIMIT_PER_MINUTE,
    trustedProxies: result.output.TRUSTED_PROXIES,
  };
}
