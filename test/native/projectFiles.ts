import { readdirSync, readFileSync } from 'node:fs';

const BUILD_OUTPUT_PATTERN = /^(build|DerivedData|Pods)$/;

/** Returns the paths under `directory` that match `pattern`, relative to the repository's root. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const path = `${directory}/${entry.name}`;
    if (entry.isDirectory()) {
      return BUILD_OUTPUT_PATTERN.test(entry.name) ? [] : findFiles(path, pattern);
    }
    return pattern.test(path) ? [path] : [];
  });
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readSources(directory: string, pattern: RegExp): string[] {
  return findFiles(directory, pattern).map(readText);
}

/** Returns the first capture group of each match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '');
}
