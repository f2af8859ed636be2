/** `rates` must not be empty. A tie goes to the earlier element. */
export function findNearestRate(
  target: number,
  rates: readonly number[],
): number {
  return rates.reduce((nearest, rate) =>
    Math.abs(rate - target) < Math.abs(nearest - target) ? rate : nearest,
  );
}
