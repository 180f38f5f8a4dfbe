import { createWalkieRuntime } from '../../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { foregroundChanged } from '../../base/connection/connectionSlice';

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
const listSentEventTypes = () => FakeWebSocket.getLatest().sentEvents.map(event => event.type);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('system controls, with no screen mounted', () => {
  async function createSuspendedRuntime() {
    const walkie = await createWalkieRuntime({ suspendsBetweenTurns: true });
    walkie.store.dispatch(foregroundChanged(false));
    await advanceTime(2000);
    return walkie;
  }

  it('take and release a turn', async () => {
    const walkie = await createWalkieRuntime();

    walkie.emitSystemEvent({ type: 'transmissionStarted' });
    await advanceTime(300);
    expect(walkie.isSending()).toBe(true);

    walkie.emitSystemEvent({ type: 'transmissionEnded' });
    await advanceTime(500);
    expect(walkie.floor.openTurnId).toBeUndefined();
    expect(walkie.isSending()).toBe(false);
  });

  it("show the speaker's name", async () => {
    const { dependencies, receiveEvent } = await createWalkieRuntime();

    receiveEvent({
      type: 'turn.granted',
      turnId: 'turn-1',
      speaker: { id: 'user-2', displayName: 'Maya' },
    });

    expect(dependencies.services.backgroundPushToTalk.setSpeakerName).toHaveBeenLastCalledWith(
      'Maya',
    );
  });

  it('have their push token saved on the server', async () => {
    const { dependencies, emitSystemEvent } = await createWalkieRuntime();

    emitSystemEvent({ type: 'tokenReceived', token: 'a1b2' });
    await advanceTime(10);

    expect(dependencies.http.request).toHaveBeenCalledWith(
      expect.objectContaining({ url: '/me', data: { pttToken: 'a1b2' } }),
    );
  });

  it('tell the server to queue turns before iOS suspends the app', async () => {
    await createSuspendedRuntime();

    expect(listSentEventTypes()).toContain('media.suspend');
  });

  it('rejoin the audio when a push wakes the app', async () => {
    const { acceptSocket, emitSystemEvent } = await createSuspendedRuntime();

    emitSystemEvent({ type: 'turnPushReceived', roomId: testRoom.id });
    await advanceTime(2000);
    acceptSocket();
    await advanceTime(100);

    expect(listSentEventTypes()).toContain('media.join');
  });

  it('take the turn of an uncaptured press once the woken app has connected', async () => {
    const { acceptSocket, emitSystemEvent, isSending } = await createSuspendedRuntime();

    emitSystemEvent({ type: 'transmissionStarted' });
    await advanceTime(3000);
    acceptSocket();
    await advanceTime(500);

    expect(isSending()).toBe(true);
  });

  it('deny an uncaptured press that has not connected after 5 s', async () => {
    const { dependencies, emitSystemEvent, sounds } = await createSuspendedRuntime();

    emitSystemEvent({ type: 'transmissionStarted' });
    await advanceTime(5100);

    expect(sounds).toEqual(['denied']);
    expect(dependencies.services.backgroundPushToTalk.endTransmission).toHaveBeenCalled();
  });
});
