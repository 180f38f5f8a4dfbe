import { sha256 } from '@noble/hashes/sha2.js';

import { mockService } from '../../../../test/createTestRuntime';
import { nodeCryptography } from '../../../../test/nodeCryptography';
import { encodeBase64 } from '../../../crypto/encoding';
import { Keyring } from '../../../crypto/Keyring';
import { downloadRoomFile, uploadRoomFile } from './fileTransfer';
import { toStoredFile } from './toStoredFile';

const emptyFile = {
  url: '/media/1',
  name: 'photo.jpg',
  secret: { key: '', digest: encodeBase64(sha256(new Uint8Array())) },
};

/** Every download of this phone is empty. */
function createPhone() {
  const files = new Map();
  const getPath = ({ key, variant }) => `${key}/${variant}`;
  const storeFile = async (_source, file) => files.set(getPath(file), file);
  const dependencies = {
    http: { getFileSource: uri => ({ uri }) },
    keyring: new Keyring(),
    services: {
      binaryFiles: mockService({ createTemporaryFile: mockService, readBytes: async () => [] }),
      fileStore: mockService({
        downloadFile: storeFile,
        importFile: storeFile,
        findFile: async file => files.get(getPath(file)),
      }),
    },
  };
  return {
    downloadFile: (file, options) =>
      downloadRoomFile(file, toStoredFile(file), options)(null, null, dependencies),
    hasCopy: file => files.has(getPath(toStoredFile(file))),
  };
}

test('does not reuse the copy of another file with the same address and name', async () => {
  const phone = createPhone();
  await phone.downloadFile(emptyFile);

  const download = phone.downloadFile({ ...emptyFile, secret: { key: '', digest: 'other' } });

  await expect(download).rejects.toThrow('does not match secret.digest');
});

test('stores no plaintext after a cancellation', async () => {
  const phone = createPhone();

  await expect(phone.downloadFile(emptyFile, { signal: { aborted: true } })).rejects.toThrow(
    'aborted',
  );

  expect(phone.hasCopy(emptyFile)).toBe(false);
});

test('sends a HEIC file as a re-encoded JPEG', async () => {
  const state = {
    rooms: { encryptedIds: ['room-1'], entities: { 'room-1': { encrypted: true } } },
  };
  const dependencies = {
    http: { uploadFile: async () => ({ url: '/media/1' }) },
    services: {
      binaryFiles: mockService({ createTemporaryFile: mockService, readBytes: async () => [] }),
      cryptography: nodeCryptography,
      photoEncoder: { reencodePhoto: async () => ({ uri: 'copy', width: 40, height: 80 }) },
    },
  };
  const file = { uri: 'original', name: 'IMG_0001.HEIC', mime: 'image/heic' };

  const upload = await uploadRoomFile('room-1', file, {})(null, () => state, dependencies);

  expect(upload).toMatchObject({ name: 'IMG_0001.jpg', mime: 'image/jpeg', width: 40 });
});
