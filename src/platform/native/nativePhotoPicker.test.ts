import { launchImageLibrary } from 'react-native-image-picker';

import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-webrtc', () => ({}));

it('reports the image/jpg of iOS as image/jpeg', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg', type: 'image/jpg' }] });

  const [photo] = await nativePhotoPicker.pickPhotos({
    source: 'library',
    maxCount: 1,
    maxSizePx: 100,
  });

  expect(photo.mime).toBe('image/jpeg');
});
