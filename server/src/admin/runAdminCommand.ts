import { Command, CommanderError } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';

import { addChangeCommands } from './addChangeCommands.js';
import { addListCommands } from './addListCommands.js';
import type { AdminContext } from './AdminContext.js';
import { AdminError } from './AdminError.js';
import { escapeText } from './terminalText.js';

/** Returns the exit code. */
export async function runAdminCommand(args: string[], context: AdminContext): Promise<number> {
  const { printError, printOutput } = context;
  const program = new Command('npm run admin --')
    .description('Operator commands for a Squelch server. See docs/operations.md.')
    .configureOutput({
      writeOut: text => printOutput(text.trimEnd()),
      writeErr: text => printError(text.trimEnd()),
    })
    .showHelpAfterError('Add --help for the usage.')
    .exitOverride();
  addListCommands(program, context);
  addChangeCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (error instanceof AdminError) {
      printError(`error: ${escapeText(error.message)}`);
      return error.exitCode;
    }
    if (error instanceof DrizzleQueryError) {
      const reason = escapeText(error.cause?.message || 'no connection');
      printError(
        `error: The database failed: ${reason}. Check DATABASE_URL, and that "npm run migrate" has run.`,
      );
      return 1;
    }
    throw error;
  }
}
