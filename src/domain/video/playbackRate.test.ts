import { ALL_RATES, findAdjacentRate, getRampProgress } from './playbackRate';

const LISTED_RATES = [0.25, 0.5, 0.75, 1, 1.5, 2];
const RAMP = { startRate: 0.6, rateStep: 0.15, iterationsPerStep: 2 };

describe('findAdjacentRate', () => {
  it.each([
    [0.55, 1, 0.6],
    [1, -1, 0.95],
    [0.25, -1, undefined],
    [2, 1, undefined],
  ] as const)('from %d in direction %d is %s', (rate, direction, expected) => {
    expect(findAdjacentRate(rate, direction, ALL_RATES)).toBe(expected);
  });
});

describe('getRampProgress', () => {
  it('raises the rate after each step and stops at 1', () => {
    const rates = [0, 1, 2, 3, 4, 5, 6, 60].map(
      count => getRampProgress(RAMP, count, ALL_RATES).playbackRate,
    );

    expect(rates).toEqual([0.6, 0.6, 0.75, 0.75, 0.9, 0.9, 1, 1]);
  });

  it('is complete once the rate is 1', () => {
    expect(getRampProgress(RAMP, 5, ALL_RATES).isComplete).toBe(false);
    expect(getRampProgress(RAMP, 6, ALL_RATES).isComplete).toBe(true);
  });

  it('uses each listed rate once when steps are unsupported', () => {
    const ramp = { ...RAMP, rateStep: 0.05 };

    expect(getRampProgress(ramp, 0, LISTED_RATES).rates).toEqual([
      0.5, 0.75, 1,
    ]);
  });
});
