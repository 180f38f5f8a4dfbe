import type { ErrorCode } from '../../src/errors.js';
import { operations } from '../../src/routes/index.js';
import type { Operation } from '../../src/routes/operation.js';
import type { TestUser } from '../TestUser.js';

export interface Reply {
  /** Absent on success. */
  errorCode?: ErrorCode;
  body?: unknown;
}

export function findOperation(operationId: string): Operation | undefined {
  return operations.find(operation => operation.operationId === operationId);
}

/** `input` holds the path parameters, and the fields of the query or body. */
export async function sendRequest(
  user: TestUser,
  { method, path, query, body, consumesFile }: Operation,
  input: object,
): Promise<Reply> {
  const fields = new Map<string, unknown>(Object.entries(input));
  const url = path.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value.toWellFormed());
  });
  const request = user.request(method, url);
  const data = Object.fromEntries(fields);
  if (consumesFile) {
    request.attach('file', data.content as Buffer, String(data.fileName));
  } else if (query && !body) {
    request.query(data);
  } else if (method !== 'get') {
    request.send(data);
  }
  const response = await request;
  return response.ok
    ? { body: response.body }
    : { errorCode: (response.body as { error: { code: ErrorCode } }).error.code };
}
