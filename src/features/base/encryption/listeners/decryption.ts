import { createSelector } from '@reduxjs/toolkit';

import type { RootState, StartListening } from '../../../../app/redux';
import { type OpenedEnvelope, openEnvelope } from '../../../../crypto/envelope';
import type { Keyring, KeySource } from '../../../../crypto/Keyring';
import { TimeSlice } from '../../../../crypto/TimeSlice';
import {
  type EnvelopeSource,
  selectEncryptedRoomIds,
  selectEnvelopes,
} from '../encryptionSelectors';
import { openedEnvelopesChanged, selectRoomKeys } from '../encryptionSlice';
import { findKeySource, type OpenedEnvelopes } from '../lib/envelopeVerification';

interface PendingEnvelope {
  envelope: string;
  source: KeySource;
}

interface DecryptionTask {
  roomId: string;
  /** The opened envelopes that the store still refers to. */
  retainedEnvelopes: OpenedEnvelopes;
  pendingEnvelopes: PendingEnvelope[];
}

const selectRoomTask = createSelector(
  [
    (_state: RootState, roomId: string) => roomId,
    selectEnvelopes,
    selectRoomKeys,
    (state: RootState, roomId: string) => state.encryption.openedEnvelopes[roomId],
  ],
  (roomId, envelopes, keys, openedEnvelopes = {}): DecryptionTask | null => {
    const retainedEnvelopes: OpenedEnvelopes = {};
    const pendingEnvelopes: PendingEnvelope[] = [];
    for (const envelope of envelopes) {
      const isOpened = envelope in openedEnvelopes;
      const source = !isOpened && keys && findKeySource(keys, envelope);
      if (isOpened) {
        retainedEnvelopes[envelope] = openedEnvelopes[envelope];
      } else if (source) {
        pendingEnvelopes.push({ envelope, source });
      }
    }
    const hasRemovals = Object.keys(retainedEnvelopes).length < Object.keys(openedEnvelopes).length;
    return hasRemovals || pendingEnvelopes.length > 0
      ? { roomId, retainedEnvelopes, pendingEnvelopes }
      : null;
  },
);

/** Prefers the priority room, and then a room that has no opened envelope yet. */
function selectNextTask(
  state: RootState,
  envelopeSource: EnvelopeSource,
): DecryptionTask | undefined {
  if (!state.encryption.isIdentityLoaded) {
    return undefined;
  }
  const tasks = selectEncryptedRoomIds(state).flatMap(
    id => selectRoomTask(state, id, envelopeSource) ?? [],
  );
  return (
    tasks.find(({ roomId }) => roomId === envelopeSource.selectPriorityRoomId(state)) ??
    tasks.find(({ roomId }) => !state.encryption.openedEnvelopes[roomId]) ??
    tasks[0]
  );
}

/** Returns null for an invalid envelope, which the screens report. */
function tryOpenEnvelope(
  keyring: Keyring,
  roomId: string,
  { envelope, source }: PendingEnvelope,
): OpenedEnvelope | null {
  try {
    const { secret, grantor } = keyring.getContentKey(roomId, source, envelope);
    return { ...openEnvelope(roomId, secret, envelope), grantor };
  } catch {
    return null;
  }
}

function runTask(keyring: Keyring, task: DecryptionTask, timeSlice: TimeSlice): OpenedEnvelopes {
  const envelopes = { ...task.retainedEnvelopes };
  for (const pendingEnvelope of task.pendingEnvelopes) {
    envelopes[pendingEnvelope.envelope] = tryOpenEnvelope(keyring, task.roomId, pendingEnvelope);
    if (timeSlice.isExhausted) {
      break;
    }
  }
  return envelopes;
}

/**
 * Opens each envelope that enters the store, and drops its plaintext when it leaves. The first one
 * opens within the dispatch, so a single new message never renders as a placeholder.
 */
export function addDecryptionListener(
  startListening: StartListening,
  envelopeSource: EnvelopeSource,
): void {
  let isRunning = false;
  startListening({
    predicate: (_action, state) =>
      !isRunning && selectNextTask(state, envelopeSource) !== undefined,
    async effect(_action, listenerApi) {
      const getTask = () => selectNextTask(listenerApi.getState(), envelopeSource);
      const timeSlice = new TimeSlice();
      isRunning = true;
      try {
        for (let task = getTask(); task; task = getTask()) {
          const envelopes = runTask(listenerApi.extra.keyring, task, timeSlice);
          listenerApi.dispatch(openedEnvelopesChanged({ roomId: task.roomId, envelopes }));
          await timeSlice.yieldIfExhausted();
        }
      } finally {
        isRunning = false;
      }
    },
  });
}
