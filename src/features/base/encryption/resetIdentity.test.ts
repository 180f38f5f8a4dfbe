import {
  createEpoch,
  createRoomKeys,
  maya,
  startEncryptedApp,
  viewer,
} from '../../../../test/encryptedRoom';
import { selectContact } from './encryptionSlice';
import { resetIdentity } from './identityThunks';

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startEncryptedApp({ keys: createRoomKeys([await createEpoch(1, [viewer, maya])]) });
});
afterEach(() => jest.clearAllTimers());

const getIdentityKey = ({ store }) => store.getState().encryption.identityKey;

test('publishes a new key', async () => {
  await app.store.dispatch(resetIdentity());

  expect(getIdentityKey(app)).not.toBe(viewer.identityKey);
  expect(app.runtime.dependencies.http.request).toHaveBeenCalledWith(
    expect.objectContaining({ data: { identityKey: getIdentityKey(app) } }),
  );
});

test('keeps the new key through a restart', async () => {
  await app.store.dispatch(resetIdentity());

  const restartedApp = await startEncryptedApp({ services: app.services });

  expect(getIdentityKey(restartedApp)).toBe(getIdentityKey(app));
});

test('keeps a contact verified', async () => {
  await app.store.dispatch(resetIdentity());

  expect(selectContact(app.store.getState(), maya.userId).status).toBe('verified');
});

test('keeps the earlier key if the keychain refuses the new one', async () => {
  jest
    .spyOn(app.services.secureStorage, 'setItem')
    .mockRejectedValue(new Error('Keystore failure'));

  await expect(app.store.dispatch(resetIdentity())).rejects.toThrow('Keystore failure');

  expect(getIdentityKey(app)).toBe(viewer.identityKey);
});
