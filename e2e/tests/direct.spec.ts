import { getToneDurationMs } from '../support/audioProbe.js';
import { expect } from '../support/fixtures.js';
import { HOST_TONE_HZ, startTalking, test } from '../support/walkie.js';

test('a person hears direct talk after accepting it', async ({ walkie }) => {
  const [caller, peer] = await Promise.all([
    walkie.enterRoom(walkie.host),
    walkie.enterRoom(walkie.member),
  ]);
  await caller.getButton(/, listening$/).click();
  await caller.getButton('Talk').click();
  await expect(caller.getText(/^Waiting for /)).toBeVisible();

  await peer.getButton('Back').click();
  await peer.getButton('Accept Maya').click();
  await expect(peer.getText('Channel is free')).toBeVisible();
  await expect(caller.getText('Channel is free')).toBeVisible();
  await startTalking(caller);

  await expect.poll(() => getToneDurationMs(peer, HOST_TONE_HZ)).toBeGreaterThan(300);
});

test('Message leads from a room to the direct chat', async ({ walkie }) => {
  const caller = await walkie.enterRoom(walkie.host);
  await caller.getButton(/^Jonas/).click();

  await caller.getButton('Message').click();

  await expect(caller.getText('Not accepted yet')).toBeVisible();
  await expect(caller.getField('Message')).toBeVisible();
});
