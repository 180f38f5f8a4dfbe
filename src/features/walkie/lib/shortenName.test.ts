import { shortenName } from './shortenName';

const NAMES = ['Dana Whitfield', 'First Aid', 'Maya Lindqvist', 'Maya Chen'];

it.each([
  ['Dana Whitfield', 'Dana'],
  ['First Aid', 'First Aid'],
  ['Maya Lindqvist', 'Maya Lindqvist'],
])('shows %s as %s', (name, expected) => {
  expect(shortenName(name, NAMES)).toBe(expected);
});
