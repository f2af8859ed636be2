import { formatSize, formatTimestamp } from './formatBackup';

const now = new Date(2027, 0, 10, 0, 5);

it.each([
  [new Date(2027, 0, 10, 0, 1), 'today at 00:01'],
  [new Date(2027, 0, 9, 23, 59), 'yesterday at 23:59'],
  [new Date(2027, 0, 8, 18, 42), '8 Jan 2027 at 18:42'],
  [new Date(2027, 0, 11, 9, 0), '11 Jan 2027 at 09:00'],
])('formats %s as "%s"', (date, text) => {
  expect(formatTimestamp(date.toISOString(), now)).toBe(text);
});

it.each([
  [90, '1 KB'],
  [312_400, '312 KB'],
  [999_700, '1 MB'],
  [20_440_000, '20.4 MB'],
])('formats %d bytes as %s', (sizeBytes, text) => {
  expect(formatSize(sizeBytes)).toBe(text);
});
