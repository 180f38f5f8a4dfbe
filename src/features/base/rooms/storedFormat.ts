import { mapValues } from '../../../utils/mapValues';

type StoredRooms = { entities?: Record<string, object> };

function addRoomFields({ entities = {}, ...slice }: StoredRooms, fields: object) {
  return { ...slice, entities: mapValues(entities, room => ({ ...fields, ...room })) };
}

/** The next load of the rooms replaces these values. */
export function addRoomAppearance(slice: StoredRooms) {
  return addRoomFields(slice, { color: 'indigo', icon: null });
}

export function addRoomPeer(slice: StoredRooms) {
  return addRoomFields(slice, { peer: null });
}

/** A stored room allows no sending until it has been loaded again. */
export function addSendStates(slice: StoredRooms) {
  return addRoomFields(slice, { sendStates: [] });
}

export function addEmergencySettings(slice: StoredRooms) {
  return addRoomFields(slice, { emergencyEnabled: true, allowsEmergencies: false });
}

export function convertReplaySetting({ entities = {}, ...slice }: StoredRooms) {
  const rooms = mapValues(entities, ({ replayEnabled, ...room }: { replayEnabled?: boolean }) => ({
    ...room,
    replayMinutes: replayEnabled ? 15 : 0,
  }));
  return { ...slice, entities: rooms };
}
