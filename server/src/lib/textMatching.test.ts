import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import {
  convertDigitsToAscii,
  foldText,
  hasVisibleCharacter,
  matchesQuery,
} from './textMatching.js';

it('is identical to the copy in the app', async () => {
  const readSource = path => readFile(new URL(path, import.meta.url), 'utf8');

  expect(await readSource('../../../src/utils/textMatching.generated.ts')).toBe(
    await readSource('./textMatching.ts'),
  );
});

it('converts the digits of every decimal numbering system', () => {
  const numbers = Intl.supportedValuesOf('numberingSystem')
    .map(numberingSystem =>
      (1234567890).toLocaleString('en', { numberingSystem, useGrouping: false }),
    )
    .filter(number => /^\p{Nd}+$/u.test(number));

  expect(new Set(numbers.map(convertDigitsToAscii))).toEqual(new Set(['1234567890']));
});

it.each([
  ['YILDIZ', 'Yıldız'],
  ['ismail', 'İSMAİL'],
  ['lucja', 'Łucja'],
  ['soren', 'Søren'],
  ['STRASSE', 'Straße'],
  ['dang', 'Đặng'],
  ["o'brien", 'O’Brien'],
  ['ΝΙΚΟΣ', 'Νίκος'],
  ['петр', 'Пётр'],
  ['احمد', 'أَحْمَد'],
  ['علي', 'علی'],
  ['שלום', 'שָׁלוֹם'],
  ['ﾊﾞｽ', 'バス'],
])('folds %s and %s to the same text', (typedText, storedText) => {
  expect(foldText(typedText)).toBe(foldText(storedText));
});

it.each([
  ['バス', '次のバスは三時'],
  ['スーパーマーケット', '駅前のスーパーマーケットで'],
  ['会', '明天开会'],
  ['wifi', '会场WiFi密码'],
  ['ประตู', 'เจอกันที่ประตูสอง'],
  ['ទ្វារ', 'ជួបគ្នានៅទ្វារ'],
  ['회의', '내일 회의가 있어요'],
  ['hotel', 'à l’hôtel'],
  ['dont', "I don't know"],
  ['باب', 'عند الباب'],
  ['12', 'بوابة ١٢'],
  ['🇵🇱', 'Go 🇵🇱'],
])('finds %s in %s', (query, text) => {
  expect(matchesQuery(text, query)).toBe(true);
});

it.each([
  ['バス', 'パスワード'],
  ['バス', 'スーパー'],
  ['上海', '海上'],
  ['काम', 'कम'],
  ['ป่า', 'ป้า'],
  ['가', '강'],
  ['мой', 'мои'],
  ['?', 'Ready?'],
])('does not find %s in %s', (query, text) => {
  expect(matchesQuery(text, query)).toBe(false);
});

describe('hasVisibleCharacter', () => {
  it.each(['', ' \u00a0', '\u200b\u200d', '\u3164', '\u2800', '\u202e', '\u0301', '\u{e0041}'])(
    'is false for %j',
    text => expect(hasVisibleCharacter(text)).toBe(false),
  );

  it.each(['\u200bA', '李', '❤️', '👩‍🚒', '.'])('is true for %j', text =>
    expect(hasVisibleCharacter(text)).toBe(true),
  );
});
