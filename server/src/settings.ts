import { createPublicKey } from 'node:crypto';
import { z } from 'zod';
import { RECEIPT } from './services/billing';

/** A fault that the operator can fix, with a message that says how. */
export class OperatorError extends Error {}

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

const addressRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const receiptKey = z.string().transform((pem, context) => {
  const message = 'must be a P-256 public key in PEM form';
  try {
    // Many hosts keep a setting on one line.
    const key = createPublicKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails?.namedCurve !== RECEIPT.curve) {
      context.addIssue(`${message}, and this is another kind of key`);
    }
    return key;
  } catch {
    context.addIssue(message);
    return z.NEVER;
  }
});

export const databaseSettings = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be PostgreSQL's address, like postgres://topoff:password@localhost:5432/topoff",
  }),
});

export const serverSettings = databaseSettings.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be a mail server's address, like smtps://user:password@mail.example.com",
  }),
  RECEIPT_PUBLIC_KEY: receiptKey.optional(),
  MAIL_FROM: z.email('must be an email address, like hello@example.com').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(4000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      list => list.every(entry => addressRange.safeParse(entry).success),
      'must list IP addresses or ranges, like 10.0.0.0/8,127.0.0.1',
    )
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  RATE_LIMIT_FACTOR: wholeNumber(1, 1_000_000).default(1),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
});

/** Reports every bad setting at once, without quoting a value. An empty one counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new OperatorError(
      result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
    );
  }
  return result.data;
}
