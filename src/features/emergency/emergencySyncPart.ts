import { hashContent } from '../../utils/hashContent';
import type { SyncPart } from '../base/connection/syncThunks';
import { emergenciesLoaded, emergenciesOutdated } from './emergencySlice';

export const emergencySyncPart: SyncPart = (dispatch, getState) => {
  const { items } = getState().emergency;
  return {
    cursors: { emergencies: hashContent(items) },
    applyChanges({ emergencies }) {
      if (emergencies) {
        const isOvertaken = getState().emergency.items !== items;
        dispatch(isOvertaken ? emergenciesOutdated() : emergenciesLoaded(emergencies));
      }
    },
  };
};
