import { z } from 'zod';

import { callClientEvents, callServerEvents } from './call.js';
import { chatClientEvents, chatServerEvents } from './chatEvents.js';
import { connectionClientEvents, connectionServerEvents } from './connection.js';
import { documentClientEvents, documentServerEvents } from './documents.js';
import { emergencyServerEvents } from './emergencies.js';
import { encryptionServerEvents } from './encryption.js';
import { inviteServerEvents } from './invites.js';
import { mapClientEvents, mapServerEvents } from './map.js';
import { mediaClientEvents, mediaServerEvents } from './media.js';
import { memberServerEvents } from './members.js';
import { notificationServerEvents } from './notifications.js';
import { podiumClientEvents, podiumServerEvents } from './podium.js';
import { pollClientEvents, pollServerEvents } from './polls.js';
import { questionClientEvents, questionServerEvents } from './questions.js';
import { radioCheckClientEvents, radioCheckServerEvents } from './radioCheck.js';
import { receiptClientEvents, receiptServerEvents } from './receipts.js';
import { recordingServerEvents } from './recordings.js';
import { replayClientEvents, replayServerEvents } from './replay.js';
import { reportServerEvents } from './reports.js';
import { roomServerEvents } from './rooms.js';
import { scheduledEventServerEvents } from './scheduledEvents.js';
import { syncClientEvents, syncServerEvents } from './sync.js';
import { turnAudioEvent, turnClientEvents, turnServerEvents } from './turns.js';
import { userServerEvents } from './users.js';

export const clientEventSchema = z
  .discriminatedUnion('type', [
    ...callClientEvents,
    ...chatClientEvents,
    ...connectionClientEvents,
    ...documentClientEvents,
    ...podiumClientEvents,
    ...mediaClientEvents,
    ...radioCheckClientEvents,
    ...syncClientEvents,
    ...receiptClientEvents,
    ...replayClientEvents,
    ...turnClientEvents,
    turnAudioEvent,
    ...mapClientEvents,
    ...pollClientEvents,
    ...questionClientEvents,
  ])
  .meta({ id: 'ClientEvent' });

export const serverEventSchema = z
  .discriminatedUnion('type', [
    ...callServerEvents,
    ...chatServerEvents,
    ...connectionServerEvents,
    ...documentServerEvents,
    ...emergencyServerEvents,
    ...encryptionServerEvents,
    ...inviteServerEvents,
    ...mapServerEvents,
    ...mediaServerEvents,
    ...memberServerEvents,
    ...notificationServerEvents,
    ...radioCheckServerEvents,
    ...syncServerEvents,
    ...receiptServerEvents,
    ...recordingServerEvents,
    ...replayServerEvents,
    ...reportServerEvents,
    ...pollServerEvents,
    ...questionServerEvents,
    ...roomServerEvents,
    ...scheduledEventServerEvents,
    ...podiumServerEvents,
    ...turnServerEvents,
    ...userServerEvents,
  ])
  .meta({ id: 'ServerEvent' });

export type ClientEvent = z.infer<typeof clientEventSchema>;
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type RoomClientEvent = Extract<ClientEvent, { roomId: string }>;
export type ClientEventOf<Type extends ClientEvent['type']> = Extract<ClientEvent, { type: Type }>;
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;
