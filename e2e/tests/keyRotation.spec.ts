import { updateMessage } from '../../server/src/repositories/messages.js';
import { test } from '../support/encryption.js';
import { expect } from '../support/fixtures.js';

const REJECTED_TEXT = 'This message couldn’t be verified.';

async function sendAndWait(client, text) {
  client.sendText(text);
  await expect.poll(() => client.countUnsentMessages()).toBe(0);
}

/** Oldest first, as the server stores them. */
async function listStoredMessages({ host, room }) {
  return (await host.get(`/rooms/${room.id}/messages`)).body.items.reverse();
}

test('a removed member cannot read later messages', async ({ encryptedRoom }) => {
  const { host, member, room, startClient } = encryptedRoom;
  const [sender, removedClient] = [await startClient(host), await startClient(member)];
  await sendAndWait(sender, 'Before');
  await expect.poll(() => removedClient.listShownBodies()).toEqual(['Before']);

  await host.moderateMember(room.id, 'remove', member);
  await sendAndWait(sender, 'After');

  const messages = await listStoredMessages(encryptedRoom);
  expect(messages.map(({ body }) => removedClient.canOpenEnvelope(body))).toEqual([true, false]);
});

test('a new member sends with nobody online, and cannot read earlier messages', async ({
  encryptedRoom,
}) => {
  const { host, addMember, startClient } = encryptedRoom;
  const hostClient = await startClient(host);
  await sendAndWait(hostClient, 'Before');
  hostClient.realtime.stop();

  const newClient = await startClient(await addMember());
  await sendAndWait(newClient, 'After');

  const messages = await listStoredMessages(encryptedRoom);
  expect(messages.map(({ body }) => newClient.canOpenEnvelope(body))).toEqual([false, true]);
});

test('two members who rotate the key at once converge', async ({ encryptedRoom }) => {
  const { host, member, startClient } = encryptedRoom;
  const clients = [await startClient(host), await startClient(member)];
  await expect.poll(() => clients.map(client => client.getKeys().members.length)).toEqual([2, 2]);
  await expect.poll(() => clients.every(client => client.isOnline())).toBe(true);

  clients.forEach((client, index) => client.sendText(`Message ${index}`));

  for (const client of clients) {
    await expect
      .poll(() =>
        client
          .listMessages()
          .map(({ body }) => body)
          .sort(),
      )
      .toEqual(['Message 0', 'Message 1']);
    expect(client.getKeys().latestEpoch).toBe(1);
  }
});

test('a member who was offline through several rotations reads everything', async ({
  encryptedRoom,
  tcpProxy,
}) => {
  const { host, member, room, addMember, startClient } = encryptedRoom;
  const [sender, reader] = [await startClient(host), await startClient(member, tcpProxy.url)];
  tcpProxy.setMode('offline');

  await sendAndWait(sender, 'First');
  const temporaryMember = await addMember();
  await sendAndWait(await startClient(temporaryMember), 'From a visitor');
  await host.moderateMember(room.id, 'remove', temporaryMember);
  await sendAndWait(sender, 'After the removal');
  sender.realtime.stop();
  await sendAndWait(await startClient(host), 'From a new phone');
  tcpProxy.setMode('online');

  await expect
    .poll(() => reader.listShownBodies())
    .toEqual(['First', 'From a visitor', 'After the removal', 'From a new phone']);
  expect(reader.getKeys().latestEpoch).toBe(4);
});

test('tampered, replayed and re-attributed envelopes are rejected', async ({
  encryptedRoom,
  server,
}) => {
  const { host, member, startClient } = encryptedRoom;
  const [sender, reader] = [await startClient(host), await startClient(member)];
  reader.realtime.stop();
  for (const text of ['Intact', 'Tampered', 'Replayed', 'Re-attributed']) {
    await sendAndWait(sender, text);
  }
  const [intact, tampered, replayed, reattributed] = await listStoredMessages(encryptedRoom);
  const getCiphertext = ({ body }) => body.split('.')[4];

  await updateMessage(server.db, tampered.id, {
    body: tampered.body.replace(getCiphertext(tampered), getCiphertext(intact)),
  });
  await updateMessage(server.db, replayed.id, { body: intact.body });
  await updateMessage(server.db, reattributed.id, { authorId: member.id });
  reader.realtime.start(member.token);

  await expect
    .poll(() => reader.listShownBodies())
    .toEqual(['Intact', REJECTED_TEXT, REJECTED_TEXT, REJECTED_TEXT]);
});

