import { openChat, recordVoiceMessage } from '../support/chat.js';
import { test } from '../support/encryption.js';
import { expect } from '../support/fixtures.js';

async function decodePlayedAudio(audioElement) {
  const content = await (await fetch(audioElement.src)).arrayBuffer();
  const buffer = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(content);
  const peak = buffer.getChannelData(0).reduce((maximum, sample) => Math.max(maximum, sample));
  return { durationSec: buffer.duration, peak };
}

async function countStoredFiles() {
  const cacheName = sessionStorage.getItem('fileStore:cacheName');
  return (await (await caches.open(cacheName)).keys()).length;
}

test('a voice message from the offline Talk tab survives a restart, encrypted until it plays', async ({
  encryptedRoom: { host, member, room },
  openPhone,
  server,
  tcpProxy,
}) => {
  await host.patch(`/rooms/${room.id}`, { messageTtlSec: 3600 }).expect(200);
  const receiver = await openChat(await openPhone(host));
  const sender = await openChat(await openPhone(member, { serverUrl: tcpProxy.url }));
  await sender
    .getText(/disappear/)
    .first()
    .waitFor();
  await sender.openTab('Talk');
  tcpProxy.setMode('offline');
  await sender.getText('You’re offline').waitFor();
  await recordVoiceMessage(sender);
  await sender.getButton('Send').click();
  await sender.getButton('Play Voice message').waitFor();
  // A timer in the page fires after the shorter one that saves the queue.
  await sender.page.evaluate(() => new Promise(resolve => setTimeout(resolve, 500)));
  await sender.page.reload();
  tcpProxy.setMode('online');

  await test.step('the receiver plays the recorded sound', async () => {
    await receiver.getButton('Play Voice message').click();
    const audio = receiver.page.getByTestId('recording-audio');
    await expect.poll(() => audio.evaluate(element => element.played.length)).toBeGreaterThan(0);
    const { durationSec, peak } = await audio.evaluate(decodePlayedAudio);
    expect(durationSec).toBeGreaterThan(1);
    expect(peak).toBeGreaterThan(0.01);
  });

  await test.step('the server has no waveform, duration or type', async () => {
    const { text } = await host.get(`/rooms/${room.id}/messages?category=files`);
    expect(text).toContain('application/vnd.squelch.encrypted');
    expect(text).not.toMatch(/"(waveform|durationMs|audio\/\w+)"/);
  });

  await test.step('the downloaded copy expires with the message', async () => {
    expect(await receiver.page.evaluate(countStoredFiles)).toBe(1);
    server.clock.advance(3_600_000);
    await server.runJob('deleteExpiredMessages');
    await expect.poll(() => receiver.page.evaluate(countStoredFiles)).toBe(0);
  });
});
