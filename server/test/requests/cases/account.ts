import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import type { Mailer } from '../../../src/integrations/mailer.js';
import { insertBlock } from '../../../src/repositories/blocks.js';
import { sendCode } from '../../../src/services/accounts/signInCodes.js';
import { createRandomBase64 } from '../../roomKeys.js';
import { NEW_PHONE_CURSORS } from '../../syncCursors.js';
import type { CaseFixture, RequestCase } from '../requestCase.js';

const AS_NEW_MEMBER = { actorName: 'member', needsNewActor: true } as const;
const AS_NEW_NON_MEMBER = { actorName: 'neverJoined', needsNewActor: true } as const;

function createEmail() {
  return { email: `${randomUUID()}@squelch.test` };
}

async function createCredentials({ server }: CaseFixture) {
  const { email } = createEmail();
  let code: string | undefined;
  const mailer: Mailer = {
    sendMail({ subject }) {
      [code] = subject.split(' ');
      return Promise.resolve();
    },
  };
  await sendCode({ ...server.context, mailer }, email);
  return { email, code };
}

function createReceipt({ actor }: CaseFixture) {
  return { receipt: `fake:${actor.id}:premium:${addDays(Date.now(), 1).getTime()}` };
}

async function blockOtherUsers({ server, actor, host, otherMember }: CaseFixture) {
  await insertBlock(server.db, actor.id, host.id);
  await insertBlock(server.db, actor.id, otherMember.id);
  return { blockedId: otherMember.id };
}

async function createRoom({ actor }: CaseFixture) {
  return { roomId: (await actor.createRoom()).id };
}

async function createInvite({ host, roomId }: CaseFixture) {
  return { code: (await host.createInvite(roomId)).code };
}

/** The contact is new, which keeps each request under the rate limits. */
async function createContact({ server, actor }: CaseFixture) {
  const contact = await server.createUser();
  await contact.createRoom({ members: [actor] });
  return contact;
}

async function receiveDirectInvite(fixture: CaseFixture) {
  const contact = await createContact(fixture);
  await contact.openDirectRoom(fixture.actor);
  const [invite] = await fixture.actor.listReceivedInvites();
  return { code: invite?.code };
}

async function createDirectRoom(fixture: CaseFixture) {
  const contact = await createContact(fixture);
  await contact.openDirectRoom(fixture.actor);
  return { roomId: (await fixture.actor.openDirectRoom(contact)).id };
}

export const accountCases: RequestCase[] = [
  { name: 'getHealth' },
  { name: 'connection.ping' },
  { name: 'requestCode', prepare: createEmail },
  { name: 'verifyCode', prepare: createCredentials },
  { name: 'deleteSession', ...AS_NEW_MEMBER },
  { name: 'getAiProvider' },
  { name: 'getMe' },
  { name: 'updateMe', input: { displayName: 'Maya' } },
  { name: 'deleteMe', ...AS_NEW_MEMBER },
  { name: 'setIdentityKey', prepare: () => ({ identityKey: createRandomBase64(64) }) },

  { name: 'getBillingOverview' },
  { name: 'verifyPurchase', input: { store: 'app_store' }, prepare: createReceipt },
  { name: 'receiveAppStoreNotification', input: { signedPayload: 'e30.e30.e30' } },
  { name: 'receivePlayStoreNotification', input: { message: { data: 'e30=' } } },

  { name: 'listBlockedUsers', actorName: 'member', prepare: blockOtherUsers },
  { name: 'blockUser', prepare: ({ otherMember }) => ({ blockedId: otherMember.id }) },
  { name: 'unblockUser', actorName: 'member', prepare: blockOtherUsers },
  { name: 'listNotifications' },
  { name: 'listEmergencies' },
  { name: 'listNotificationLevels' },

  { name: 'synchronize', input: NEW_PHONE_CURSORS },
  { name: 'sync.request', input: { cursors: NEW_PHONE_CURSORS } },
  { name: 'listRooms', prepare: createRoom },
  { name: 'createRoom', input: { name: 'Road Trip', mode: 'walkie' } },
  // The seeded rooms must outlive the request.
  { name: 'deleteRoom', prepare: createRoom },
  { name: 'searchRooms', input: { query: 'crew' } },
  { name: 'searchRooms', variant: 'without a match', input: { query: 'orchestra' } },
  { name: 'acceptInvite', ...AS_NEW_NON_MEMBER, prepare: createInvite },
  { name: 'listContacts', actorName: 'member', prepare: createRoom },
  {
    name: 'inviteContacts',
    ...AS_NEW_MEMBER,
    prepare: async fixture => ({ userIds: [(await createContact(fixture)).id] }),
  },
  { name: 'listReceivedInvites', ...AS_NEW_MEMBER, prepare: receiveDirectInvite },
  { name: 'declineInvite', ...AS_NEW_MEMBER, prepare: receiveDirectInvite },
  {
    name: 'openDirectRoom',
    ...AS_NEW_MEMBER,
    prepare: ({ otherMember }) => ({ peerId: otherMember.id }),
  },
  { name: 'sendAlert', ...AS_NEW_MEMBER, prepare: createDirectRoom },
  { name: 'markAlertSeen', input: { alertId: randomUUID() } },
  { name: 'joinPublicRoom', ...AS_NEW_NON_MEMBER, room: { hidden: false } },
];
