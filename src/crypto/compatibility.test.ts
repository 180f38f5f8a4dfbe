import { testRoom, testUser } from '../../test/fixtures';
import { nodeCryptography } from '../../test/nodeCryptography';
import firstRelease from '../../test/storedData/1.0.json';
import { parseStoredValue } from '../app/storedFormats';
import { deriveContentKey, openEnvelope } from './envelope';
import { decryptFile } from './fileCipher';
import { Identity } from './Identity';
import { unwrapSecrets } from './keyDistribution';

const roomId = testRoom.id;
const { share, envelope, file, fileSecret } = firstRelease.server;

test('opens an envelope of release 1.0 with its key share', () => {
  const record = parseStoredValue('identity', firstRelease.keychain[`identity.${testUser.id}`]);
  const identity = new Identity(record, nodeCryptography.getRandomBytes);
  const roomKey = {
    roomId,
    epoch: share.epoch,
    secret: unwrapSecrets(identity, roomId, share).roomKey,
  };

  const { content } = openEnvelope(roomId, deriveContentKey(roomKey, envelope), envelope);

  expect(content).toBe('Gate B');
});

test('decrypts a file of release 1.0', async () => {
  const bytes = Buffer.from(file, 'base64');
  const readBytes = async (_uri, offset, length) => bytes.subarray(offset, offset + length);
  const services = { cryptography: nodeCryptography, binaryFiles: { readBytes } };
  const chunks = [];

  await decryptFile(
    services,
    'file:///source',
    { appendBytes: chunk => chunks.push(chunk) },
    fileSecret,
  );

  expect(Buffer.concat(chunks).toString()).toBe('Running order');
});
