const MIN_DRAG_DISTANCE = 72;
const MIN_FLING_DISTANCE = 36;
/** In points per second. */
const MIN_FLING_VELOCITY = 600;
/** A steeper movement is an attempt to scroll. */
const MAX_SLOPE = 0.6;

export interface Swipe {
  translationX: number;
  translationY: number;
  velocityX: number;
}

/** Returns 1 for the next song, -1 for the previous song, and 0 to stay. */
export function getSwipeStep({
  translationX,
  translationY,
  velocityX,
}: Swipe): -1 | 0 | 1 {
  const distance = Math.abs(translationX);
  const forwardVelocity = velocityX * Math.sign(translationX);
  const minDistance =
    forwardVelocity >= MIN_FLING_VELOCITY
      ? MIN_FLING_DISTANCE
      : MIN_DRAG_DISTANCE;
  if (distance < minDistance || Math.abs(translationY) > distance * MAX_SLOPE) {
    return 0;
  }
  return translationX < 0 ? 1 : -1;
}
