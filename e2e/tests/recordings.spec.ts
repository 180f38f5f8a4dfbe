import { setTimeout as sleep } from 'node:timers/promises';

import { encodeTone } from '../../server/dev/opusFrames.js';
import {
  createPremiumRoom,
  startRecording,
  waitForRecording,
} from '../../server/test/recordings.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { expect } from '../support/fixtures.js';
import { askAssistant, holdRequests, openRecordings, test } from '../support/recordings.js';
import { selectRoomMenuItem } from '../support/roomMenu.js';

/** Decodes the audio of a share page, and returns the times at which sound follows silence. */
function decodeSharedAudio(page) {
  return page.locator('audio').evaluate(async audio => {
    const response = await fetch(audio.src);
    const buffer = await new AudioContext().decodeAudioData(await response.arrayBuffer());
    const onsetsSec = [];
    let lastSoundSec = -Infinity;
    buffer.getChannelData(0).forEach((sample, index) => {
      const timeSec = index / buffer.sampleRate;
      if (Math.abs(sample) > 0.1) {
        if (timeSec - lastSoundSec > 1) {
          onsetsSec.push(timeSec);
        }
        lastSoundSec = timeSec;
      }
    });
    return { durationSec: buffer.duration, onsetsSec };
  });
}

test('a two-minute recording gets a transcript and summary, and its link plays without sign-in @acceptance-12', async ({
  aiServer,
  openPhone,
  page,
  server,
}) => {
  test.setTimeout(300_000);
  const { host, member, room } = await createPremiumRoom(server);
  const speaker = await TestParticipant.join(member, room.id);
  const releaseSummary = holdRequests(aiServer, 'chat');
  const phone = await openPhone(host);
  await openRecordings(phone, room);

  await phone.getButton('Start recording').click();
  await expect(phone.getText('Recording now')).toBeVisible();
  for (const frequencyHz of [400, 600, 800]) {
    await speaker.takeTurn();
    await speaker.media.playFrames(encodeTone(frequencyHz, 10_000));
    await speaker.releaseTurn();
    await sleep(30_000);
  }
  speaker.close();
  await phone.getButton('Stop recording').click();

  await expect(phone.getText('Processing · 2 min')).toBeVisible();
  releaseSummary();
  await phone.getText('2 min').click({ timeout: 90_000 });
  await expect(phone.getText('Stand-in summary of a conversation with Jonas.')).toBeVisible();
  await phone.openTab('Transcript');
  await expect(phone.getText(/Hz for/)).toHaveText(
    ['400', '600', '800'].map(hz => `${hz} Hz for 10 s`),
  );

  await phone.getButton('Share recording').click();
  await phone.getButton('Create link').click();
  const shareUrl = new URL(await phone.getText(/\/listen\//).innerText());
  await page.goto(`${server.url}${shareUrl.pathname}`);
  await page.getByRole('link', { name: 'Stand-in chapter 1' }).click();
  await expect
    .poll(() => page.locator('audio').evaluate(audio => audio.currentTime))
    .toBeGreaterThan(1);
  const { durationSec, onsetsSec } = await decodeSharedAudio(page);
  expect(durationSec).toBeGreaterThanOrEqual(120);
  expect(onsetsSec).toHaveLength(3);
});

test('a recording keeps the pauses between turns', async ({ page, server }) => {
  const { host, roomId } = await createPremiumRoom(server, { aiEnabled: false });
  const speaker = await TestParticipant.join(host, roomId);
  const tone = encodeTone(600, 500);
  const path = await startRecording(host, roomId);
  const startedAtMs = Date.parse((await host.get(path)).body.createdAt);
  const getElapsedSec = () => (Date.now() - startedAtMs) / 1000;
  const sleepUntil = timeSec => sleep(Math.max(0, timeSec - getElapsedSec()) * 1000);

  const toneTimesSec = [];
  for (const timeSec of [2, 15, 28]) {
    await sleepUntil(timeSec);
    await speaker.takeTurn();
    toneTimesSec.push(getElapsedSec());
    await speaker.media.playFrames(tone);
    await speaker.releaseTurn();
  }
  speaker.close();
  await sleepUntil(30);
  await host.post(`/rooms/${roomId}/recordings/stop`);
  await waitForRecording(host, path);

  const shareUrl = new URL((await host.post(`${path}/share-link`)).body.url);
  await page.goto(`${server.url}${shareUrl.pathname}`);
  const { durationSec, onsetsSec } = await decodeSharedAudio(page);
  expect(Math.floor(durationSec)).toBe(30);
  expect(onsetsSec).toHaveLength(3);
  onsetsSec.forEach((onsetSec, index) =>
    expect(Math.abs(onsetSec - toneTimesSec[index])).toBeLessThan(0.2),
  );
});

test('a late joiner sees the indicator on every tab and on the Rooms list', async ({
  openPhone,
  server,
}) => {
  const { host, member, room } = await createPremiumRoom(server);
  await startRecording(host, room.id);

  const phone = await openPhone(member);
  await phone.openRoom(room.name);

  for (const tabName of ['Chat', 'Map', 'Engage', 'Talk']) {
    await phone.openTab(tabName);
    await expect(phone.getText('This room is being recorded')).toBeVisible();
  }
  await phone.getButton('Back').click();
  await expect(phone.getText('Being recorded')).toBeVisible();
});

test('a host without Premium is shown the plans', async ({ openPhone, server }) => {
  const host = await server.createUser();
  const room = await host.createRoom();
  const phone = await openPhone(host);
  await phone.openRoom(room.name);

  await selectRoomMenuItem(phone, 'Start recording');

  await expect(phone.getText('Recordings come with Premium.')).toBeVisible();
});

test('the assistant answers after a failure and a retry', async ({
  aiServer,
  openPhone,
  server,
}) => {
  const { member, room } = await createPremiumRoom(server);
  aiServer.interceptors.chat = response => response.sendStatus(400);
  const phone = await openPhone(member);
  await phone.openRoom(room.name);
  await phone.openTab('Chat');

  await askAssistant(phone, 'Which gate is open?');
  await expect(phone.getText('The assistant couldn’t answer.')).toBeVisible();
  const releaseAnswer = holdRequests(aiServer, 'chat');
  await phone.getButton('Try again').click();
  await expect(phone.getText('The assistant is answering…')).toBeVisible();
  releaseAnswer();

  await expect(phone.getText(/^Stand-in answer for @Jonas/)).toBeVisible();
});
