import { findSyncInterval, insertSyncPoint } from './syncPoints';

const VERSE = { sectionIndex: 0, timeSeconds: 10 };
const CHORUS = { sectionIndex: 1, timeSeconds: 30 };

describe('insertSyncPoint', () => {
  it('gives a section a second time, in time order', () => {
    const repeat = { sectionIndex: 1, timeSeconds: 5 };

    expect(insertSyncPoint([VERSE, CHORUS], repeat)).toEqual([
      repeat,
      VERSE,
      CHORUS,
    ]);
  });

  it('replaces a sync point less than a second away', () => {
    const correction = { sectionIndex: 2, timeSeconds: 30.5 };

    expect(insertSyncPoint([VERSE, CHORUS], correction)).toEqual([
      VERSE,
      correction,
    ]);
  });
});

describe('findSyncInterval', () => {
  it.each([
    [9.9, null],
    [10, { syncPoint: VERSE, endSeconds: 30 }],
    [30, { syncPoint: CHORUS, endSeconds: null }],
  ])('at %d is %j', (timeSeconds, expected) => {
    expect(findSyncInterval([VERSE, CHORUS], timeSeconds)).toEqual(expected);
  });
});
