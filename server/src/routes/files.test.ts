import { readdir, readFile } from 'node:fs/promises';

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

  it.each(['20%DE tax 100%Cash.pdf', '50%25 off.txt', '100%CE.txt'])(
    'keeps the percent signs in %s',
    async name => {
      expect((await uploader.uploadFile(Buffer.from('a'), name)).body.name).toBe(name);
    },
  );

  it('accepts a GIF of 120 frames at 720p', async () => {
    const header = '4749463839610005d002800000000000ffffff';
    const onePixelFrame = '21f90400040000002c0000000001000100000202440100';
    const gif = Buffer.from(`${header}${onePixelFrame.repeat(120)}3b`, 'hex');

    const { body: file } = await uploader.uploadFile(gif, 'clip.gif').expect(201);

    const metadata = await sharp((await uploader.get(file.url)).body).metadata();
    expect(metadata).toMatchObject({ width: 1280, height: 720, pages: 120 });
  });

  it.each(['\n', '\ufeff\r\n', ' '.repeat(1000)])(
    'detects a PDF after leading bytes (%#)',
    async prefix => {
      const response = await uploader.uploadFile(Buffer.from(`${prefix}%PDF-1.7\n`), 'plan.pdf');

      expect(response.body.mime).toBe('application/pdf');
    },
  );

  it('detects an MP3 after padding', async () => {
    const content = Buffer.concat([
      Buffer.alloc(100),
      Buffer.from('fffb9064', 'hex'),
      Buffer.alloc(413),
    ]);

    expect((await uploader.uploadFile(content, 'song.mp3')).body.mime).toBe('audio/mpeg');
  });

  it('keeps the type of a 3GP file with a picture', async () => {
    const video = await readFile(new URL('../../../test/geotagged/loci.3gp', import.meta.url));

    expect((await uploader.uploadFile(video, 'clip.m4a')).body.mime).toBe('video/3gpp');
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
