import { isIP } from 'node:net';
import * as z from 'zod';
import { OperatorError } from '../core/operatorError';
import type { Mode } from '../core/settings';

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL like ${example}`, abort: true });

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z.enum(values, { error: `must be one of: ${values.join(', ')}` });

const listOf = (isItem: (item: string) => boolean, items: string) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((list) => list.every(isItem), `must be ${items}, separated by commas`);

function isAddressOrRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  const version = isIP(address);
  return version > 0 && Number(bits) > 0 && Number(bits) <= (version === 4 ? 32 : 128);
}

// Not `z.url`, which refuses the form that names a socket: postgres:///nightlife?host=/run/postgresql
const databaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must be a URL like postgres://user:password@host/nightlife');

const everyMode = z.object({
  PORT: wholeNumber(0, 65_535).default(4000),
  LOG_LEVEL: oneOf(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  EXPO_PUBLIC_SENTRY_DSN: url(/^https?$/, 'https://key@sentry.example.com/1').optional(),
  CALLS_PER_MINUTE: wholeNumber(1, 1e9).optional(),
});

const serve = everyMode.extend({
  HOST: z.string().optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: databaseUrl.optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 1000).optional(),
  PUBLIC_URL: url(/^https?$/, 'https://nightlife.example.com')
    .transform((text) => new URL(text))
    .refine(({ href, origin }) => href === `${origin}/`, 'must have no path')
    .transform(({ origin }) => origin)
    .optional(),
  TRUSTED_PROXIES: listOf(isAddressOrRange, 'addresses or ranges like 10.0.0.0/8').optional(),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  PAYMENTS: oneOf(['local']).optional(),
  SMS_WEBHOOK_URL: url(/^https?$/, 'https://sms.example.com/send').optional(),
  SMS_WEBHOOK_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', { error: 'must hold an e-mail address' }).optional(),
  S3_URL: url(/^https?$/, 'https://s3.example.com/bucket').optional(),
  S3_REGION: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  APPLE_APP_IDS: listOf((id) => /^\w{10}\.[\w.-]+$/.test(id), 'ids like TEAM.bundle').optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a name like com.example.nightlife')
    .optional(),
  ANDROID_FINGERPRINTS: listOf(
    (fingerprint) => /^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i.test(fingerprint),
    'SHA-256 fingerprints like 14:6D:…',
  ).optional(),
});

export type Environment = z.infer<typeof serve>;
type Name = keyof Environment;

/** The demo and the stand-in never see a real database, sender or bucket that the shell names. */
const schemas: Record<Mode, z.ZodType<Environment>> = {
  serve,
  demo: everyMode.extend({ DATA_DIR: serve.shape.DATA_DIR }),
  'stand-in': everyMode
    .extend({ STAND_IN_DATABASE_URL: databaseUrl.optional() })
    .transform(({ STAND_IN_DATABASE_URL: DATABASE_URL, ...rest }) => ({ ...rest, DATABASE_URL })),
};

export const settingNames = [...Object.keys(serve.shape), 'STAND_IN_DATABASE_URL'];

const SET_TOGETHER: Name[][] = [
  ['SMS_WEBHOOK_URL', 'SMS_WEBHOOK_SECRET'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ['ANDROID_PACKAGE', 'ANDROID_FINGERPRINTS'],
];

function missingPartners(environment: Environment): string[] {
  return SET_TOGETHER.flatMap((names) => {
    const given = names.find((name) => environment[name]);
    const missing = given ? names.filter((name) => !environment[name]) : [];
    return missing.map((name) => `${name} must be set along with ${given}`);
  });
}

/** Values are never repeated, since most of them are secrets. */
function refuse(problems: string[]): void {
  if (problems.length) throw new OperatorError(problems.map((it) => `${it}.`).join('\n'));
}

/** Checks every setting that the mode reads, and reports all that are wrong at once. */
export function readEnvironment(mode: Mode, variables = process.env): Environment {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = schemas[mode].safeParse(Object.fromEntries(given));
  refuse([...new Set(error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`))]);
  const environment = data as Environment;
  refuse(missingPartners(environment));
  return environment;
}

const isLoopback = (host: string) => /^(localhost|::1|127(\.\d+){3})$/.test(host);

/** Whether only someone at this machine can call the server. */
export const isPrivate = ({ HOST = 'localhost', PUBLIC_URL, TRUSTED_PROXIES }: Environment) =>
  isLoopback(HOST) && !PUBLIC_URL && !TRUSTED_PROXIES;

/** Without a sender, codes are printed, which only a private server may do. */
export function requireSmsUnlessPrivate(environment: Environment): void {
  if (isPrivate(environment) || environment.SMS_WEBHOOK_URL) return;
  refuse([
    'SMS_WEBHOOK_URL must be set when HOST, PUBLIC_URL or TRUSTED_PROXIES lets others reach the server',
  ]);
}
