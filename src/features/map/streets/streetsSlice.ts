import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { api, type StreetCoverage } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import { roomsRemoved } from '../../base/rooms/roomsSlice';
import type { SavedArea } from '../lib/savedAreas';

type NewArea = Pick<SavedArea, 'name' | 'bounds' | 'coverage' | 'replacedAreaId'>;
type AreaUpdate = Pick<SavedArea, 'id'> &
  Partial<Pick<SavedArea, 'status' | 'progress' | 'sizeBytes'>>;

interface StreetsState {
  /** The server's last description, which also finds cached tiles without a connection. */
  coverage: StreetCoverage | null;
  /** Can be too high, because the system also deletes cached files. */
  cacheSizeBytes: number;
  /** Each encrypted room's answer to whether its map may request tiles. */
  consentByRoomId: Partial<Record<string, boolean>>;
  savedAreas: SavedArea[];
}

export const streetsSlice = createSlice({
  name: 'streets',
  initialState: (): StreetsState => ({
    coverage: null,
    cacheSizeBytes: 0,
    consentByRoomId: {},
    savedAreas: [],
  }),
  reducers: {
    tileFileCached(state, { payload: sizeBytes }: PayloadAction<number>) {
      state.cacheSizeBytes += sizeBytes;
    },
    tileCacheTrimmed(state, { payload: sizeBytes }: PayloadAction<number>) {
      state.cacheSizeBytes = sizeBytes;
    },
    /** Without `hasConsent`, the room asks again. */
    consentChanged(state, { payload }: PayloadAction<{ roomId: string; hasConsent?: boolean }>) {
      state.consentByRoomId[payload.roomId] = payload.hasConsent;
    },
    areaAdded: {
      prepare: (area: NewArea) => ({ payload: { ...area, id: nanoid() } }),
      reducer(state, { payload }: PayloadAction<NewArea & { id: string }>) {
        state.savedAreas.push({ ...payload, status: 'downloading', progress: 0, sizeBytes: 0 });
      },
    },
    areaUpdated(state, { payload }: PayloadAction<AreaUpdate>) {
      const area = state.savedAreas.find(({ id }) => id === payload.id);
      if (area) {
        Object.assign(area, payload);
      }
      if (area?.status === 'saved') {
        state.savedAreas = state.savedAreas.filter(({ id }) => id !== area.replacedAreaId);
      }
    },
    areaRemoved(state, { payload: areaId }: PayloadAction<string>) {
      state.savedAreas = state.savedAreas.filter(({ id }) => id !== areaId);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('connection.ready'), state => {
        for (const area of state.savedAreas.filter(({ status }) => status === 'downloadFailed')) {
          area.status = 'downloading';
        }
      })
      .addCase(roomsRemoved, (state, { payload: roomIds }) => {
        roomIds.forEach(roomId => delete state.consentByRoomId[roomId]);
      })
      .addMatcher(api.endpoints.getStreetMap.matchFulfilled, (state, { payload }) => {
        state.coverage = payload.coverage;
      });
  },
  selectors: {
    selectCoverage: state => state.coverage,
    /** False on a server without streets, where there is nothing to save. */
    selectHasOfflineMaps: state => state.coverage !== null || state.savedAreas.length > 0,
    selectSavedAreas: state => state.savedAreas,
  },
});

export const {
  areaAdded,
  areaRemoved,
  areaUpdated,
  consentChanged,
  tileCacheTrimmed,
  tileFileCached,
} = streetsSlice.actions;
export const { selectCoverage, selectHasOfflineMaps, selectSavedAreas } = streetsSlice.selectors;
