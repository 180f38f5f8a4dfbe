import { Writable } from 'node:stream';

import { createLogger } from '../../src/lib/logger.js';

/** Returns a logger whose errors a test can read. */
export function createErrorLog() {
  const lines: string[] = [];
  const destination = new Writable({
    write(line: Buffer, _encoding, callback) {
      lines.push(line.toString());
      callback();
    },
  });
  return { logger: createLogger('error', destination), takeErrors: () => lines.splice(0) };
}
