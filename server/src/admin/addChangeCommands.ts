import { setTimeout as sleep } from 'node:timers/promises';

import type { Command } from 'commander';
import { addSeconds } from 'date-fns/addSeconds';

import type { OperatorCommand } from '../db/tables/operatorLog.js';
import { getOperatorLogEntry, type OperatorLogDetails } from '../repositories/operatorLog.js';
import { submitOperatorCommand } from '../services/operator/commandQueue.js';
import type { AdminContext } from './AdminContext.js';
import { AdminError } from './AdminError.js';
import {
  parseLastDay,
  parsePaidTier,
  requireAccount,
  requireOpenReport,
  requireRoom,
  requireSuspendedEmailHash,
} from './arguments.js';
import { formatLogEntry } from './records.js';

const RESULT_TIMEOUT_SEC = 10;
const POLL_INTERVAL_MS = 50;
const PENDING_EXIT_CODE = 2;

const ACCOUNT_COMMANDS = [
  ['suspend', 'disconnect an account, and refuse its requests and sign-ins'],
  ['restore', 'end a suspension'],
  ['revoke-sessions', 'sign an account out; it can sign in again'],
  ['revoke-plan', 'end a granted plan now'],
] as const;

const ROOM_COMMANDS = [
  ['hide-room', 'remove a room from Discover, and keep its hosts from listing it'],
  ['unlock-room', 'let the hosts list a room again after hide-room'],
] as const;

interface ChangeOptions {
  note?: string;
  yes?: boolean;
}

async function waitForResult(
  { db, clock }: AdminContext,
  entryId: number,
): Promise<OperatorLogDetails> {
  for (;;) {
    const details = await getOperatorLogEntry(db, entryId);
    const { createdAt, finishedAt } = details.entry;
    if (finishedAt || clock.now() >= addSeconds(createdAt, RESULT_TIMEOUT_SEC)) {
      return details;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** A running server applies these commands, because only it can reach open sockets and media. */
export function addChangeCommands(program: Command, context: AdminContext): void {
  const { db, clock, operatorName, printOutput } = context;

  async function runChange(command: OperatorCommand, { note }: ChangeOptions, userId?: string) {
    const entry = { command, userId, operatorName, note, createdAt: clock.now() };
    const details = await waitForResult(context, await submitOperatorCommand(db, entry));
    printOutput(formatLogEntry(details));
    if (details.entry.errorMessage) {
      throw new AdminError('The server could not apply the command.');
    }
    if (!details.entry.finishedAt) {
      throw new AdminError(
        `No server applied the command within ${RESULT_TIMEOUT_SEC} s. It stays queued, and a server applies it as soon as one runs. "log" shows the result.`,
        PENDING_EXIT_CODE,
      );
    }
  }

  function addCommand(name: OperatorCommand['name'], description: string): Command {
    return program
      .command(name)
      .description(description)
      .option('--note <text>', 'the reason, for the log');
  }

  program.commandsGroup('Change:');

  addCommand('resolve-report', 'close a report and erase its copy of the content')
    .argument('<report>', 'a report id')
    .action(async (input: string, options: ChangeOptions) => {
      const report = await requireOpenReport(db, input);
      await runChange({ name: 'resolve-report', reportId: report.id }, options);
    });

  for (const [name, description] of ACCOUNT_COMMANDS) {
    addCommand(name, description)
      .argument('<account>', 'an email or an account id')
      .action(async (input: string, options: ChangeOptions) => {
        await runChange({ name }, options, (await requireAccount(db, input)).id);
      });
  }

  addCommand('restore-email', 'let the email of a deleted, suspended account sign in again')
    .argument('<email>')
    .action(async (input: string, options: ChangeOptions) => {
      const emailHash = await requireSuspendedEmailHash(db, input);
      await runChange({ name: 'restore-email', emailHash }, options);
    });

  addCommand('grant-plan', 'give an account a plan without a store, replacing an earlier grant')
    .argument('<account>', 'an email or an account id')
    .argument('<plan>', 'pro or premium')
    .argument('<date...>', "the last day, as YYYY-MM-DD, in the account's time zone")
    .action(async (input: string, plan: string, dateWords: string[], options: ChangeOptions) => {
      const user = await requireAccount(db, input);
      const tier = parsePaidTier(plan);
      const expiresAt = parseLastDay(dateWords.join(' '), user.timeZone, clock.now()).toISOString();
      await runChange({ name: 'grant-plan', tier, expiresAt }, options, user.id);
    });

  for (const [name, description] of ROOM_COMMANDS) {
    addCommand(name, description)
      .argument('<room>', 'a room id')
      .action(async (input: string, options: ChangeOptions) => {
        const room = await requireRoom(db, input);
        await runChange({ name, roomId: room.id, roomName: room.name }, options);
      });
  }

  addCommand('delete-room', 'erase a room and everything in it, except its open reports')
    .argument('<room>', 'a room id')
    .option('--yes', 'confirm the deletion, which cannot be undone')
    .action(async (input: string, options: ChangeOptions) => {
      const room = await requireRoom(db, input);
      if (!options.yes) {
        throw new AdminError(`Deleting "${room.name}" cannot be undone. Add --yes to confirm.`);
      }
      await runChange({ name: 'delete-room', roomId: room.id, roomName: room.name }, options);
    });
}
