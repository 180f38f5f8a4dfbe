import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';

import type { Database } from '../../db/client.js';
import type { NotificationRow } from '../../db/tables/notifications.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { listRecipients, type Recipient } from '../../repositories/notificationRecipients.js';
import { findOwnedRoom, type OwnedRoom, type RoomAccess } from '../../repositories/rooms.js';
import { findProfiles } from '../../repositories/users.js';
import type { RoomNotification } from '../../schemas/notifications.js';
import { hasPermission } from '../access/permissions.js';
import { type Addressee, type Subject, SUBJECT_TYPES } from './subjects.js';
import { truncateText } from './truncateText.js';

export const NOTIFICATION_LIFETIME_HOURS = 24;
/** Of the messages resolved together, a recipient gets the newest few and every mention. */
const MAX_PLAIN_MESSAGE_COUNT = 3;
/** These keep an APNs payload, which holds each text twice and escaped, under its 4,096 bytes. */
const MAX_TITLE_BYTE_COUNT = 120;
const MAX_BODY_BYTE_COUNT = 400;

/** One notification and everyone who gets it in exactly this form. */
export interface Delivery {
  row: NotificationRow;
  notification: RoomNotification;
  recipients: Addressee[];
}

interface Candidate {
  row: NotificationRow;
  subject: Subject;
  authorName: string;
  expiresAt: Date;
}

export function groupByRoom(rows: NotificationRow[]): [string, NotificationRow[]][] {
  const roomIds = new Set(rows.map(row => row.roomId));
  return [...roomIds].map(roomId => [roomId, rows.filter(row => row.roomId === roomId)]);
}

/** Returns the rows whose subject is still current, oldest first. */
async function loadCandidates(db: Database, room: RoomRow, rows: NotificationRow[], now: Date) {
  const authors = await findProfiles(db, [...new Set(rows.flatMap(row => row.authorId ?? []))]);
  const candidates: Candidate[] = [];
  for (const kind of new Set(rows.map(row => row.kind))) {
    const kindRows = rows.filter(row => row.kind === kind);
    const subjectIds = kindRows.map(row => row.subjectId);
    const subjects = await SUBJECT_TYPES[kind].findSubjects(db, room, subjectIds, now);
    const subjectsById = new Map(subjects.map(subject => [subject.id, subject]));
    for (const row of kindRows) {
      const subject = subjectsById.get(row.subjectId);
      const lifetimeEnd = addHours(row.createdAt, NOTIFICATION_LIFETIME_HOURS);
      const expiresAt = min([lifetimeEnd, subject?.expiresAt ?? lifetimeEnd]);
      const authorName = authors.find(({ id }) => id === row.authorId)?.displayName || 'Someone';
      if (subject && expiresAt > now) {
        candidates.push({ row, subject, authorName, expiresAt });
      }
    }
  }
  return candidates.sort((a, b) => a.row.createdAt.getTime() - b.row.createdAt.getTime());
}

function isMentioned({ subject }: Candidate, { membership }: Recipient): boolean {
  return subject.mentionedUserIds?.includes(membership.userId) ?? false;
}

/** A mention that an edit added is news even to a member who has read the message. */
function isRelevant(candidate: Candidate, recipient: Recipient): boolean {
  const { addedMentions } = candidate.row;
  return addedMentions.length > 0
    ? addedMentions.includes(recipient.membership.userId) && isMentioned(candidate, recipient)
    : (candidate.subject.isRelevantTo?.(recipient.membership) ?? true);
}

/** Keeps only the edit's row where a message has that and its original row. */
function omitSupersededRows(candidates: Candidate[]): Candidate[] {
  const isEdit = ({ row }: Candidate) => row.addedMentions.length > 0;
  const editedIds = new Set(candidates.filter(isEdit).map(({ row }) => row.subjectId));
  return candidates.filter(
    candidate => isEdit(candidate) || !editedIds.has(candidate.row.subjectId),
  );
}

