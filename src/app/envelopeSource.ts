import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { readEpoch } from '../crypto/envelope';
import type { EnvelopeSource } from '../features/base/encryption/encryptionSelectors';
import { selectRoomKeys } from '../features/base/encryption/encryptionSlice';
import { selectIsCacheLoaded } from '../features/chat/chatSelectors';
import { selectRoomChat } from '../features/chat/chatSlice';
import { selectPagedMediaMessages } from '../features/chat/roomMedia/mediaItems';
import { selectSiteItems } from '../features/map/mapSelectors';
import { selectMeetPins } from '../features/map/mapSlice';
import { selectReportedMessages } from '../features/members/reportsApi';
import type { RootState } from './redux';

const getMapSelector = weakMapMemoize((roomId: string) =>
  api.endpoints.getRoomMap.select({ roomId }),
);

const selectEmergencyPositions = createSelector(
  [(state: RootState) => state.emergency.items, (_state: RootState, roomId: string) => roomId],
  (items, roomId) =>
    items.filter(item => item.roomId === roomId).flatMap(item => item.position ?? []),
);

const selectEnvelopes = createSelector(
  [
    (state: RootState, roomId: string) => selectRoomChat(state, roomId).messages,
    selectMeetPins,
    selectSiteItems,
    (state: RootState, roomId: string) => getMapSelector(roomId)(state).data?.locations,
    (state: RootState, roomId: string) => selectRoomKeys(state, roomId)?.grantableItems,
    (state: RootState, roomId: string) =>
      state.document.roomId === roomId ? state.document.current?.envelope : null,
    selectPagedMediaMessages,
    selectReportedMessages,
    selectEmergencyPositions,
  ],
  (
    messages,
    pins,
    siteItems,
    locations = [],
    grantableItems = [],
    documentEnvelope,
    mediaMessages,
    reportedMessages,
    emergencyPositions,
  ) => {
    const items = [...emergencyPositions, ...pins, ...siteItems, ...locations, ...grantableItems];
    const texts = [
      documentEnvelope ?? '',
      ...items.map(item => ('envelope' in item ? item.envelope : '')),
      ...[...mediaMessages, ...reportedMessages].map(({ body }) => body),
      ...messages.flatMap(({ body, quote }) => [quote?.body ?? '', body]).reverse(),
    ];
    return [...new Set(texts)].filter(text => readEpoch(text) !== null);
  },
);

/** A feature with a new kind of encrypted content adds its envelopes to `selectEnvelopes`. */
export const envelopeSource: EnvelopeSource = {
  selectEnvelopes,
  selectIsLoaded: selectIsCacheLoaded,
  selectPriorityRoomId: state => state.chat.openRoomId,
};
