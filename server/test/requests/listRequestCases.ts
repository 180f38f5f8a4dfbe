import { readdir } from 'node:fs/promises';

import { operations } from '../../src/routes/index.js';
import { clientEventSchema } from '../../src/schemas/events.js';
import { ALL_ROLES, type PermissionRow } from '../permissions/permissionRow.js';
import { accountCases } from './cases/account.js';
import { contentCases } from './cases/content.js';
import { fileCases } from './cases/files.js';
import { liveCases } from './cases/live.js';
import { streetMapCases } from './cases/streetMap.js';
import { getCaseTitle, type RequestCase } from './requestCase.js';

const ROW_DIRECTORY = new URL('../permissions/rows/', import.meta.url);

async function loadPermissionRows(): Promise<PermissionRow[]> {
  const modules = (await readdir(ROW_DIRECTORY)).map(
    fileName => import(new URL(fileName, ROW_DIRECTORY).href) as Promise<{ rows: PermissionRow[] }>,
  );
  return (await Promise.all(modules)).flatMap(({ rows }) => rows);
}

/** Returns no case for a row whose request never succeeds. */
function convertRow(row: PermissionRow): RequestCase[] {
  if ('scope' in row || row.allowedCode) {
    return [];
  }
  const actorName = ALL_ROLES.find(role => row.allowed.includes(role));
  return actorName ? [{ ...row, actorName }] : [];
}

/**
 * Returns the requests of the permission table and those of `cases/`, which replace a row of the
 * same title. Throws if an operation or client event has no case.
 */
export async function listRequestCases(): Promise<RequestCase[]> {
  const rowCases = (await loadPermissionRows()).flatMap(convertRow);
  const cases = [
    ...rowCases,
    ...accountCases,
    ...contentCases,
    ...fileCases,
    ...liveCases,
    ...streetMapCases,
  ];
  const missingNames = [
    ...operations.map(operation => operation.operationId),
    ...clientEventSchema.options.map(({ shape }) => shape.type.value),
  ].filter(name => !cases.some(requestCase => requestCase.name === name));
  if (missingNames.length > 0) {
    throw new Error(`test/requests/cases/ has no case for ${missingNames.join(', ')}`);
  }
  return [...new Map(cases.map(requestCase => [getCaseTitle(requestCase), requestCase])).values()];
}
