import { type Command, Option } from 'commander';

import { NIL_UUID } from '../db/preparedQuery.js';
import type { RoomRow } from '../db/tables/rooms.js';
import { countActiveMembers } from '../repositories/memberships.js';
import { listOperatorLog } from '../repositories/operatorLog.js';
import { listAllReports } from '../repositories/reports.js';
import { listRoomsOfOwner, searchPublicRooms } from '../repositories/rooms.js';
import type { AdminContext } from './AdminContext.js';
import { parseLimit, requireAccount } from './arguments.js';
import { formatAccount, formatLogEntry, formatReport, formatRoom } from './records.js';

const DEFAULT_LIMIT = 20;

interface ListOptions {
  limit: number;
  all?: boolean;
}

/** These commands only read the database, so they need no running server. */
export function addListCommands(program: Command, { db, printOutput }: AdminContext): void {
  const limitOption = new Option('--limit <count>', 'the number of entries to show')
    .argParser(parseLimit)
    .default(DEFAULT_LIMIT);

  /** `records` has more than `limit` items if there are more to show. */
  function printRecords(records: string[], limit: number, emptyText: string): void {
    printOutput(records.slice(0, limit).join('\n\n') || emptyText);
    if (records.length > limit) {
      printOutput(`\nThese are the newest ${limit}. Raise --limit to see more.`);
    }
  }

  async function formatRooms(rooms: RoomRow[]): Promise<string[]> {
    const memberCounts = await countActiveMembers(
      db,
      rooms.map(room => room.id),
    );
    return rooms.map(room => formatRoom(room, memberCounts.get(room.id) ?? 0));
  }

  program.commandsGroup('Look up:');

  program
    .command('reports')
    .description('list the open reports, newest first')
    .option('--all', 'include the resolved reports')
    .addOption(limitOption)
    .action(async ({ all = false, limit }: ListOptions) => {
      const reports = await listAllReports(db, { includesResolved: all, limit: limit + 1 });
      printRecords(reports.map(formatReport), limit, all ? 'No reports.' : 'No open reports.');
    });

  program
    .command('account')
    .description('show an account and the rooms that it owns')
    .argument('<account>', 'an email or an account id')
    .action(async (input: string) => {
      const user = await requireAccount(db, input);
      const rooms = await formatRooms(await listRoomsOfOwner(db, user.id));
      printOutput([formatAccount(user), ...rooms].join('\n\n'));
    });

  program
    .command('rooms')
    .description('list the rooms in Discover, newest first')
    .argument('[words...]', 'words of the name')
    .addOption(limitOption)
    .action(async (words: string[], { limit }: ListOptions) => {
      const rows = await searchPublicRooms(db, {
        viewerId: NIL_UUID,
        query: words.join(' '),
        before: undefined,
        limit: limit + 1,
      });
      printRecords(await formatRooms(rows.map(row => row.room)), limit, 'No rooms found.');
    });

  program
    .command('log')
    .description('list the changes made with these commands, newest first')
    .addOption(limitOption)
    .action(async ({ limit }: ListOptions) => {
      const entries = await listOperatorLog(db, limit + 1);
      printRecords(entries.map(formatLogEntry), limit, 'The log is empty.');
    });
}
