// Writes the licence notices of the app's font and production packages to assets/licenses.json.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PackageLicense } from '../src/features/account/about/licenses';

const OUTPUT_FILE = 'assets/licenses.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice|ofl)([._-]|$)/i;
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright (\([cC]\)|©|\d{4}).*$/gm;

interface LockEntry {
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
}

/** Optional packages are left out: they are build tools that differ by operating system. */
function listProductionPackages() {
  const lockFile = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
    packages: Record<string, LockEntry>;
  };
  return Object.entries(lockFile.packages)
    .filter(
      ([directory, entry]) => directory && !entry.dev && !entry.devOptional && !entry.optional,
    )
    .map(([directory, { license = 'Custom' }]) => ({
      name: directory.replace(/.*node_modules\//, ''),
      license,
      directory,
    }));
}

function readLicenseFiles(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => readFileSync(path.join(directory, entry.name), 'utf8'))
    .join('\n\n');
}

/** Joins the lines of each paragraph, so that the text wraps to the width of a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

const font = { name: 'Manrope', license: 'OFL-1.1', directory: 'assets/fonts' };
// A development dependency whose code ships inside assets/pdfViewer.html.
const pdfViewer = {
  name: 'pdfjs-dist',
  license: 'Apache-2.0',
  directory: 'node_modules/pdfjs-dist',
};
const pdfViewerData = ['cmaps', 'standard_fonts', 'wasm'].map(name => ({
  name: `${pdfViewer.name}/${name}`,
  license: 'Custom',
  directory: `${pdfViewer.directory}/${name}`,
}));
const sourcesByName = new Map(
  [font, pdfViewer, ...pdfViewerData, ...listProductionPackages()].map(source => [
    source.name,
    source,
  ]),
);

const texts: string[] = [];
const packages = [...sourcesByName.values()]
  .sort((first, second) => first.name.localeCompare(second.name, 'en'))
  .map(({ name, license, directory }): PackageLicense => {
    const notice = readLicenseFiles(directory) || `Published under the ${license} licence.`;
    const copyrightLines = notice.match(COPYRIGHT_LINE_PATTERN) ?? [];
    const text = unwrapParagraphs(notice.replace(COPYRIGHT_LINE_PATTERN, ''));
    if (!texts.includes(text)) {
      texts.push(text);
    }
    const copyright = copyrightLines.map(line => line.trim()).join('\n');
    return { name, license, copyright, textIndex: texts.indexOf(text) };
  });

writeFileSync(OUTPUT_FILE, `${JSON.stringify({ packages, texts })}\n`);
console.log(`${OUTPUT_FILE}: ${packages.length} packages`);
