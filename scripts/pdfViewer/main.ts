// Bundles page.ts, pdf.js and its data files into one HTML file, which needs no network or file access.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_FILE = 'assets/pdfViewer.html';
/** Character maps, image decoders, and the two standard fonts that phones have no substitute for. */
const DATA_FILE_PATTERNS = {
  cmaps: /\.bcmap$/,
  standard_fonts: /^Foxit(Symbol|Dingbats)\.pfb$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src data: blob:',
].join('; ');

const dataFiles = Object.entries(DATA_FILE_PATTERNS).flatMap(([directoryName, pattern]) => {
  const directory = path.join('node_modules/pdfjs-dist', directoryName);
  return readdirSync(directory)
    .filter(fileName => pattern.test(fileName))
    .map(fileName => [fileName, readFileSync(path.join(directory, fileName), 'base64')]);
});

const { outputFiles } = buildSync({
  entryPoints: ['scripts/pdfViewer/page.ts'],
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['safari16.4', 'chrome110'],
  define: { DATA_FILES: JSON.stringify(Object.fromEntries(dataFiles)) },
  write: false,
});

writeFileSync(
  OUTPUT_FILE,
  `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>canvas { position: fixed; inset: 0; width: 100%; height: 100% }</style>
<script>${outputFiles.map(file => file.text).join('')}</script>
`,
);
