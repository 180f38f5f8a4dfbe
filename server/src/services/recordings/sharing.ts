import { randomBytes } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import type { ServerContext } from '../../context.js';
import type { RecordingRow } from '../../db/tables/recordings.js';
import { findSharedRecording, updateRecording } from '../../repositories/recordings.js';
import type { RecordingKey, ShareLink } from '../../schemas/recordings.js';
import { publishRecordingChange, requireAudio, requireRecording } from './recordingViews.js';

export const LINK_LIFETIME_HOURS = 7 * 24;
const TOKEN_BYTES = 16;

function toShareLink({ config }: ServerContext, shareToken: string, expiresAt: Date): ShareLink {
  return { url: `${config.PUBLIC_URL}/listen/${shareToken}`, expiresAt: expiresAt.toISOString() };
}

export function getActiveShareLink(
  context: ServerContext,
  { shareToken, shareExpiresAt }: RecordingRow,
): ShareLink | null {
  return shareToken && shareExpiresAt && shareExpiresAt > context.clock.now()
    ? toShareLink(context, shareToken, shareExpiresAt)
    : null;
}

/** Replaces the earlier link, which stops working. */
export async function issueShareLink(
  context: ServerContext,
  userId: string,
  key: RecordingKey,
): Promise<ShareLink> {
  const { recording } = await requireRecording(context.db, userId, key, 'record');
  requireAudio(recording);
  const shareToken = randomBytes(TOKEN_BYTES).toString('hex');
  const shareExpiresAt = addHours(context.clock.now(), LINK_LIFETIME_HOURS);
  await updateRecording(context.db, recording.id, { shareToken, shareExpiresAt });
  publishRecordingChange(context, key);
  return toShareLink(context, shareToken, shareExpiresAt);
}

export async function revokeShareLink(
  context: ServerContext,
  userId: string,
  key: RecordingKey,
): Promise<void> {
  await requireRecording(context.db, userId, key, 'record');
  await updateRecording(context.db, key.recordingId, { shareToken: null, shareExpiresAt: null });
  publishRecordingChange(context, key);
}

/** Returns `undefined` for a token that is malformed, unknown, expired or revoked. */
export async function resolveShareToken({ clock, db }: ServerContext, shareToken: string) {
  return /^[\da-f]+$/.test(shareToken)
    ? findSharedRecording(db, shareToken, clock.now())
    : undefined;
}
