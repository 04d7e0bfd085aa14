import { findNameTop } from './reticleLayout';

test.each([
  ['below the arrow', { top: 130, bottom: 120 }, 346],
  ['above the arrow when a card is in the way', { top: 130, bottom: 200 }, 170],
  ['left out when both sides are covered', { top: 190, bottom: 200 }, null],
])('on a screen of 560 points the name is %s', (_, labelInsets, expected) => {
  const inputs = { labelInsets, selectedObjectId: 'venus' };
  expect(findNameTop({ view: { height: 560 }, inputs })).toBe(expected);
});
