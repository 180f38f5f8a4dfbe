import { findCaptionSide } from './captionSide';
import { getWorldSize } from './projection';

const ZOOM = 15;

/** `offsetY` is in screen points at `ZOOM`. */
function createItem(type, offsetY = 0) {
  return { type, name: 'Gate B', x: 0.5, y: 0.5 + offsetY / getWorldSize(ZOOM) };
}

it('ignores a member beside the caption', () => {
  const member = { ...createItem('member', -60), x: 0.5 + 100 / getWorldSize(ZOOM) };

  expect(findCaptionSide(createItem('pin'), [member], ZOOM)).toBe('above');
});

it('moves the caption of a site point away from a pin', () => {
  expect(findCaptionSide(createItem('point'), [createItem('pin', 60)], ZOOM)).toBe('above');
});

it.each([
  { type: 'pin', memberOffsets: [], expected: 'above' },
  { type: 'pin', memberOffsets: [0], expected: 'above' },
  { type: 'pin', memberOffsets: [-60], expected: 'below' },
  { type: 'pin', memberOffsets: [-60, 20], expected: undefined },
  { type: 'point', memberOffsets: [], expected: 'below' },
  { type: 'point', memberOffsets: [40], expected: 'above' },
])(
  'gives a $type the caption side $expected with members at offsets $memberOffsets',
  ({ type, memberOffsets, expected }) => {
    const members = memberOffsets.map(offsetY => createItem('member', offsetY));

    expect(findCaptionSide(createItem(type), members, ZOOM)).toBe(expected);
  },
);
