import { readdir } from 'node:fs/promises';

import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';
import { getFileId } from '../schemas/files.js';

const server = await startTestServer();
afterAll(() => server.stop());

const uploader = await server.createUser();
const otherUser = await server.createUser();
const rotatedPhoto = await sharp({
  create: { width: 400, height: 300, channels: 3, background: 'red' },
})
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

describe('uploading', () => {
  it('stores a rotated photo upright and without EXIF', async () => {
    const { body: file } = await uploader.uploadFile(rotatedPhoto, 'photo.jpg');

    const metadata = await sharp((await uploader.get(file.url)).body).metadata();

    expect(file).toMatchObject({ width: 300, height: 400 });
    expect(metadata).toMatchObject({ width: 300, height: 400 });
    expect(metadata.exif).toBeUndefined();
  });

  it('detects the type from the content', async () => {
    expect((await uploader.uploadFile(rotatedPhoto, 'IMG_0001.HEIC')).body.mime).toBe('image/jpeg');
  });

  it('keeps a file name that is not ASCII', async () => {
    expect((await uploader.uploadFile(Buffer.from('a'), 'План 会議.txt')).body.name).toBe(
      'План 会議.txt',
    );
  });

  it('decodes a file name that React Native has percent-encoded', async () => {
    const name = 'Résumé 100% final.txt';

    const response = await uploader.uploadFile(Buffer.from('a'), encodeURIComponent(name));

    expect(response.body.name).toBe(name);
  });

  it('accepts a file of exactly 25 MB', async () => {
    expect((await uploader.uploadFile(Buffer.alloc(25 * 1024 * 1024), 'a.bin')).status).toBe(201);
  });

  it('refuses an image of more than 100 megapixels', async () => {
    const image = await sharp({
      create: { width: 10_001, height: 10_000, channels: 3, background: 'red' },
    })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

    expect((await uploader.uploadFile(image, 'huge.jpg')).body.error.code).toBe('image_too_large');
  });

  it.each([
    ['empty_file', 'empty.txt', Buffer.alloc(0)],
    ['file_too_large', 'large.bin', Buffer.alloc(26 * 1024 * 1024)],
    ['invalid_image', 'truncated.jpg', rotatedPhoto.subarray(0, rotatedPhoto.length - 400)],
    ['invalid_image', 'text.png', Buffer.from('not an image')],
  ])('answers %s for %s and keeps no temporary file', async (errorCode, fileName, content) => {
    const response = await uploader.uploadFile(content, fileName);

    expect(response.body.error.code).toBe(errorCode);
    expect(await readdir(server.context.storage.uploadDirectory)).toEqual([]);
  });
});

describe('downloading', () => {
  it('hides an unattached upload from other users', async () => {
    const { body: file } = await uploader.uploadFile(rotatedPhoto, 'photo.jpg');

    expect((await otherUser.get(file.url)).status).toBe(404);
  });

  it('shows an avatar to any signed-in user', async () => {
    const { body: file } = await uploader.uploadFile(rotatedPhoto, 'photo.jpg');

    await uploader.patch('/me', { avatarUrl: file.url }).expect(200);

    expect((await otherUser.get(file.thumbnailUrl)).type).toBe('image/webp');
  });

  it('serves a byte range', async () => {
    const { body: file } = await uploader.uploadFile(Buffer.from('0123456789'), 'digits.txt');

    expect((await uploader.get(file.url).set('Range', 'bytes=2-4').expect(206)).text).toBe('234');
  });

  it('serves HTML as a sandboxed binary attachment', async () => {
    const { body: file } = await uploader.uploadFile(Buffer.from('<h1>Page</h1>'), 'page.html');

    expect((await uploader.get(file.url)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringContaining('attachment'),
      'content-security-policy': expect.stringContaining('sandbox'),
    });
  });
});

it('deletes an upload that is unused after 24 hours', async () => {
  const { body: file } = await uploader.uploadFile(rotatedPhoto, 'photo.jpg');
  server.clock.advance(25 * 3_600_000);

  await server.runJob('deleteUnusedFiles');

  expect((await uploader.get(file.url)).status).toBe(404);
  await expect
    .poll(() => readdir(server.context.storage.getPath('')))
    .not.toContain(getFileId(file.url));
});
