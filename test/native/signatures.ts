import { findCaptures } from './projectFiles';

/** Formats a method as `name(type, type)`. Java's `boolean` is Kotlin's `Boolean`, so case is dropped. */
function formatJvmSignature(
  [, name, parameters = '']: RegExpMatchArray,
  typePattern: RegExp,
): string {
  return `${name}(${findCaptures(parameters, typePattern).join(', ').toLowerCase()})`;
}

export function getAbstractJavaMethods(source: string): string[] {
  const matches = [...source.matchAll(/public abstract [^(;{]+ (\w+)\(([^)]*)\);/g)];
  return matches.map(match => formatJvmSignature(match, /(\w+) \w+(?:,|$)/g));
}

export function getKotlinOverrides(source: string): string[] {
  const matches = [...source.matchAll(/override fun (\w+)\(([^)]*)\)/g)];
  return matches.map(match => formatJvmSignature(match, /: (\w+)/g));
}

/** Formats each instance method as `(returnType)label:(type)label:(type)`. */
export function getObjcMethods(source: string): string[] {
  return findCaptures(source, /^- (\([^;{]+)[;{]/gm).map(declaration =>
    declaration.replace(/(:\s*\([^:]*\))\s*\w+/g, '$1').replace(/\s|_Nullable|nullable/g, ''),
  );
}

export function getObjcSelectors(source: string): string[] {
  return getObjcMethods(source).map(method => method.replace(/\([^:]*\)/g, ''));
}

/** Returns the text from a line that starts with `opening` to the next `@end`. */
export function getObjcBlock(source: string, opening: string): string {
  return new RegExp(`^${opening}\\b.*?^@end`, 'ms').exec(source)?.[0] ?? '';
}
