import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

/** Test runners compile TypeScript only in their own process, so a relay worker needs tsx. */
export const relayWorkerExecArgv = [
  '--import',
  pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
];
