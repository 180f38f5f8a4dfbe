import { findLocationEncodings, readGeotaggedFile } from '../../../../test/geotaggedFiles';
import { nodeCryptography } from '../../../../test/nodeCryptography';
import { decryptFile } from '../../../crypto/fileCipher';
import { uploadRoomFile } from './fileTransfer';

const state = {
  rooms: {
    encryptedIds: ['encrypted'],
    entities: { encrypted: { encrypted: true }, plain: { encrypted: false } },
  },
};

/** The phone holds `content` as "original", and an upload stores its bytes as "uploaded". */
function createPhone(content) {
  const files = new Map([['original', content]]);
  let temporaryFileCount = 0;
  const binaryFiles = {
    readBytes: async (uri, offset, length) =>
      Uint8Array.from(files.get(uri).subarray(offset, offset + length)),
    createTemporaryFile() {
      const uri = `temporary-${temporaryFileCount++}`;
      files.set(uri, Buffer.alloc(0));
      return {
        appendBytes: bytes => files.set(uri, Buffer.concat([files.get(uri), bytes])),
        getUri: () => uri,
      };
    },
    deleteFile: uri => files.delete(uri),
  };
  const services = { binaryFiles, cryptography: nodeCryptography };
  const http = {
    async uploadFile({ uri }) {
      files.set('uploaded', files.get(uri));
      return { url: '/media/1' };
    },
  };

  /** Resolves with what a recipient reads. */
  async function sendFile(roomId) {
    const file = { uri: 'original', name: 'attachment', mime: 'application/octet-stream' };
    const { secret } = await uploadRoomFile(roomId, file, {})(null, () => state, {
      http,
      services,
    });
    if (!secret) {
      return files.get('uploaded');
    }
    const output = binaryFiles.createTemporaryFile();
    await decryptFile(services, 'uploaded', output, secret);
    return files.get(output.getUri());
  }

  return { files, sendFile };
}

describe.each(['plain', 'encrypted', null])('with roomId %s', roomId => {
  test.each(['photo.heic', 'loci.mp4'])('sends %s without its location', async fileName => {
    const content = readGeotaggedFile(fileName);

    const receivedContent = await createPhone(content).sendFile(roomId);

    expect(receivedContent).toHaveLength(content.length);
    expect(findLocationEncodings(receivedContent)).toEqual([]);
  });

  test('sends a text file unchanged', async () => {
    const content = Buffer.from('Meet at +48.8584+002.2945/');

    expect(await createPhone(content).sendFile(roomId)).toEqual(content);
  });
});

test('deletes the copy after the upload', async () => {
  const { files, sendFile } = createPhone(readGeotaggedFile('photo.heic'));

  await sendFile('plain');

  expect([...files.keys()]).toEqual(['original', 'uploaded']);
});

test('refuses a video whose tags cannot be found', async () => {
  const { sendFile } = createPhone(readGeotaggedFile('track.mp4').subarray(0, 1000));

  await expect(sendFile('plain')).rejects.toMatchObject({ code: 'malformed_media' });
});
