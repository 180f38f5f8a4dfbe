import { execFileSync, spawnSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createPremiumRoom, createRecording, waitForRecording } from '../../../test/recordings.js';
import { startAiServer } from '../../../test/startAiServer.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { hashSha256 } from '../../lib/hash.js';
import { PUBLIC_KEY_PATH } from './exporting.js';
import { formatOffset } from './textViews.js';

const DAY_MS = 86_400_000;

const aiServer = await startAiServer();
const exportSigningKey = generateKeyPairSync('ed25519').privateKey;
const server = await startTestServer({ integrations: { ...aiServer.clients, exportSigningKey } });
const visitor = supertest(server.url);
afterAll(() => server.stop().then(aiServer.stop));

aiServer.interceptors.transcription = response => response.json({ text: 'Gate <i>C</i>' });
const { host, member, roomId } = await createPremiumRoom(server, { name: '"><b>Crew</b>' });
const { path } = await createRecording(server, roomId, [member]);

describe('share links', () => {
  async function issueLink() {
    const response = await host.post(`${path}/share-link`).expect(201);
    return new URL(response.body.url).pathname;
  }

  it("names the time zone of the recording's date", async () => {
    const page = await visitor.get(await issueLink());

    expect(page.text).toMatch(/Recording · \w+ \d+, \d{4} at \d+:\d\d\s[AP]M UTC/);
  });

  it('serves a range of the audio without a session for 7 days', async () => {
    const link = await issueLink();

    server.clock.advance(7 * DAY_MS - 60_000);

    await visitor.get(`${link}/audio.m4a`).set('Range', 'bytes=0-99').expect(206);
  });

  it.each([
    ['expired', () => server.clock.advance(7 * DAY_MS)],
    ['been revoked', () => host.delete(`${path}/share-link`)],
    ['been replaced', issueLink],
  ])('serves nothing once the link has %s', async (_title, endLink) => {
    const link = await issueLink();

    await endLink();

    await visitor.get(link).expect(404, /no longer works/);
    await visitor.get(`${link}/audio.m4a`).expect(404);
  });

  it('explains a malformed link', async () => {
    await visitor.get('/listen/%00').expect(404, /no longer works/);
  });

  it('shows markup in the room name and the transcript as text', async () => {
    const { text } = await visitor.get(await issueLink());

    expect(text).toContain('&quot;&gt;&lt;b&gt;Crew&lt;/b&gt;');
    expect(text).toContain('Gate &lt;i&gt;C&lt;/i&gt;');
    expect(text).not.toMatch(/<[bi]>/);
  });

  it('shows a translation that a member has requested', async () => {
    await member.put(`${path}/translations/es`).expect(204);
    await waitForRecording(member, path, ({ translations }) => translations.es.state === 'ready');

    const { text } = await visitor.get(await issueLink()).query({ language: 'es' });

    expect(text).toContain('Stand-in translation (es): Gate');
  });

  it('shows the original for a language without a translation', async () => {
    const { text } = await visitor.get(await issueLink()).query({ language: 'constructor' });

    expect(text).toContain('>Gate &lt;i&gt;C');
  });

  it('hides the link from a member who cannot issue one', async () => {
    await issueLink();

    expect((await member.get(path)).body).toMatchObject({ shareLink: null, shareToken: null });
  });

  it.each([
    [0, '0:00'],
    [612.9, '10:12'],
    [3601, '1:00:01'],
  ])('formats the offset %d s as %s', (offsetSec, expectedText) => {
    expect(formatOffset(offsetSec)).toBe(expectedText);
  });
});

describe('exports', () => {
  async function extractExport() {
    const directory = await mkdtemp(join(tmpdir(), 'squelch-export-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const { url, verificationHash } = (await member.get(`${path}/export`)).body;
    await writeFile(
      join(directory, 'export.zip'),
      (await member.get(url).responseType('blob')).body,
    );
    await writeFile(
      join(directory, 'squelch-export-key.pem'),
      (await visitor.get(PUBLIC_KEY_PATH)).text,
    );
    execFileSync('unzip', ['export.zip'], { cwd: directory });
    return { directory, verificationHash };
  }

  function verifyExport(directory) {
    const commands = [
      'openssl pkeyutl -verify -pubin -inkey squelch-export-key.pem -rawin -in manifest.sha256 -sigfile manifest.sig',
      'shasum -a 256 -c manifest.sha256',
    ];
    return spawnSync(commands.join(' && '), { cwd: directory, shell: true }).status === 0;
  }

  it('passes verification with openssl and shasum', async () => {
    expect(verifyExport((await extractExport()).directory)).toBe(true);
  });

  it.each(['audio.m4a', 'transcript.txt', 'summary.txt', 'manifest.sha256', 'manifest.sig'])(
    'fails verification with one changed byte in %s',
    async fileName => {
      const { directory } = await extractExport();
      const content = await readFile(join(directory, fileName));

      content[10] ^= 1;
      await writeFile(join(directory, fileName), content);

      expect(verifyExport(directory)).toBe(false);
    },
  );

  it('has the hash of its manifest as the verification hash', async () => {
    const { directory, verificationHash } = await extractExport();

    expect(hashSha256(await readFile(join(directory, 'manifest.sha256')))).toBe(verificationHash);
  });

  it('names the speakers in the transcript', async () => {
    const { directory } = await extractExport();

    expect(await readFile(join(directory, 'transcript.txt'), 'utf8')).toBe(
      '[0:00] Jonas: Gate <i>C</i>\n',
    );
  });

  it('refuses a download whose verification hash is out of date', async () => {
    await member.get(`${path}/export/${hashSha256('earlier manifest')}`).expect(404);
  });
});
