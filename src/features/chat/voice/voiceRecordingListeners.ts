import { nanoid } from '@reduxjs/toolkit';

import type { ListenerApi } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import type { LocalFile } from '../../../platform/files';
import type { VoiceRecording } from '../../../platform/voiceRecorder';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { WAVEFORM_LEVEL_COUNT } from '../../base/files/attachmentRole';
import type { QueuedFile } from '../../base/files/toStoredFile';
import { requestMicrophonePermission } from '../../base/mediaSession/devicePermissions';
import { selectAudibleRoomId } from '../../base/mediaSession/mediaSessionSlice';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { toastShown } from '../../base/toast/toastSlice';
import { resampleLevels } from '../../recordings/lib/timeline';
import { selectAudibleWalkieRoomId } from '../../walkie/talkSelectors';
import { selectOpenChatRoomId } from '../chatSlice';
import { draftChanged, selectDraft } from '../draftsSlice';
import { selectHasLiveAudio, selectIsInCall } from '../liveAudioSelectors';
import { sendDraft } from '../messageThunks';
import {
  levelMeasured,
  MAX_VOICE_DURATION_MS,
  MIN_VOICE_DURATION_MS,
  recorderClosed,
  recordingDenied,
  recordingRequested,
  recordingStarted,
} from './voiceRecordingSlice';

const METER_INTERVAL_MS = 100;
const SILENCE_DB = -50;
/** A change of tab or the permission prompt can still be hiding the chat. */
const CHAT_OPEN_TIMEOUT_MS = 2000;

function selectIsChatVisible(state: RootState, roomId: string): boolean {
  return selectIsForeground(state) && selectOpenChatRoomId(state) === roomId;
}

function selectIsAudioBusy(state: RootState): boolean {
  return selectHasLiveAudio(state) || selectIsInCall(state);
}

function selectMustStop(state: RootState): boolean {
  const { roomId, outcome, durationMs } = state.voiceRecording;
  return (
    roomId === null ||
    outcome !== null ||
    durationMs >= MAX_VOICE_DURATION_MS ||
    !selectIsChatVisible(state, roomId) ||
    selectIsAudioBusy(state)
  );
}

/** Converts dBFS to a level from 0 to 100. */
function toLevel(levelDb: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB)));
}

/** Resolves with every measured level when the recording must stop. */
async function measureLevels(
  recording: VoiceRecording,
  { condition, dispatch, getState }: ListenerApi,
): Promise<number[]> {
  const levels: number[] = [];
  while (!selectMustStop(getState())) {
    await condition((_action, state) => selectMustStop(state), METER_INTERVAL_MS);
    const status = recording.getStatus();
    const durationMs = Math.min(Math.round(status.durationMs), MAX_VOICE_DURATION_MS);
    const level = toLevel(status.levelDb);
    levels.push(level);
    dispatch(levelMeasured({ durationMs, level }));
  }
  return levels;
}

function describeAutomaticStop(state: RootState): string {
  if (state.voiceRecording.durationMs >= MAX_VOICE_DURATION_MS) {
    return 'That’s the 5-minute limit. Your voice message is ready to send.';
  }
  return selectIsAudioBusy(state)
    ? 'Recording stopped for a live talk or call. What you said is saved.'
    : 'Recording stopped. Your voice message is saved in the chat, unsent.';
}

async function saveRecording(
  { uri, ...metadata }: LocalFile,
  levels: number[],
  { dispatch, extra, getState }: ListenerApi,
): Promise<void> {
  const { roomId, durationMs, outcome } = getState().voiceRecording;
  const room = roomId ? selectRoom(getState(), roomId) : undefined;
  if (!room || outcome === 'discard' || durationMs < MIN_VOICE_DURATION_MS) {
    return;
  }
  const waveform = resampleLevels(levels, WAVEFORM_LEVEL_COUNT);
  const file: QueuedFile = {
    ...metadata,
    key: nanoid(),
    role: { type: 'voice', durationMs, waveform },
  };
  await extra.services.fileStore.importFile(uri, file);
  const files = [...selectDraft(getState(), room.id).files, file];
  dispatch(draftChanged({ roomId: room.id, files }));
  if (outcome === 'send') {
    dispatch(sendDraft(room.id, []));
  } else if (outcome === null) {
    dispatch(toastShown(describeAutomaticStop(getState())));
  }
}

async function recordMessage(listenerApi: ListenerApi): Promise<void> {
  const { audioSession, binaryFiles, crashReporter, voiceRecorder } = listenerApi.extra.services;
  await audioSession.start('walkie');
  if (selectMustStop(listenerApi.getState())) {
    return;
  }
  const recording = await voiceRecorder.startRecording();
  const levels = await measureLevels(recording, listenerApi).catch(crashReporter.reportError);
  const file = await recording.stop();
  try {
    await saveRecording(file, levels ?? [], listenerApi);
  } finally {
    binaryFiles.deleteFile(file.uri);
  }
}

/** A turn or call that stopped the recording keeps the audio session. */
async function releaseAudioSession({ extra, getState }: ListenerApi): Promise<void> {
  if (!selectAudibleRoomId(getState())) {
    await extra.services.audioSession.stop();
  } else if (selectAudibleWalkieRoomId(getState()) && !selectHasLiveAudio(getState())) {
    await extra.services.audioSession.start('idle');
  }
}

async function handleRequest(roomId: string, listenerApi: ListenerApi): Promise<void> {
  const { dispatch, getState } = listenerApi;
  if (!(await dispatch(requestMicrophonePermission()))) {
    dispatch(recordingDenied());
    return;
  }
  await waitUntil(listenerApi, state => selectIsChatVisible(state, roomId), CHAT_OPEN_TIMEOUT_MS);
  if (selectIsAudioBusy(getState())) {
    dispatch(toastShown('You can record when the live talk or call is over.'));
    return;
  }
  dispatch(recordingStarted({ roomId }));
  try {
    await recordMessage(listenerApi);
  } catch (error) {
    dispatch(toastShown('That couldn’t be recorded. Please try again.'));
    throw error;
  } finally {
    dispatch(recorderClosed());
    await releaseAudioSession(listenerApi);
  }
}

export function addVoiceRecordingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: recordingRequested,
    async effect({ payload: { roomId } }, listenerApi) {
      // Ignores further requests until this one has finished.
      listenerApi.unsubscribe();
      await handleRequest(roomId, listenerApi).finally(listenerApi.subscribe);
    },
  });
}
