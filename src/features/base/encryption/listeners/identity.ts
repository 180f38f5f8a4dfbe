import { RequestError } from '../../../../api/errors';
import { matchChange, type RootState, type StartListening } from '../../../../app/redux';
import { userSynchronized } from '../../session/accountSlice';
import { signedOut } from '../../session/sessionSlice';
import { deleteIdentity, loadIdentity, publishIdentity, saveTrustRecord } from '../identityThunks';

function selectSignedInUserId({ account, session }: RootState): string | undefined {
  return session.status === 'signedIn' ? account.user?.id : undefined;
}

/** A request fails when the connection or session ends. Loading a room's keys repeats it. */
function rethrowUnexpectedError(error: unknown): void {
  if (!(error instanceof RequestError)) {
    throw error;
  }
}

export function addIdentityListeners(startListening: StartListening): void {
  // Cached messages open without a connection.
  startListening({
    predicate: matchChange(selectSignedInUserId),
    async effect(_action, listenerApi) {
      const { dispatch, extra } = listenerApi;
      if (selectSignedInUserId(listenerApi.getState())) {
        await dispatch(loadIdentity()).catch(rethrowUnexpectedError);
      } else {
        extra.keyring.setIdentity(null);
      }
    },
  });

  // Every account publishes a key, so that it is ready when a host admits the user to a room.
  startListening({
    actionCreator: userSynchronized,
    effect: (_action, { dispatch }) => dispatch(publishIdentity()).catch(rethrowUnexpectedError),
  });

  startListening({
    predicate: (_action, { encryption, rooms }, previousState) =>
      encryption.isIdentityLoaded &&
      (encryption.contacts !== previousState.encryption.contacts ||
        rooms.encryptedIds !== previousState.rooms.encryptedIds),
    effect: (_action, { dispatch }) => dispatch(saveTrustRecord()),
  });

  startListening({
    actionCreator: signedOut,
    async effect({ payload: reason }, listenerApi) {
      const userId = listenerApi.getOriginalState().account.user?.id;
      if (userId && reason === 'account_deleted') {
        await listenerApi.dispatch(deleteIdentity(userId));
      }
    },
  });
}
