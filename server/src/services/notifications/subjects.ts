import { addMinutes } from 'date-fns/addMinutes';

import type { Database } from '../../db/client.js';
import type { MessageRow } from '../../db/tables/messages.js';
import type { MembershipRow, RoomRow } from '../../db/tables/rooms.js';
import type { ScheduledEventRow } from '../../db/tables/scheduledEvents.js';
import { findPendingInvites } from '../../repositories/addressedInvites.js';
import { listRoomEmergencies } from '../../repositories/emergencies.js';
import * as subjectRepository from '../../repositories/notificationSubjects.js';
import type { OwnedRoom } from '../../repositories/rooms.js';
import { type MediaFile, omitPosters } from '../../schemas/files.js';
import type { NotificationKind } from '../../schemas/notifications.js';
import type { Permission } from '../../schemas/permissions.js';
import { getAiDenial } from '../access/aiAccess.js';

/** A phone that was unreachable for longer is not told of the call, which has probably ended. */
const CALL_LIFETIME_MINUTES = 30;

export interface Addressee {
  userId: string;
  pushToken: string | null;
}

/** The current state of what a notification refers to. */
export interface Subject {
  id: string;
  formatBody: (authorName: string) => string;
  /** Set if the body holds text that must not be visible after `expiresAt`. */
  formatRedactedBody?: (authorName: string) => string;
  expiresAt?: Date;
  mentionedUserIds?: string[];
  /** The user whom the assistant answers. A block treats that user as the author. */
  askerId?: string | null;
  isRelevantTo?: (membership: MembershipRow) => boolean;
  /** Someone outside the room, who is notified instead of its members. */
  addressee?: Addressee;
}

interface SubjectType {
  /** What a member needs in order to be notified. */
  permission: Permission;
  /** Omits each subject that was deleted, has expired or no longer needs attention. */
  findSubjects(db: Database, room: RoomRow, ids: string[], now: Date): Promise<Subject[]>;
}

function describeFileType({ mime, role, thumbnailUrl }: MediaFile): string {
  if (role?.type === 'voice') {
    return 'voice message';
  }
  if (mime.startsWith('video/')) {
    return 'video';
  }
  return thumbnailUrl ? 'photo' : 'file';
}

function describeMessage({ body, attachments }: MessageRow): string {
  if (body) {
    return body;
  }
  const nouns = omitPosters(attachments).map(describeFileType);
  const noun = new Set(nouns).size === 1 ? nouns[0] : 'file';
  return nouns.length === 1 ? `Sent a ${noun}` : `Sent ${nouns.length} ${noun}s`;
}

function toMessageSubject(message: MessageRow, room: RoomRow): Subject {
  const createFormatter = (text: string) => (authorName: string) =>
    room.peerId ? text : `${message.isFromAssistant ? 'Assistant' : authorName}: ${text}`;
  return {
    id: message.id,
    formatBody: createFormatter(room.encrypted ? 'New message' : describeMessage(message)),
    mentionedUserIds: message.mentions,
    askerId: message.askerId,
    isRelevantTo: membership => membership.lastReadSequence < message.sequence,
    ...(message.expiresAt && {
      expiresAt: message.expiresAt,
      formatRedactedBody: createFormatter('Disappearing message'),
    }),
  };
}

/** Notifies the members who answered yes or maybe, until the event's end. */
function createEventSubjectType(options: {
  isCurrent: (event: ScheduledEventRow) => boolean;
  titlePrefix: string;
  encryptedRoomBody: string;
}): SubjectType {
  return {
    permission: 'view',
    async findSubjects(db, room, ids) {
      const rows = await subjectRepository.findAttendedEvents(db, ids);
      return rows
        .filter(({ event }) => options.isCurrent(event))
        .map(({ event, attendeeIds }) => {
          const attendeeIdSet = new Set(attendeeIds);
          return {
            id: event.id,
            formatBody: () =>
              room.encrypted ? options.encryptedRoomBody : `${options.titlePrefix}: ${event.title}`,
            expiresAt: event.endsAt,
            isRelevantTo: ({ userId }) => attendeeIdSet.has(userId),
          };
        });
    },
  };
}

