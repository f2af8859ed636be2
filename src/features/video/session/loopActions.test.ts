import { RESERVED_VIDEO_IDS } from '../../../../dev/youtube/reservedVideoIds';
import {
  advanceSeconds,
  createVideoSession,
} from '../../../../test/createVideoSession';
import {
  adjustLoopBoundary,
  loopSection,
  setLoopEnd,
  setLoopStart,
  toggleLoop,
  toggleRamp,
} from './loopActions';
import {
  seekToTime,
  selectPlaybackRate,
  skipInterval,
  togglePlayback,
} from './playbackActions';

const LOOP = { startSeconds: 10, endSeconds: 13, isEnabled: true };
const SYNC_POINTS = [
  { sectionIndex: 1, timeSeconds: 10 },
  { sectionIndex: 0, timeSeconds: 20 },
  { sectionIndex: 1, timeSeconds: 40 },
  { sectionIndex: 2, timeSeconds: 100 },
];

function createPlayingSession(
  ...parameters: Parameters<typeof createVideoSession>
) {
  const result = createVideoSession(...parameters);
  togglePlayback(result.session);
  advanceSeconds(0.5);
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('loop', () => {
  it('sets A at the playhead when switched on without a loop or sync points', () => {
    const { session } = createVideoSession({ positionSeconds: 30 });
    toggleLoop(session);
    setLoopEnd(session, 34);

    expect(session.state.loop).toEqual({
      startSeconds: 30,
      endSeconds: 34,
      isEnabled: true,
    });
  });

  it('covers the current section when switched on with sync points', () => {
    const { session } = createVideoSession({
      positionSeconds: 30,
      syncPoints: SYNC_POINTS,
    });
    toggleLoop(session);

    expect(session.state.loop).toMatchObject({
      startSeconds: 20,
      endSeconds: 40,
    });
  });

  it('returns to A when switched on from outside', () => {
    const { session, player } = createPlayingSession({
      positionSeconds: 60,
      loop: { ...LOOP, isEnabled: false },
    });
    toggleLoop(session);
    advanceSeconds(0.3);

    expect(player.getExactTime()).toBeCloseTo(10, 0);
    expect(session.state.loop).toEqual(LOOP);
  });

  it('waits for a new B when A is set past the old one', () => {
    const { session } = createVideoSession({ loop: LOOP });
    setLoopStart(session, 50);

    expect(session.state).toMatchObject({
      loop: null,
      pendingLoopStartSeconds: 50,
    });
  });

  it('covers the occurrence of a repeated section that is playing', () => {
    const { session } = createPlayingSession({
      positionSeconds: 45,
      syncPoints: SYNC_POINTS,
    });
    loopSection(session, 1);

    expect(session.state.loop).toMatchObject({
      startSeconds: 40,
      endSeconds: 100,
    });
  });

  it('covers the last section once the duration is known', () => {
    const { session } = createVideoSession({ syncPoints: SYNC_POINTS });
    loopSection(session, 2);
    advanceSeconds(1);

    expect(session.state.loop).toEqual({
      startSeconds: 100,
      endSeconds: 112,
      isEnabled: true,
    });
  });

  it('replays an adjusted A and keeps the count', () => {
    const { session, player } = createPlayingSession({
      positionSeconds: 10,
      loop: LOOP,
    });
    advanceSeconds(4);
    adjustLoopBoundary(session, 'startSeconds', 1);
    advanceSeconds(0.1);

    expect(player.seekLog.at(-1)?.targetSeconds).toBe(10.1);
    expect(session.state.iterationCount).toBe(1);
  });

  it('is switched off, and kept, by a seek past B', () => {
    const { session, player } = createPlayingSession({
      positionSeconds: 10,
      loop: LOOP,
    });
    seekToTime(session, 60);
    advanceSeconds(2);

    expect(player.getExactTime()).toBeGreaterThan(60);
    expect(session.state.loop).toEqual({ ...LOOP, isEnabled: false });
  });

  it.each([1, -1] as const)('holds a skip in direction %d at A', direction => {
    const { session } = createPlayingSession({
      positionSeconds: 11,
      loop: LOOP,
    });
    skipInterval(session, direction);

    expect(session.state).toMatchObject({ positionSeconds: 10, loop: LOOP });
  });
});

describe('playback rate ramp', () => {
  it('plays each step for its iterations, up to 1', () => {
    const { session, player } = createVideoSession({ loop: LOOP });
    advanceSeconds(1);
    toggleRamp(session);
    advanceSeconds(45);

    const rates = player.seekLog
      .slice(1, 11)
      .map(record => record.playbackRate);
    expect(rates).toEqual([0.6, 0.6, 0.7, 0.7, 0.8, 0.8, 0.9, 0.9, 1, 1]);
  });

  it('reaches 1 on a player that honors only the listed rates', () => {
    const { session, player } = createVideoSession(
      { loop: LOOP },
      RESERVED_VIDEO_IDS.listedRatesOnly,
    );
    advanceSeconds(1);
    toggleRamp(session);
    advanceSeconds(30);

    const rates = player.seekLog.slice(1, 6).map(record => record.playbackRate);
    expect(rates).toEqual([0.5, 0.5, 0.75, 0.75, 1]);
  });

  it('ends when the user chooses a rate', () => {
    const { session, player } = createVideoSession({ loop: LOOP });
    toggleRamp(session);
    selectPlaybackRate(session, 0.5);
    advanceSeconds(30);

    expect(player.getPlaybackRate()).toBe(0.5);
  });

  it('opens the loop panel instead when there is nothing to loop', () => {
    const { session } = createVideoSession();
    toggleRamp(session);

    expect(session.state).toMatchObject({ isRampActive: false, panel: 'loop' });
  });
});
