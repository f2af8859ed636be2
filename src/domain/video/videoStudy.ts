import * as v from 'valibot';

export const MIN_PLAYBACK_RATE = 0.25;
export const MAX_PLAYBACK_RATE = 2;
export const PLAYBACK_RATE_STEP = 0.05;
export const MIN_LOOP_DURATION_SECONDS = 1;
export const MAX_ITERATION_DELAY_MS = 4000;
export const MAX_RAMP_START_RATE = 0.95;
export const MAX_RAMP_RATE_STEP = 0.25;
export const MAX_ITERATIONS_PER_STEP = 10;
export const MAX_SYNC_POINT_COUNT = 500;

/** Absorbs binary rounding: 1.4 - 0.4 is less than 1. */
const DURATION_TOLERANCE_SECONDS = 0.001;

function createRangeSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export const secondsSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const playbackRateSchema = createRangeSchema(
  MIN_PLAYBACK_RATE,
  MAX_PLAYBACK_RATE,
);

const loopSchema = v.pipe(
  v.object({
    startSeconds: secondsSchema,
    endSeconds: secondsSchema,
    isEnabled: v.boolean(),
  }),
  v.check(
    loop =>
      loop.endSeconds - loop.startSeconds >=
      MIN_LOOP_DURATION_SECONDS - DURATION_TOLERANCE_SECONDS,
    `endSeconds must be at least ${MIN_LOOP_DURATION_SECONDS} greater than startSeconds`,
  ),
);

const playbackRateRampSchema = v.object({
  startRate: createRangeSchema(MIN_PLAYBACK_RATE, MAX_RAMP_START_RATE),
  rateStep: createRangeSchema(PLAYBACK_RATE_STEP, MAX_RAMP_RATE_STEP),
  iterationsPerStep: v.pipe(
    createRangeSchema(1, MAX_ITERATIONS_PER_STEP),
    v.integer(),
  ),
});

const syncPointSchema = v.object({
  /** An index into the `sections` of the song's parsed body. */
  sectionIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  timeSeconds: secondsSchema,
});

/** Stored in the database and in backups: a new field needs a default. */
export const videoStudySchema = v.object({
  positionSeconds: secondsSchema,
  playbackRate: playbackRateSchema,
  loop: v.nullable(loopSchema),
  iterationDelayMs: createRangeSchema(0, MAX_ITERATION_DELAY_MS),
  playbackRateRamp: playbackRateRampSchema,
  syncPoints: v.pipe(
    v.array(syncPointSchema),
    v.maxLength(MAX_SYNC_POINT_COUNT),
  ),
});

export type VideoStudy = v.InferOutput<typeof videoStudySchema>;
export type Loop = v.InferOutput<typeof loopSchema>;
export type PlaybackRateRamp = v.InferOutput<typeof playbackRateRampSchema>;
export type SyncPoint = v.InferOutput<typeof syncPointSchema>;

export function createVideoStudy(positionSeconds: number): VideoStudy {
  return {
    positionSeconds,
    playbackRate: 1,
    loop: null,
    iterationDelayMs: 0,
    playbackRateRamp: { startRate: 0.6, rateStep: 0.1, iterationsPerStep: 2 },
    syncPoints: [],
  };
}

/** Whether discarding `study` would lose something that the user set up. */
export function hasLoopOrSyncPoints(study: VideoStudy | null): boolean {
  return study !== null && (study.loop !== null || study.syncPoints.length > 0);
}
