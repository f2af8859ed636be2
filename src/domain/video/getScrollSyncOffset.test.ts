import { getScrollSyncOffset } from './getScrollSyncOffset';

const VIEWPORT_HEIGHT = 500;

function getOffsets(sectionHeight: number): number[] {
  return [0, 0.5, 1].map(progress =>
    getScrollSyncOffset({
      sectionTop: 1000,
      sectionHeight,
      viewportHeight: VIEWPORT_HEIGHT,
      progress,
    }),
  );
}

describe('getScrollSyncOffset', () => {
  it('holds a section that fits at the top', () => {
    expect(getOffsets(300)).toEqual([980, 980, 980]);
  });

  it('moves through a tall section from its first line to its last', () => {
    expect(getOffsets(2000)).toEqual([980, 1800, 2540]);
  });
});
