import { expect, it } from 'vitest';

import { SpeakerSelector } from './SpeakerSelector.js';

function createFullSelector() {
  const selector = new SpeakerSelector();
  selector.addLevel('a', -20, 0);
  selector.addLevel('b', -50, 0);
  selector.addLevel('c', -30, 0);
  return selector;
}

it('replaces the quietest of three speakers with a clearly louder one', () => {
  const selector = createFullSelector();

  selector.addLevel('d', -25, 20);

  expect(selector.selectedIds).toEqual(['a', 'c', 'd']);
});

it('keeps its selection against a slightly louder speaker', () => {
  expect(createFullSelector().addLevel('d', -47, 20)).toBe(false);
});

it('forwards a short pause but not lasting silence', () => {
  const selector = createFullSelector();

  expect(selector.addLevel('a', -90, 1000)).toBe(true);
  expect(selector.addLevel('a', -90, 2000)).toBe(false);
});

it('does not report background noise as speech', () => {
  expect(createFullSelector().listSpeakingIds(0)).toEqual(['a', 'c']);
});
