import { formatPreciseTime, formatTime } from './formatTime';

it.each([
  [0, '0:00', '0:00.0'],
  [65.34, '1:05', '1:05.3'],
  [59.96, '0:59', '1:00.0'],
  [3665, '1:01:05', '1:01:05.0'],
])('formats %d s as %s and %s', (seconds, expected, expectedPrecise) => {
  expect(formatTime(seconds)).toBe(expected);
  expect(formatPreciseTime(seconds)).toBe(expectedPrecise);
});
