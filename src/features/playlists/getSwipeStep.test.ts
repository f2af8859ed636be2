import { getSwipeStep } from './getSwipeStep';

it.each([
  ['a slow drag to the left', -100, 0, 0, 1],
  ['a slow drag to the right', 100, 20, 0, -1],
  ['a short fling', -40, 0, -900, 1],
  ['a short slow drag', -40, 0, -100, 0],
  ['a fast twitch', -20, 0, -2000, 0],
  ['a drag flung back toward its start', -40, 0, 900, 0],
  ['a drag that turns into a scroll', -100, 200, -900, 0],
])(
  'classifies %s',
  (_name, translationX, translationY, velocityX, expected) => {
    expect(getSwipeStep({ translationX, translationY, velocityX })).toBe(
      expected,
    );
  },
);
