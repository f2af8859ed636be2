import * as v from 'valibot';
import {
  createVideoStudy,
  hasLoopOrSyncPoints,
  videoStudySchema,
} from './videoStudy';

const RELEASED_STUDY = {
  positionSeconds: 29.4,
  playbackRate: 0.75,
  loop: { startSeconds: 0.4, endSeconds: 1.4, isEnabled: true },
  iterationDelayMs: 1500,
  playbackRateRamp: { startRate: 0.6, rateStep: 0.05, iterationsPerStep: 3 },
  syncPoints: [{ sectionIndex: 1, timeSeconds: 12 }],
};

describe('videoStudySchema', () => {
  it('reads the released format unchanged', () => {
    expect(v.parse(videoStudySchema, RELEASED_STUDY)).toEqual(RELEASED_STUDY);
  });

  it('accepts a new study', () => {
    expect(v.is(videoStudySchema, createVideoStudy(90))).toBe(true);
  });

  it.each([
    { positionSeconds: -1 },
    { positionSeconds: Infinity },
    { playbackRate: 2.05 },
    { loop: { startSeconds: 5, endSeconds: 5.9, isEnabled: true } },
    { iterationDelayMs: 4001 },
    { syncPoints: [{ sectionIndex: 0.5, timeSeconds: 1 }] },
  ])('rejects %j', fields => {
    expect(v.is(videoStudySchema, { ...RELEASED_STUDY, ...fields })).toBe(
      false,
    );
  });
});

describe('hasLoopOrSyncPoints', () => {
  it.each([
    [null, false],
    [createVideoStudy(30), false],
    [{ ...RELEASED_STUDY, loop: null }, true],
    [{ ...RELEASED_STUDY, syncPoints: [] }, true],
  ])('for %j is %s', (study, expected) => {
    expect(hasLoopOrSyncPoints(study)).toBe(expected);
  });
});
