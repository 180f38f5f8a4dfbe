import type { Emergency } from '../../api/generated';
import { useDependencies } from '../../app/dependencies';
import { type RootState, useAppDispatch, useAppSelector } from '../../app/redux';
import { formatAge } from '../../utils/format';
import { useServerTime } from '../base/connection/useServerTime';
import {
  selectDecryptionContext,
  selectNeedsApproval,
} from '../base/encryption/encryptionSelectors';
import { selectRoom } from '../base/rooms/roomsSlice';
import { toastShown } from '../base/toast/toastSlice';
import { formatDistance } from '../map/lib/distance';
import { useUnitSystem } from '../map/useUnitSystem';
import { selectIsOwnEmergency } from './emergencySelectors';
import { readPosition } from './lib/readPosition';

const MIN_ACCURACY_M = 5;

function describeMissingPosition(state: RootState, emergency: Emergency): string {
  if (!selectIsOwnEmergency(state, emergency)) {
    return emergency.position ? 'This phone can’t read the position yet' : 'No position yet';
  }
  if (state.map.failure === 'denied') {
    return 'No position: location access is off';
  }
  if (selectNeedsApproval(state, emergency.roomId)) {
    return 'No position: accept the new safety number in Chat';
  }
  return state.map.watchRetainCount > 0 ? 'Finding your position…' : 'No position was shared';
}

export function useEmergencyDetails(emergency: Emergency) {
  const dispatch = useAppDispatch();
  const { geolocation } = useDependencies().services;
  const room = useAppSelector(state => selectRoom(state, emergency.roomId));
  const isOwn = useAppSelector(state => selectIsOwnEmergency(state, emergency));
  const context = useAppSelector(state => selectDecryptionContext(state, emergency.roomId));
  const missingPositionText = useAppSelector(state => describeMissingPosition(state, emergency));
  const age = formatAge(useServerTime(20_000) - Date.parse(emergency.createdAt));
  const unitSystem = useUnitSystem();
  const position = readPosition(emergency, context);
  const { displayName } = emergency.sender;

  function openDirections({ lat, lng }: { lat: number; lng: number }) {
    geolocation
      .openDirections({ lat, lng, label: displayName })
      .catch(() => dispatch(toastShown('This phone has no maps app to open.')));
  }

  return {
    title: isOwn ? 'Emergency sent' : `${displayName} needs help`,
    subtitle: room ? `${room.name} · ${age}` : age,
    positionText: position
      ? `Position shared once · ±${formatDistance(Math.max(MIN_ACCURACY_M, position.accuracyM), unitSystem)}`
      : missingPositionText,
    canClear: isOwn || room?.permissions.includes('moderate') === true,
    openDirections: position && !isOwn ? () => openDirections(position) : undefined,
  };
}
