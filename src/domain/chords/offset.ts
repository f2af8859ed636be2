export const MIN_OFFSET = -11;
export const MAX_OFFSET = 11;

/** A step past either limit completes an octave, so it returns to 0. */
export function stepOffset(offset: number, step: 1 | -1): number {
  const nextOffset = offset + step;
  return nextOffset < MIN_OFFSET || nextOffset > MAX_OFFSET ? 0 : nextOffset;
}

export function formatOffset(offset: number): string {
  if (offset === 0) {
    return '0';
  }
  return offset > 0 ? `+${offset}` : `\u2212${-offset}`;
}
