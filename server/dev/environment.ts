import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const ENV_FILE_URL = new URL('../.env', import.meta.url);

type Variables = Record<string, string | undefined>;

function omitEmptyValues(variables: Variables): Variables {
  return Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
}

/** Returns the development defaults, overridden by `server/.env` and then by the shell. */
export function readDevelopmentEnvironment(
  shellVariables: Variables = process.env,
  envFilePath: string | URL = ENV_FILE_URL,
) {
  const envFileText = existsSync(envFilePath) ? readFileSync(envFilePath, 'utf8') : '';
  const variables = {
    ...omitEmptyValues(parseEnv(envFileText)),
    ...omitEmptyValues(shellVariables),
  };
  const { HOST = '127.0.0.1', PORT = '3000' } = variables;
  return {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/squelch_dev',
    HOST,
    PUBLIC_URL: `http://${HOST}:${PORT}`,
    RELAY_BIND_ADDRESS: HOST,
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'no-reply@squelch.test',
    MEDIA_DIRECTORY: '.data/media',
    LOG_LEVEL: 'warn',
    ...variables,
  };
}
