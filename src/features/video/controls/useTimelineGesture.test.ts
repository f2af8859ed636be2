import { findDragTarget } from './useTimelineGesture';

describe('findDragTarget, with A at 100 and B at 104', () => {
  it.each([
    [80, 102, 'startSeconds'],
    [125, 102, 'endSeconds'],
    [100, 100, 'startSeconds'],
    [80, 82, 'playhead'],
    [200, 102, 'playhead'],
  ])(
    'for a pointer at %d and the playhead at %d is %s',
    (pointerX, playheadX, expected) => {
      expect(findDragTarget(pointerX, playheadX, 100, 104)).toBe(expected);
    },
  );
});
