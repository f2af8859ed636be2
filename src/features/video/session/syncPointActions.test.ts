import {
  advanceSeconds,
  createVideoSession,
} from '../../../../test/createVideoSession';
import { MAX_SYNC_POINT_COUNT } from '../../../domain/video/videoStudy';
import { togglePlayback } from './playbackActions';
import {
  addSyncPoint,
  adjustSelectedSyncPoint,
  deleteSelectedSyncPoint,
  toggleScrollSync,
  undoSyncPointEdit,
} from './syncPointActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('sync points', () => {
  it("records the player's time between two reports, to 0.1 s", () => {
    const { session, player } = createVideoSession();
    togglePlayback(session);
    advanceSeconds(3.32);
    addSyncPoint(session, 2);

    const lagSeconds =
      player.getExactTime() - session.state.syncPoints[0]!.timeSeconds;
    expect(Math.abs(lagSeconds)).toBeLessThan(0.11);
  });

  it('undoes adding, adjusting and deleting one step at a time', () => {
    const { session, savedStudies } = createVideoSession({
      positionSeconds: 12,
    });
    addSyncPoint(session, 2);
    adjustSelectedSyncPoint(session, 1);
    deleteSelectedSyncPoint(session);
    [1, 2, 3].forEach(() => undoSyncPointEdit(session));

    const savedTimes = savedStudies.map(study =>
      study.syncPoints.map(point => point.timeSeconds),
    );
    expect(savedTimes).toEqual([[12], [12.1], [], [12.1], [12], []]);
  });

  it('adds none beyond the limit', () => {
    const syncPoints = Array.from(
      { length: MAX_SYNC_POINT_COUNT },
      (_, index) => ({
        sectionIndex: 0,
        timeSeconds: 10 + index,
      }),
    );
    const { session } = createVideoSession({ syncPoints });
    addSyncPoint(session, 1);

    expect(session.state.syncPoints).toEqual(syncPoints);
  });

  it('opens Mark mode when Follow has nothing to follow', () => {
    const { session } = createVideoSession();
    toggleScrollSync(session);

    expect(session.state).toMatchObject({
      panel: 'syncPoints',
      isScrollSyncEnabled: true,
    });
  });
});
