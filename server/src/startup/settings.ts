import { config as loadDotenv } from 'dotenv';
import { z } from 'zod';

import { CommandError } from './command';

export const DEFAULT_JOB_CONCURRENCY = 4;

/** Exceeds the 30 s timeout of a provider's answer, so that a send in flight is recorded. */
export const DEFAULT_SHUTDOWN_TIMEOUT_SECONDS = 40;

const HTTP_PROTOCOL_PATTERN = /^https?$/;

/** Each error message completes the sentence "Set NAME to". */
export const productionSettingsSchema = z.object({
  DATABASE_URL: z
    .string('a PostgreSQL URL, such as postgres://user:password@localhost/dueleaf')
    .regex(/^postgres(ql)?:\/\//),
  PUBLIC_URL: z
    .url({
      protocol: HTTP_PROTOCOL_PATTERN,
      abort: true,
      error: 'the origin at which debtors reach this server, such as https://dueleaf.example.com',
    })
    .refine((url) => new URL(url).pathname === '/', 'an origin without a path')
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'an SMTP URL, such as smtps://user:password@mail.example.com',
  }),
  EMAIL_FROM: z.string('the sender, such as "Dueleaf <reminders@example.com>"').includes('@'),
  STORAGE_DIRECTORY: z.string('the directory for uploaded files, such as /var/lib/dueleaf'),
  STORAGE_RESERVE_MB: z.coerce.number('a whole number of megabytes').int().min(0).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('a port number from 0 to 65535').int().min(0).max(65_535).default(3000),
  SMS_GATEWAY_URL: z
    .url({ protocol: HTTP_PROTOCOL_PATTERN, error: "the URL of Kannel's /cgi-bin/sendsms" })
    .optional(),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((ids) => ids.split(',').map((id) => id.trim()))
    .optional(),
  FACEBOOK_APP_ID: z.string().optional(),
  FACEBOOK_APP_SECRET: z.string().optional(),
  SUPPORT_EMAIL: z.email('an email address, such as support@example.com').optional(),
  DEFAULT_PLAN: z.enum(['free', 'pro'], 'free or pro').default('free'),
  RATES_FILE: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
  JOB_CONCURRENCY: z.coerce
    .number('an integer from 1 to 100')
    .int()
    .min(1)
    .max(100)
    .default(DEFAULT_JOB_CONCURRENCY),
  SHUTDOWN_TIMEOUT_SECONDS: z.coerce
    .number('an integer from 1 to 3600')
    .int()
    .min(1)
    .max(3600)
    .default(DEFAULT_SHUTDOWN_TIMEOUT_SECONDS),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
});

/** Reads the environment, then `.env` in the working directory. An empty value counts as unset. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  loadDotenv({ quiet: true });
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');

  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `Set ${issue.path.join()} to ${issue.message}`,
    );
    throw new CommandError(lines.join('\n'));
  }
  return result.data;
}
