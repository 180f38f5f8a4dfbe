import { files } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { nativeFileUi } from './nativeFileUi';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('expo-file-system', () => {
  const uris = new Set();
  function File(uri) {
    const name = uri.split('/').at(-1);
    return { uri, name, exists: uris.has(uri), delete: () => uris.delete(uri) };
  }
  const cache = { uri: 'file:///cache/', list: () => [...uris].map(File) };
  return { File, Paths: { cache }, files: uris };
});

const OPTIONS = { source: 'library', maxCount: 1, maxSizePx: 100 };

beforeEach(() => files.clear());

it('reports the image/jpg of iOS as image/jpeg', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', type: 'image/jpg' }] });

  const [photo] = await nativePhotoPicker.pickPhotos(OPTIONS);

  expect(photo.mime).toBe('image/jpeg');
});

it('deletes only the copies that a pick on Android makes without reporting them', async () => {
  const [earlierUri, unreportedUri, reportedUri] = [1, 2, 3].map(
    number => `file:///cache/rn_image_picker_lib_temp_${number}.jpg`,
  );
  files.add(earlierUri);
  launchImageLibrary.mockImplementation(async () => {
    files.add(unreportedUri).add(reportedUri).add('file:///cache/download');
    return { assets: [{ uri: reportedUri }] };
  });

  await nativePhotoPicker.pickPhotos(OPTIONS);

  expect([...files]).toEqual([earlierUri, reportedUri, 'file:///cache/download']);
});

it.each([
  ['ios', 'file:///tmp/a.jpg', false],
  ['android', 'file:///cache/a.jpg', false],
  ['android', 'content://documents/1', true],
  ['android', 'file:///storage/a.pdf', true],
])('on %s, keeps the picked file %s: %s', (platform, uri, isKept) => {
  jest.replaceProperty(Platform, 'OS', platform);
  files.add(uri);

  nativeFileUi.deletePickedCopy({ uri });

  expect(files.has(uri)).toBe(isKept);
});
