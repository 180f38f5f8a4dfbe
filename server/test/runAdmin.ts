import { runAdminCommand } from '../src/admin/runAdminCommand.js';
import type { Database } from '../src/db/client.js';
import { systemClock } from '../src/lib/clock.js';

/** Runs `npm run admin` in this process. Like the real one, it shares only `db` with the server. */
export async function runAdmin(db: Database, args: string[], clock = systemClock) {
  const lines: string[] = [];
  const printText = (text: string) => lines.push(text);
  const exitCode = await runAdminCommand(args, {
    db,
    clock,
    operatorName: 'operator',
    printOutput: printText,
    printError: printText,
  });
  return { exitCode, output: lines.join('\n') };
}
