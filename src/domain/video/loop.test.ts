import fc from 'fast-check';
import * as v from 'valibot';
import { createLoop, moveLoopBoundary } from './loop';
import { createVideoStudy, videoStudySchema } from './videoStudy';

const LOOP = { startSeconds: 10, endSeconds: 20, isEnabled: true };

describe('createLoop', () => {
  it('extends a short loop to one second', () => {
    expect(createLoop(10, 10.2, 100)).toMatchObject({
      startSeconds: 10,
      endSeconds: 11,
    });
  });

  it('extends a short loop backward at the end of the video', () => {
    expect(createLoop(99.8, 100, 100)).toMatchObject({
      startSeconds: 99,
      endSeconds: 100,
    });
  });
});

describe('moveLoopBoundary', () => {
  it.each([
    ['startSeconds', 25, 19],
    ['startSeconds', -3, 0],
    ['endSeconds', 5, 11],
    ['endSeconds', 500, 100],
    ['endSeconds', 20 + 0.1 + 0.1, 20.2],
  ] as const)('moves %s toward %d to %d', (boundary, time, expected) => {
    expect(moveLoopBoundary(LOOP, boundary, time, 100)[boundary]).toBe(
      expected,
    );
  });

  it('always yields a loop that can be stored', () => {
    const seconds = fc.double({ min: 0, max: 300, noNaN: true });
    const boundaries = fc.constantFrom(
      'startSeconds' as const,
      'endSeconds' as const,
    );

    fc.assert(
      fc.property(
        fc.tuple(seconds, seconds, seconds, seconds),
        boundaries,
        ([start, end, time, duration], boundary) => {
          const loop = moveLoopBoundary(
            createLoop(start, end, duration),
            boundary,
            time,
            duration,
          );

          expect(v.is(videoStudySchema, { ...createVideoStudy(0), loop })).toBe(
            true,
          );
        },
      ),
    );
  });
});
