import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { findFiles, readText } from './projectFiles';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers from an error with an ERROR node, or by inserting a token of zero width. */
function findErrorNodes(node) {
  const { start, end } = node.range();
  const isError = node.kind() === 'ERROR' || start.index === end.index;
  return isError ? [node] : node.children().flatMap(findErrorNodes);
}

function findSyntaxErrors(language, source) {
  return findErrorNodes(parse(language, source).root()).map(
    node => `line ${node.range().start.line + 1}: ${node.text().slice(0, 80) || node.kind()}`,
  );
}

test.each(findFiles('android/app/src', /\.kt$/))('%s parses', path => {
  expect(findSyntaxErrors('kotlin', readText(path))).toEqual([]);
});

test.each(findFiles('ios', /\.swift$/))('%s parses', path => {
  expect(findSyntaxErrors('swift', readText(path))).toEqual([]);
});

test.each([
  ['kotlin', 'fun main() { print(1 }'],
  ['swift', 'func main() { print(1 }'],
])('the %s parser reports an unclosed parenthesis', (language, source) => {
  expect(findSyntaxErrors(language, source)).not.toEqual([]);
});
