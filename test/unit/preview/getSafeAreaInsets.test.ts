import { getSafeAreaInsets } from 'dev/getSafeAreaInsets';

test.each([
  [320, 568, { top: 20, right: 0, bottom: 0, left: 0 }],
  [375, 667, { top: 20, right: 0, bottom: 0, left: 0 }],
  [390, 844, { top: 59, right: 0, bottom: 34, left: 0 }],
  [844, 390, { top: 0, right: 59, bottom: 21, left: 59 }],
])('returns the insets of a %i × %i phone', (width, height, expectedInsets) => {
  expect(getSafeAreaInsets(width, height)).toEqual(expectedInsets);
});