test('a new member sees the meet pin while its creator is offline', async ({ encryptedRoom }) => {
  const { host, member, addMember, startClient } = encryptedRoom;
  await startClient(member);
  const creator = await startClient(host);
  await creator.submitMeetPin({ lat: 43.77, lng: 11.25, label: 'Gate B' });
  creator.realtime.stop();

  const newClient = await startClient(await addMember());

  await expect
    .poll(() => newClient.listMeetPins())
    .toMatchObject([{ label: 'Gate B', creatorId: host.id }]);
});

test('an edit opens neither for someone who joined since nor for someone who left', async ({
  encryptedRoom,
}) => {
  const { host, member, room, addMember, startClient } = encryptedRoom;
  const temporaryMember = await addMember('Visitor');
  const [sender, reader] = [await startClient(host), await startClient(member)];
  const removedClient = await startClient(temporaryMember);
  await sendAndWait(sender, 'Code 1234');
  await expect.poll(() => removedClient.listShownBodies()).toEqual(['Code 1234']);
  await host.moderateMember(room.id, 'remove', temporaryMember);
  const newClient = await startClient(await addMember());

  await sender.editMessage(sender.listMessages()[0], 'Code 5678');

  await expect.poll(() => reader.listShownBodies()).toEqual(['Code 5678']);
  await expect.poll(() => newClient.getKeys().latestEpoch).toBe(2);
  const [{ body }] = await listStoredMessages(encryptedRoom);
  const clients = [reader, newClient, removedClient];
  expect(clients.map(client => client.canOpenEnvelope(body))).toEqual([true, false, false]);
});

test('a message opens although its author joined and deleted the account in the meantime', async ({
  encryptedRoom,
}) => {
  const { member, addMember, startClient } = encryptedRoom;
  const reader = await startClient(member);
  reader.realtime.stop();
  const temporaryMember = await addMember();
  await sendAndWait(await startClient(temporaryMember), 'From a visitor');
  await temporaryMember.delete('/me').expect(204);

  reader.realtime.start(member.token);

  await expect
    .poll(() => reader.listMessages())
    .toMatchObject([{ body: 'From a visitor', author: null, hasFormerKey: false }]);
});

test("a broadcast's listener holds no key to a position, a pin or its grant", async ({
  encryptedRoom,
}) => {
  const { host, room, addMember, startClient } = encryptedRoom;
  await host.patch(`/rooms/${room.id}`, { mode: 'podium' }).expect(200);
  const sender = await startClient(host);
  await sender.submitMeetPin({ lat: 43.77, lng: 11.25, label: 'Gate B' });
  const listener = await startClient(await addMember());
  await sendAndWait(sender, 'Welcome');
  await sender.sharePosition({ lat: 43.77, lng: 11.25, accuracyM: 5 });
  await expect.poll(() => listener.listShownBodies()).toEqual(['Welcome']);
  await expect.poll(() => sender.getKeys().grantableItems[0]?.grant).toBeTruthy();

  const { locations, pins } = (await host.get(`/rooms/${room.id}/map`)).body;
  const envelopes = [
    locations[0].envelope,
    pins[0].envelope,
    sender.getKeys().grantableItems[0].grant,
  ];

  expect(envelopes.map(envelope => sender.canOpenEnvelope(envelope))).toEqual([true, true, true]);
  expect(envelopes.filter(envelope => listener.canOpenEnvelope(envelope))).toEqual([]);
});
