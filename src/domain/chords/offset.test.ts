import { formatOffset, stepOffset } from './offset';

it.each([
  [0, 1, 1],
  [10, 1, 11],
  [11, 1, 0],
  [-11, -1, 0],
  [-11, 1, -10],
] as const)('steps %d by %d to %d', (offset, step, expected) => {
  expect(stepOffset(offset, step)).toBe(expected);
});

it('formats an offset with its sign', () => {
  expect([2, 0, -2].map(formatOffset)).toEqual(['+2', '0', '−2']);
});
