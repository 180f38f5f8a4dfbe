import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { createStreetArchive } from './streetArchives.js';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'squelch-map-'));
const archivePath = path.join(outputDirectory, 'Old Town.pmtiles');

function runScript(...scriptArguments) {
  const nodeArguments = [
    '--import=tsx',
    'scripts/mapRegion/main.ts',
    `--output=${outputDirectory}`,
  ];
  return spawnSync(process.execPath, [...nodeArguments, ...scriptArguments], { encoding: 'utf8' });
}

function readOutput(fileName) {
  return readFileSync(path.join(outputDirectory, fileName), 'utf8');
}

beforeAll(() => {
  writeFileSync(archivePath, createStreetArchive());
  expect(runScript(archivePath)).toMatchObject({ status: 0 });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it('writes two images and the labels of each tile, and names them in the region’s module', () => {
  const requiredNames = [
    ...readOutput('old_town/index.ts').matchAll(/require\('\.\/(.+?)'\)/g),
  ].map(([, name]) => name);

  expect(requiredNames).toHaveLength(5 * 3);
  expect(readdirSync(path.join(outputDirectory, 'old_town'))).toEqual(
    ['index.ts', ...requiredNames].sort(),
  );
});

it('lists the region for the app', () => {
  expect(readOutput('index.ts')).toContain('./old_town/index');
});

it('refuses a file that is not an archive', () => {
  expect(runScript('package.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not a PMTiles'),
  });
});

it('refuses bounds outside the archive', () => {
  expect(runScript(archivePath, '--bounds=0,0,1,1')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('overlap the archive'),
  });
});
