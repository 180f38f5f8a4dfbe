import { subHours } from 'date-fns/subHours';

import type { ServerContext } from '../../context.js';
import { deleteReceiptsBefore } from '../../repositories/turnReceipts.js';

export const RECEIPT_RETENTION_HOURS = 12;

/** Turn receipts from before the returned time have expired. */
export function getReceiptCutoff(now: Date): Date {
  return subHours(now, RECEIPT_RETENTION_HOURS);
}

export function deleteExpiredReceipts({ clock, db }: ServerContext): Promise<void> {
  return deleteReceiptsBefore(db, getReceiptCutoff(clock.now()));
}
