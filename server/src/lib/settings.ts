import { resolve } from 'node:path';
import * as z from 'zod';
import { StartupError } from './startup-error';

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isAddressOrRange = (text: string): boolean => addressOrRange.safeParse(text).success && !text.endsWith('/0');

const environment = z.object({
  PORT: z.coerce.number('must be a port number, from 0 to 65535').int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http or https address' })
    .transform((address) => address.replace(/\/+$/, ''))
    .optional(),
  DATA_DIR: z
    .string()
    .default('./data')
    .transform((folder) => resolve(folder)),
  IN_MEMORY: z.stringbool('must be 1 or 0').default(false),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_TIMEOUT_SECONDS: z.coerce.number('must be a number of seconds, from 1 to 3600').min(1).max(3600).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/, 'must be a mail address')
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((each) => each.trim()))
    .refine((list) => list.every(isAddressOrRange), 'must be IP addresses or CIDR ranges, with commas between')
    .optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  RATE_LIMITS: z.stringbool('must be on or off').default(true),
  PRIVACY_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const BUCKET_SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const consistentEnvironment = environment
  .refine((settings) => new Set(BUCKET_SETTINGS.map((name) => !settings[name])).size === 1, {
    path: ['S3_ENDPOINT'],
    error: `set all or none of ${BUCKET_SETTINGS.join(', ')}`,
  })
  .refine((settings) => !(settings.IN_MEMORY && settings.DATABASE_URL), {
    path: ['IN_MEMORY'],
    error: 'cannot be combined with DATABASE_URL',
  });

export type Settings = z.infer<typeof environment>;

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = consistentEnvironment.safeParse(given);
  if (error)
    throw new StartupError(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  return data;
}
