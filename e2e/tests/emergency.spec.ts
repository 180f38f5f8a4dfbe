import { getToneDurationMs, listSounds } from '../support/audioProbe.js';
import { sendEmergency } from '../support/emergency.js';
import { expect } from '../support/fixtures.js';
import { getLocationOptions } from '../support/map.js';
import { HOST_TONE_HZ, MEMBER_TONE_HZ, startTalking, test } from '../support/walkie.js';

test('an emergency is audible to the person who was holding the floor', async ({ walkie }) => {
  const [speaker, sender] = await Promise.all([
    walkie.enterRoom(walkie.host),
    walkie.enterRoom(walkie.member),
  ]);
  await startTalking(speaker);

  await sendEmergency(sender);

  await expect.poll(() => getToneDurationMs(speaker, MEMBER_TONE_HZ)).toBeGreaterThan(500);
  expect(await listSounds(speaker)).toEqual(expect.arrayContaining(['emergency', 'alarm']));
});

test('a host who takes over is audible to the interrupted person', async ({ walkie }) => {
  const [host, speaker] = await Promise.all([
    walkie.enterRoom(walkie.host),
    walkie.enterRoom(walkie.member),
  ]);
  await startTalking(speaker);

  await host.getButton('Take over').click();

  await expect.poll(() => getToneDurationMs(speaker, HOST_TONE_HZ)).toBeGreaterThan(500);
  expect(await listSounds(speaker)).toContain('interrupted');
});

test('in an encrypted room, only members can read the position, later ones included', async ({
  openPhone,
  server,
}) => {
  const sender = await server.createUser({ displayName: 'Maya' });
  const newMember = await server.createUser();
  const room = await sender.createRoom({ encrypted: true });
  const [senderPhone, newcomerPhone] = await Promise.all([
    openPhone(sender, getLocationOptions({ lat: 43.77, lng: 11.25 })),
    openPhone(newMember),
  ]);
  await senderPhone.openRoom(room.name);
  await sendEmergency(senderPhone);
  await expect
    .poll(async () => (await sender.get('/emergencies')).body.items[0]?.position)
    .toEqual({ envelope: expect.any(String) });

  await newMember.post(`/invites/${(await sender.createInvite(room.id)).code}/accept`, {});

  await expect(newcomerPhone.getButton('Directions')).toBeVisible();
});
