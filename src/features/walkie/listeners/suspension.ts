import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { getEventAction } from '../../../api/serverEvents';
import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import { selectIsForeground, selectIsOnline } from '../../base/connection/connectionSlice';
import { maintainConnection } from '../../base/mediaSession/connectionLoop';
import {
  selectWalkieRoomIds,
  suspensionEnded,
  suspensionStarted,
} from '../../base/mediaSession/mediaSessionSlice';
import { selectHasTurn, selectIncomingRoom, selectSystemLabel } from '../playbackSelectors';
import { selectAudibleWalkieRoomId, selectHasOutage } from '../talkSelectors';

/** iOS expects an app to stop soon after its audio. */
const IOS_SUSPEND_DELAY_MS = 1500;
/** Most replies come within this time, and then need no new connection. */
const SUSPEND_DELAY_MS = 10_000;
/** A turn can be waiting in the relay. iOS ends a background task after about 30 s. */
const CONNECT_TIMEOUT_MS = 25_000;

/** Keeps the timers running up to the suspension. While audio flows, the system does so itself. */
const ACTIVITY_LOCK = { name: 'walkieActivity', timeoutMs: 40_000 };
const REQUEST_LOCK = { name: 'suspensionRequest', timeoutMs: 12_000 };

const connectionReady = getEventAction('connection.ready');
const mediaClosed = getEventAction('media.closed');

/** Reopens the media connections, for a turn that the socket has not announced. */
export const wakeRequested = createAction<{ roomId?: string }>('talk/wakeRequested');

function selectActivity(state: RootState): 'notListening' | 'foreground' | 'turn' | 'quiet' {
  if (!selectAudibleWalkieRoomId(state)) {
    return 'notListening';
  }
  if (selectIsForeground(state)) {
    return 'foreground';
  }
  return selectHasTurn(state) ? 'turn' : 'quiet';
}

function resumeConnections(
  { dispatch, extra: { realtime, services }, getState }: ListenerApi,
  pushedRoomId: string | undefined,
): void {
  const announcedRoom = selectIncomingRoom(getState());
  // After iOS has suspended the app, the socket looks open but is dead, unless it announced a turn.
  if (services.backgroundPushToTalk.suspendsBetweenTurns && !announcedRoom) {
    realtime.reconnect();
  }
  dispatch(suspensionEnded(announcedRoom?.id ?? pushedRoomId));
}

async function suspendWhenQuiet(listenerApi: ListenerApi): Promise<void> {
  const { delay, dispatch, extra, getState } = listenerApi;
  const { backgroundPushToTalk, wakeLock } = extra.services;
  await waitUntil(listenerApi, state => !selectHasOutage(state), CONNECT_TIMEOUT_MS);
  await delay(backgroundPushToTalk.suspendsBetweenTurns ? IOS_SUSPEND_DELAY_MS : SUSPEND_DELAY_MS);
  if (selectActivity(getState()) === 'quiet') {
    dispatch(suspensionStarted());
    extra.media.microphone.close();
    wakeLock.releaseLock(ACTIVITY_LOCK.name);
  }
  // A push makes iOS show its speaker, even if that turn waits for another or never arrives.
  await backgroundPushToTalk.setSpeakerName(selectSystemLabel(getState()));
}

function selectSuspendedRoomIds(state: RootState): string[] | undefined {
  return state.mediaSession.isSuspended && selectIsOnline(state)
    ? selectWalkieRoomIds(state)
    : undefined;
}

function isSuspensionLost(action: UnknownAction): boolean {
  return connectionReady.match(action) || (mediaClosed.match(action) && !action.payload.offerId);
}

/** Makes the relay queue the rooms' turns. Resolves when the server can have forgotten that. */
async function reportSuspension(
  { extra: { realtime, services }, pause, take }: ListenerApi,
  roomIds: string[],
): Promise<void> {
  const keepsSocket = !services.backgroundPushToTalk.suspendsBetweenTurns;
  const loss = take(isSuspensionLost);
  services.wakeLock.acquireLock(REQUEST_LOCK.name, REQUEST_LOCK.timeoutMs);
  await pause(
    Promise.all(
      roomIds.map(roomId => realtime.request({ type: 'media.suspend', roomId, keepsSocket })),
    ),
  );
  services.wakeLock.releaseLock(REQUEST_LOCK.name);
  await loss;
}

/** Closes the media connections of a quiet phone in the background, and reopens them for a turn. */
export function addSuspensionListeners(startListening: StartListening): void {
  const hasActivityChanged = matchChange(selectActivity);

  startListening({
    predicate: (action, state, previousState) =>
      wakeRequested.match(action) || hasActivityChanged(action, state, previousState),
    async effect(action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const { realtime, services } = listenerApi.extra;
      const activity = selectActivity(listenerApi.getState());
      if (activity === 'turn' || activity === 'quiet') {
        services.wakeLock.acquireLock(ACTIVITY_LOCK.name, ACTIVITY_LOCK.timeoutMs);
      } else {
        services.wakeLock.releaseLock(ACTIVITY_LOCK.name);
      }
      if (activity === 'notListening') {
        return;
      }

      if (listenerApi.getState().mediaSession.isSuspended) {
        resumeConnections(
          listenerApi,
          wakeRequested.match(action) ? action.payload.roomId : undefined,
        );
      } else if (wakeRequested.match(action)) {
        // iOS can have suspended the app unannounced.
        realtime.checkConnection();
      }
      await suspendWhenQuiet(listenerApi);
    },
  });

  startListening({
    predicate: matchChange(selectSuspendedRoomIds),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const roomIds = selectSuspendedRoomIds(listenerApi.getState());
      if (roomIds) {
        await maintainConnection(listenerApi, () => reportSuspension(listenerApi, roomIds));
        // The server denies a room that the phone has not joined, or is no longer a member of.
        listenerApi.dispatch(wakeRequested({}));
      }
    },
  });
}
