import { LISTENER_OFFER, SPEAKER_OFFER } from '../../server/test/createPodiumRoom.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { getToneDurationMs, withAudioProbe } from '../support/audioProbe.js';
import { expect, setUpSuite } from '../support/fixtures.js';
import { createPodium, startPodium, test } from '../support/podium.js';
import { addVideoProbe, readImageColor, readVideoColor } from '../support/videoProbe.js';

const HOST_TONE_HZ = 400;
const PRESENTER_TONE_HZ = 1200;

async function expectTone(phone, toneHz) {
  const earlierDurationMs = await getToneDurationMs(phone, toneHz);
  await expect
    .poll(() => getToneDurationMs(phone, toneHz))
    .toBeGreaterThan(earlierDurationMs + 500);
}

test.describe('in a live broadcast', () => {
  let host, presenter, listener;

  setUpSuite(async suite => {
    const podium = await createPodium(suite);
    host = await podium.enterRoom(podium.host, withAudioProbe(HOST_TONE_HZ));
    presenter = await podium.enterRoom(podium.listener, withAudioProbe(PRESENTER_TONE_HZ));
    listener = await podium.enterRoom(podium.otherListener, {
      ...withAudioProbe(2000),
      permissions: [],
    });
    await host.getButton('Go live').click();
    await host.getButton('Skip for everyone').click();
  });

  test('a listener hears the host without the microphone permission', async () => {
    await expectTone(listener, HOST_TONE_HZ);
  });

  test('a listener sees who is speaking', async () => {
    await expect(listener.getButton('Maya, Host, speaking')).toBeVisible();
  });

  test('a listener sees the size of the audience', async () => {
    await expect(listener.getText('2 listening')).toBeVisible();
  });

  test('a listener keeps hearing in the background', async () => {
    await listener.setVisibility('hidden');

    await expectTone(listener, HOST_TONE_HZ);
    await listener.setVisibility('visible');
  });

  test.describe('with two raised hands', () => {
    test.beforeAll(async () => {
      await presenter.getButton('Raise hand').click();
      await expect(presenter.getText('You’re first in line')).toBeVisible();
      await listener.getButton('Raise hand').click();
    });

    test('the second waits behind the first', async () => {
      await expect(listener.getText('1 person ahead of you')).toBeVisible();
    });

    test.describe('after the first is invited to the stage', () => {
      test.beforeAll(async () => {
        await host.getButton('2 raised hands').click();
        await host.getButton('Invite Jonas to the stage').click();
        await presenter.getButton('Unmute').click();
      });

      test('a listener hears the guest', async () => {
        await expectTone(listener, PRESENTER_TONE_HZ);
      });

      test('the second is first in line', async () => {
        await expect(listener.getText('You’re first in line')).toBeVisible();
      });

      test('a guest who is returned to the audience is a listener again', async () => {
        await host.getButton(/^Jonas, Guest/).click();
        await host.getButton('Return to audience').click();

        await expect(presenter.getButton('Raise hand')).toBeVisible();
        await expect(listener.getButton(/^Jonas/)).toBeHidden();
        await expectTone(presenter, HOST_TONE_HZ);
      });
    });
  });
});

test.describe('with video for one listener', () => {
  test.use({ serverOptions: { variables: { RELAY_MAX_VIEWERS_PER_EDGE: '1' } } });

  test("another sees the host's screen as stills, then as video, until it stops", async ({
    podium,
  }) => {
    const { roomId } = podium;
    await startPodium(await podium.host.connect(), roomId);
    const viewer = await TestParticipant.join(podium.otherListener, roomId, LISTENER_OFFER);
    const subscriptions = [{ slotIndex: 0, senderId: podium.host.id, kind: 'screen', maxLayer: 0 }];
    await viewer.socket.request({ type: 'video.subscribe', roomId, subscriptions });
    const host = await podium.enterRoom(podium.host, {
      prepare: page => addVideoProbe(page, 'white'),
    });
    const listener = await podium.enterRoom(podium.listener);
    const screen = listener.getByRole('img', 'Maya’s screen');

    await host.getButton('Share your screen').click();
    await expect.poll(() => readImageColor(screen)).toBe('white');
    await expect(listener.getText(/^Still picture/)).toBeVisible();
    await expect(host.getText(/^Some listeners get still pictures/)).toBeVisible();

    await viewer.socket.request({ type: 'media.leave', roomId });
    await expect.poll(() => readVideoColor(screen)).toBe('white');
    await expect(listener.getText(/^Still picture/)).toBeHidden();

    await host.getButton('Stop sharing').click();
    await expect(screen).toBeHidden();
  });
});

test('a listener is told while the host is away', async ({ podium }) => {
  const joinPodium = () => TestParticipant.join(podium.host, podium.roomId, SPEAKER_OFFER);
  const host = await joinPodium();
  await startPodium(host.socket, podium.roomId);
  const listener = await podium.enterRoom(podium.listener);
  const notice = listener.getText(/^The host is away/);
  await expect(listener.getButton(/^Maya, Host/)).toBeVisible();

  host.close();
  await expect(notice).toBeVisible();

  const reconnectedHost = await joinPodium();
  await expect(notice).toBeHidden();
  reconnectedHost.close();
});
