import { z } from 'zod';

import { DEFAULT_POOL_SIZE } from './db/client.js';

const fingerprintListSchema = z
  .string()
  .transform(list => list.split(',').map(fingerprint => fingerprint.trim().toUpperCase()))
  .pipe(
    z.array(
      z
        .string()
        .regex(
          /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
          'Expected 32 hexadecimal bytes separated by colons',
        ),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  MEDIA_DIRECTORY: z.string().min(1),

  // The job queue keeps four of the pool's connections for LISTEN.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(8).default(DEFAULT_POOL_SIZE),
  MEDIA_RESERVE_MB: z.coerce.number().int().min(0).default(1024),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  NATS_URL: z
    .url({ protocol: /^(nats|tls)$/, hostname: /./, error: 'Expected one nats:// or tls:// URL' })
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: z.coerce.number().int().min(0).max(65_535).optional(),

  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),

  APP_STORE_KEY_FILE: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_APP_ID: z.coerce.number().int().optional(),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  APP_STORE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
  PLAY_STORE_KEY_FILE: z.string().optional(),

  AI_PROVIDER_NAME: z.string().optional(),
  LANGUAGE_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  LANGUAGE_MODEL_NAME: z.string().default('default'),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  TRANSCRIBER_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRANSCRIBER_MODEL_NAME: z.string().default('default'),
  TRANSCRIBER_API_KEY: z.string().optional(),
  TRANSCRIBER_LANGUAGE: z.string().optional(),
  AI_TIMEOUT_SEC: z.coerce.number().positive().max(300).default(120),
  EXPORT_SIGNING_KEY_FILE: z.string().optional(),

  STREET_MAP_FILE: z.string().optional(),
  STREET_MAP_WORKER_COUNT: z.coerce.number().int().min(1).max(64).default(2),
  STREET_MAP_CACHE_MB: z.coerce.number().int().min(1).default(256),

  OPERATOR_EMAIL: z.email().optional(),

  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),

  TURN_URLS: z
    .string()
    .transform(urls => urls.split(',').map(url => url.trim()))
    .pipe(z.array(z.string().regex(/^turns?:/, 'Expected a turn: or turns: URL')))
    .optional(),
  TURN_SECRET: z.string().optional(),

  RELAY_BIND_ADDRESS: z.ipv4().default('0.0.0.0'),
  RELAY_PUBLIC_ADDRESS: z.ipv4().optional(),
  RELAY_FIRST_PORT: z.coerce.number().int().min(1).max(64_000).optional(),
  RELAY_WORKER_COUNT: z.coerce.number().int().min(1).max(64).default(2),
  RELAY_EDGE_WORKER_COUNT: z.coerce.number().int().min(1).max(64).default(2),
  RELAY_MAX_VIEWERS_PER_EDGE: z.coerce.number().int().min(0).default(250),
});

export type Config = z.infer<typeof environmentSchema>;

/** Validates `environment`. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