function isEligible(candidate: Candidate, recipient: Recipient, access: RoomAccess): boolean {
  const { row, subject } = candidate;
  const { membership, level, blockedUserIds } = recipient;
  return (
    row.authorId !== membership.userId &&
    (level !== 'off' || row.kind === 'emergency') &&
    !blockedUserIds.some(id => id === row.authorId || id === subject.askerId) &&
    row.createdAt.getTime() >= membership.joinedAt.getTime() &&
    hasPermission(access, SUBJECT_TYPES[row.kind].permission) &&
    isRelevant(candidate, recipient)
  );
}

function selectCandidates(candidates: Candidate[], recipient: Recipient, ownedRoom: OwnedRoom) {
  const access = { ...ownedRoom, membership: recipient.membership };
  const eligible = omitSupersededRows(
    candidates.filter(candidate => isEligible(candidate, recipient, access)),
  );
  const isPlainMessage = (candidate: Candidate) =>
    candidate.row.kind === 'message' && !isMentioned(candidate, recipient);
  const plainMessages = recipient.level === 'all' ? eligible.filter(isPlainMessage) : [];
  return new Set([
    ...eligible.filter(candidate => !isPlainMessage(candidate)),
    ...plainMessages.slice(-MAX_PLAIN_MESSAGE_COUNT),
  ]);
}

function toNotification(candidate: Candidate, room: RoomRow, isMention: boolean): RoomNotification {
  const { row, subject, authorName, expiresAt } = candidate;
  const redactedBody = subject.formatRedactedBody?.(authorName);
  const roomTitle = isMention ? `Mentioned in ${room.name}` : room.name;
  return {
    id: row.id,
    kind: row.kind,
    roomId: room.id,
    subjectId: row.subjectId,
    title: truncateText(room.peerId ? authorName : roomTitle, MAX_TITLE_BYTE_COUNT),
    body: truncateText(subject.formatBody(authorName), MAX_BODY_BYTE_COUNT),
    redactedBody: redactedBody ? truncateText(redactedBody, MAX_BODY_BYTE_COUNT) : null,
    isMention,
    createdAt: row.createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}

/**
 * Decides the text and the recipients of one room's outbox rows from the present state, oldest
 * first. `userId` restricts the recipients to that user.
 */
export async function resolveDeliveries(
  db: Database,
  {
    roomId,
    rows,
    now,
    userId,
  }: { roomId: string; rows: NotificationRow[]; now: Date; userId?: string },
): Promise<Delivery[]> {
  const ownedRoom = await findOwnedRoom(db, roomId);
  if (!ownedRoom) {
    return [];
  }
  const { room } = ownedRoom;
  const candidates = await loadCandidates(db, room, rows, now);
  // With only chat to deliver, the query skips the members who want nothing but mentions.
  const mentionedUserIds = candidates.every(({ row }) => row.kind === 'message')
    ? [...new Set(candidates.flatMap(({ subject }) => subject.mentionedUserIds ?? []))]
    : undefined;
  const includesLevelOff = candidates.some(({ row }) => row.kind === 'emergency');
  const members = await listRecipients(db, roomId, { userId, mentionedUserIds, includesLevelOff });
  const selections = new Map(
    members.map(member => [member, selectCandidates(candidates, member, ownedRoom)]),
  );

  function listAddressees(candidate: Candidate, isMention: boolean): Addressee[] {
    const { addressee } = candidate.subject;
    if (addressee) {
      return !isMention && (!userId || userId === addressee.userId) ? [addressee] : [];
    }
    return members
      .filter(
        member =>
          selections.get(member)?.has(candidate) && isMentioned(candidate, member) === isMention,
      )
      .map(({ membership, pushToken }) => ({ userId: membership.userId, pushToken }));
  }

  return candidates.flatMap(candidate =>
    [true, false].flatMap(isMention => {
      const recipients = listAddressees(candidate, isMention);
      return recipients.length > 0
        ? {
            row: candidate.row,
            notification: toNotification(candidate, room, isMention),
            recipients,
          }
        : [];
    }),
  );
}
