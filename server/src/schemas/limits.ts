import { z } from 'zod';

export const inputLimitsSchema = z
  .object({
    displayNameMaxLength: z.int(),
    roomNameMaxLength: z.int(),
    passwordMinLength: z.int(),
    passwordMaxLength: z.int(),
    inviteeMaxCount: z.int(),
    turnLimitMinSec: z.int(),
    turnLimitMaxSec: z.int(),
    turnLimitDefaultSec: z.int(),
    messageMaxLength: z.int(),
    messageMaxAttachmentCount: z.int(),
    pinLabelMaxLength: z.int(),
    uploadMaxBytes: z.int(),
    documentMaxPageCount: z.int(),
    pollQuestionMaxLength: z.int(),
    pollOptionMaxLength: z.int(),
    pollMinOptionCount: z.int(),
    pollMaxOptionCount: z.int(),
    questionMaxLength: z.int(),
    eventTitleMaxLength: z.int(),
    ownedRoomMaxCount: z.int().describe('Per account, without direct rooms.'),
    joinedRoomMaxCount: z.int().describe('Per account, with owned and direct rooms.'),
    openInviteMaxCount: z.int().describe('Per creator and room.'),
    openPollMaxCount: z.int().describe('Per room.'),
    upcomingEventMaxCount: z.int().describe('Per room.'),
  })
  .meta({ id: 'InputLimits' });

/** The request schemas and `quotas.ts` enforce these, and `GET /me` passes them to the app's forms. */
export const INPUT_LIMITS: z.infer<typeof inputLimitsSchema> = {
  displayNameMaxLength: 40,
  roomNameMaxLength: 60,
  passwordMinLength: 4,
  passwordMaxLength: 64,
  inviteeMaxCount: 100,
  turnLimitMinSec: 10,
  turnLimitMaxSec: 120,
  turnLimitDefaultSec: 30,
  messageMaxLength: 4000,
  messageMaxAttachmentCount: 10,
  pinLabelMaxLength: 60,
  uploadMaxBytes: 25 * 1024 * 1024,
  documentMaxPageCount: 500,
  pollQuestionMaxLength: 200,
  pollOptionMaxLength: 80,
  pollMinOptionCount: 2,
  pollMaxOptionCount: 10,
  questionMaxLength: 300,
  eventTitleMaxLength: 80,
  ownedRoomMaxCount: 100,
  joinedRoomMaxCount: 500,
  openInviteMaxCount: 500,
  openPollMaxCount: 50,
  upcomingEventMaxCount: 200,
};

/** The size limit of a JSON body and of a WebSocket frame. */
export const MAX_PAYLOAD_BYTES = 256 * 1024;
