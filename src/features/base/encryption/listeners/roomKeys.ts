import type { GrantableItem } from '../../../../api/generated';
import type { ListenerApi } from '../../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../../app/redux';
import { encodeBase64 } from '../../../../crypto/encoding';
import { type Payload, readEpoch } from '../../../../crypto/envelope';
import type { KeySource } from '../../../../crypto/Keyring';
import { selectIsSynchronized } from '../../connection/syncSlice';
import { addRoomWorker } from '../../rooms/addRoomWorker';
import { selectIsRoomEncrypted } from '../../rooms/roomsSlice';
import {
  type EnvelopeSource,
  selectNeedsApproval,
  selectDecryptionContext,
  selectRoster,
  selectShouldLoadKeys,
} from '../encryptionSelectors';
import { roomKeysInvalidated, selectHasCurrentKeys } from '../encryptionSlice';
import {
  findKeySource,
  isGrantableKind,
  readEnvelope,
  type DecryptionContext,
} from '../lib/envelopeVerification';
import { loadRoomKeys } from '../roomKeyThunks';
import { sendEncrypted } from '../sendingThunks';

/** Every online member could write a grant. A random delay usually leaves it to one. */
const KEY_GRANT_DELAY_PER_MEMBER_MS = 150;

interface DueKeyGrant {
  item: GrantableItem;
  kind: Payload['kind'];
  source: KeySource;
}

/** The kind is signed, so the server cannot obtain a grant for an old message or position. */
function findGrantableKind(context: DecryptionContext, envelope: string): Payload['kind'] | null {
  const kind = context.openedEnvelopes[envelope]?.kind;
  const isGrantable =
    kind !== undefined &&
    isGrantableKind(kind) &&
    typeof readEnvelope(context, envelope, { kind }) === 'object';
  return isGrantable ? kind : null;
}

/** Returns the pins and documents that this phone can read and a newer member cannot. */
function listDueKeyGrants(state: RootState, roomId: string): DueKeyGrant[] {
  const context = selectDecryptionContext(state, roomId);
  const keys = context?.keys;
  if (!keys || !selectHasCurrentKeys(state, roomId)) {
    return [];
  }
  const dueKeyGrants = keys.grantableItems.flatMap(item => {
    const isDue = keys.needsRotation || readEpoch(item.grant ?? item.envelope) !== keys.latestEpoch;
    const kind = isDue && findGrantableKind(context, item.envelope);
    const source = kind && findKeySource(keys, item.envelope);
    return source ? { item, kind, source } : [];
  });
  return dueKeyGrants.length > 0 && selectNeedsApproval(state, roomId) ? [] : dueKeyGrants;
}

function uploadKeyGrant(
  roomId: string,
  { item, kind, source }: DueKeyGrant,
  listenerApi: ListenerApi,
) {
  const { http, keyring } = listenerApi.extra;
  const content = encodeBase64(keyring.getContentKey(roomId, source, item.envelope).secret);
  return listenerApi.dispatch(
    sendEncrypted(roomId, { kind: 'grant', grantedKind: kind, content }, data =>
      http.request({ method: 'PUT', url: `/rooms/${roomId}/key-grants/${item.id}`, data }),
    ),
  );
}

export function addRoomKeyListeners(
  startListening: StartListening,
  envelopeSource: EnvelopeSource,
): void {
  addRoomWorker(startListening, {
    selectIsLoaded: selectIsSynchronized,
    selectTask: (state, roomId) =>
      selectIsRoomEncrypted(state, roomId) && selectShouldLoadKeys(state, roomId, envelopeSource)
        ? roomId
        : null,
    runTask: (roomId, { dispatch }) => dispatch(loadRoomKeys(roomId)),
  });

  addRoomWorker(startListening, {
    selectIsLoaded: envelopeSource.selectIsLoaded,
    selectTask: (state, roomId) => (listDueKeyGrants(state, roomId).length > 0 ? roomId : null),
    async runTask(roomId, listenerApi) {
      const memberCount = selectRoster(listenerApi.getState(), roomId).length;
      await listenerApi.delay(Math.random() * memberCount * KEY_GRANT_DELAY_PER_MEMBER_MS);
      for (const dueKeyGrant of listDueKeyGrants(listenerApi.getState(), roomId)) {
        // Also after a failure, because the item may have been removed.
        await uploadKeyGrant(roomId, dueKeyGrant, listenerApi).finally(() =>
          listenerApi.dispatch(roomKeysInvalidated({ roomId })),
        );
      }
    },
  });
}