/** A tap joins without the preview, so the text has the preview's disclosures. */
function describeInvite(inviterName: string, ownedRoom: OwnedRoom): string {
  if (ownedRoom.room.peerId) {
    return 'Wants to talk with you directly. Tap to accept.';
  }
  return [
    `${inviterName} invited you.`,
    ownedRoom.room.recordingStartedAt && 'The room is being recorded.',
    !getAiDenial(ownedRoom) && 'AI features are on.',
    'Tap to join.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Join skips the device check, so the text discloses a recording. */
function describeCall(callerName: string, room: RoomRow): string {
  return `${callerName} started a call${room.recordingStartedAt ? ' that is being recorded' : ''}`;
}

export const SUBJECT_TYPES: Record<NotificationKind, SubjectType> = {
  message: {
    permission: 'view',
    async findSubjects(db, room, ids, now) {
      const messages = await subjectRepository.findVisibleMessages(db, room.id, ids, now);
      return messages.map(message => toMessageSubject(message, room));
    },
  },

  meet_pin: {
    permission: 'useMap',
    async findSubjects(db, room, ids) {
      const pins = await subjectRepository.findMeetPins(db, ids);
      return pins.map(({ id, content }) => ({
        id,
        formatBody: name =>
          `${name} set a meeting point${'label' in content ? `: ${content.label}` : ''}`,
      }));
    },
  },

  event_reminder: createEventSubjectType({
    // Moving an event's start clears `isReminderSent`.
    isCurrent: event => event.isReminderSent && !event.isCancelled,
    titlePrefix: 'Starting soon',
    encryptedRoomBody: 'An event is starting soon',
  }),

  event_rescheduled: createEventSubjectType({
    isCurrent: event => !event.isCancelled,
    titlePrefix: 'New start time',
    encryptedRoomBody: 'An event has a new start time',
  }),

  event_cancelled: createEventSubjectType({
    isCurrent: event => event.isCancelled,
    titlePrefix: 'Cancelled',
    encryptedRoomBody: 'An event was cancelled',
  }),

  invite: {
    permission: 'view',
    async findSubjects(db, _room, ids, now) {
      const rows = await findPendingInvites(db, ids, now);
      return rows.map(row => ({
        id: row.invite.id,
        formatBody: name => describeInvite(name, row),
        addressee: row.invitee,
      }));
    },
  },

  alert: {
    permission: 'alert',
    findSubjects: (_db, _room, ids) =>
      Promise.resolve(
        ids.map(id => ({
          id,
          formatBody: () => 'Is trying to reach you',
          isRelevantTo: ({ userId }) => userId === id,
        })),
      ),
  },

  emergency: {
    permission: 'view',
    async findSubjects(db, room) {
      const emergencies = await listRoomEmergencies(db, room.id);
      return emergencies.map(({ id }) => ({
        id,
        formatBody: name => `Emergency: ${name} needs help`,
      }));
    },
  },
  member_waiting: {
    permission: 'moderate',
    async findSubjects(db, room, ids) {
      const members = await subjectRepository.findWaitingMembers(db, room.id, ids);
      return members.map(({ id }) => ({ id, formatBody: name => `${name} is waiting to join` }));
    },
  },

  report: {
    permission: 'moderate',
    async findSubjects(db, _room, ids) {
      const reports = await subjectRepository.findOpenReports(db, ids);
      return reports.map(({ id, targetId }) => ({
        id,
        formatBody: () => 'A new report needs your review',
        isRelevantTo: ({ userId }) => userId !== targetId,
      }));
    },
  },

  call_started: {
    permission: 'view',
    findSubjects: (_db, room, ids, now) =>
      Promise.resolve(
        room.mode === 'conference' && room.state === 'live'
          ? ids.map(id => ({
              id,
              formatBody: name => describeCall(name, room),
              expiresAt: addMinutes(now, CALL_LIFETIME_MINUTES),
            }))
          : [],
      ),
  },

  broadcast_live: {
    permission: 'view',
    findSubjects: (_db, room, ids) =>
      Promise.resolve(
        room.mode === 'podium' && room.state === 'live'
          ? ids.map(id => ({ id, formatBody: name => `${name} is live now` }))
          : [],
      ),
  },
};
