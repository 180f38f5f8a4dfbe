import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runExpo } from './runExpo';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|server|node_modules\/(react-native-web|react-dom))\//;

const { values: options } = parseArgs({
  options: {
    platform: { type: 'string', multiple: true, default: ['ios', 'android'] },
    // Still finds syntax that Hermes lacks, in a fraction of the time.
    unoptimized: { type: 'boolean' },
  },
});

function compileBytecode(bundlePath: string, outputPath: string): void {
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = `${packageDirectory}/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  execFileSync(
    hermescPath,
    [
      '-emit-binary',
      options.unoptimized ? '-O0' : '-O',
      '-w',
      '-output-source-map',
      '-out',
      outputPath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
}

function assertReleaseSourcesOnly(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source.replace(process.cwd(), '')),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources:\n${forbiddenSources.join('\n')}`);
  }
}

for (const platform of options.platform) {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  runExpo([
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds: hermesc optimizes, so minifying only costs time.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertReleaseSourcesOnly(sourceMapPath);
  compileBytecode(bundlePath, path.join(outputDirectory, 'main.hbc'));
}
