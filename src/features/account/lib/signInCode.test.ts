import { parseSignInCode } from './signInCode';

it.each([
  ' 012345 ',
  '012 345',
  '012-345',
  '0 1 2 3 4 5',
  '０１２３４５',
  '٠١٢٣٤٥',
  '۰۱۲۳۴۵',
  '०१२३४५',
  '98012345',
  'Your Squelch code is 012345. It works once and expires in 10 minutes.',
])('reads code 012345 from %j', text => {
  expect(parseSignInCode(text)).toBe('012345');
});

it('keeps a partly typed code', () => {
  expect(parseSignInCode('01')).toBe('01');
});
