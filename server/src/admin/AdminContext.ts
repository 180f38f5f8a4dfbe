import type { Database } from '../db/client.js';
import type { Clock } from '../lib/clock.js';

/** The dependencies of `npm run admin`, which runs outside the server's process. */
export interface AdminContext {
  db: Database;
  clock: Clock;
  operatorName: string;
  printOutput: (text: string) => void;
  printError: (text: string) => void;
}
