import { getPressKind, getSwipeAction, getSwipeDirection } from 'src/domain/gestures/gestureRules';

test('reads 399 ms as a press', () => {
  expect(getPressKind(399)).toBe('press');
});

test('reads 400 ms as a long press', () => {
  expect(getPressKind(400)).toBe('longPress');
});

test('reads 30 pt as no swipe', () => {
  expect(getSwipeDirection({ x: 30, y: 0 })).toBeNull();
});

test('reads 31 pt as a swipe', () => {
  expect(getSwipeDirection({ x: 31, y: 0 })).toBe('right');
});

test.each([
  [{ x: -40, y: 39 }, 'left'],
  [{ x: 39, y: -40 }, 'up'],
  [{ x: -20, y: 25 }, 'down'],
])('takes the direction of %j from its dominant axis', (offset, direction) => {
  expect(getSwipeDirection(offset)).toBe(direction);
});

test.each(['up', 'down'] as const)('restores a hidden bar on a swipe %s', direction => {
  expect(getSwipeAction(direction, true)).toBe('showBar');
});
