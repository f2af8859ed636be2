/** The space kept above the current section, as a share of the viewport. */
const LEADING_SPACE_RATIO = 0.04;
/** Where the line being played is held in a section taller than the viewport. */
const READING_LINE_RATIO = 0.4;

export interface ScrollSyncInput {
  sectionTop: number;
  sectionHeight: number;
  viewportHeight: number;
  /** The elapsed share of the section's time, from 0 to 1. */
  progress: number;
}

/** Returns the scroll offset that shows the part of a section being played. */
export function getScrollSyncOffset({
  sectionTop,
  sectionHeight,
  viewportHeight,
  progress,
}: ScrollSyncInput): number {
  const leadingSpace = viewportHeight * LEADING_SPACE_RATIO;
  const startOffset = sectionTop - leadingSpace;
  if (sectionHeight + leadingSpace <= viewportHeight) {
    return Math.max(0, startOffset);
  }
  const endOffset =
    sectionTop + sectionHeight - viewportHeight * (1 - 2 * LEADING_SPACE_RATIO);
  const readingOffset =
    sectionTop + sectionHeight * progress - viewportHeight * READING_LINE_RATIO;
  return Math.max(0, startOffset, Math.min(readingOffset, endOffset));
}
