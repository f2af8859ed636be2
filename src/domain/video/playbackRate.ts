import { findNearestRate } from './findNearestRate';
import {
  MAX_PLAYBACK_RATE,
  MIN_PLAYBACK_RATE,
  PLAYBACK_RATE_STEP,
  type PlaybackRateRamp,
} from './videoStudy';

export const PRESET_RATES = [0.5, 0.75, 1, 1.25];
const RAMP_TARGET_RATE = 1;

function roundRate(rate: number): number {
  return Math.round(rate * 100) / 100;
}

/** Returns `first`, `first + step` and so on, ending with `last`. */
function createRateSequence(
  first: number,
  last: number,
  step: number,
): number[] {
  const stepCount = Math.ceil(roundRate((last - first) / step));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    Math.min(last, roundRate(first + index * step)),
  );
}

/** Every 5% step, in ascending order. */
export const ALL_RATES = createRateSequence(
  MIN_PLAYBACK_RATE,
  MAX_PLAYBACK_RATE,
  PLAYBACK_RATE_STEP,
);

export function formatRate(rate: number): string {
  return `${roundRate(rate)}×`;
}

/** Returns the next rate in `direction`, or undefined at the limit. */
export function findAdjacentRate(
  rate: number,
  direction: 1 | -1,
  availableRates: readonly number[],
): number | undefined {
  return direction === 1
    ? availableRates.find(candidate => candidate > rate)
    : availableRates.filter(candidate => candidate < rate).pop();
}

export interface RampProgress {
  /** The rate of each step, ending with 1. */
  rates: number[];
  stepIndex: number;
  playbackRate: number;
  /** The number of iterations completed at `playbackRate`. */
  stepIterationCount: number;
  isComplete: boolean;
}

export function getRampProgress(
  ramp: PlaybackRateRamp,
  iterationCount: number,
  availableRates: readonly number[],
): RampProgress {
  const rates = [
    ...new Set(
      createRateSequence(ramp.startRate, RAMP_TARGET_RATE, ramp.rateStep).map(
        rate => findNearestRate(rate, availableRates),
      ),
    ),
  ];
  const stepIndex = Math.min(
    Math.floor(iterationCount / ramp.iterationsPerStep),
    rates.length - 1,
  );
  return {
    rates,
    stepIndex,
    playbackRate: rates[stepIndex] ?? RAMP_TARGET_RATE,
    stepIterationCount: iterationCount - stepIndex * ramp.iterationsPerStep,
    isComplete: stepIndex === rates.length - 1,
  };
}
