import {
  getErrorVideoId,
  RESERVED_VIDEO_IDS,
} from '../../../../dev/youtube/reservedVideoIds';
import {
  advanceSeconds,
  createVideoSession,
} from '../../../../test/createVideoSession';
import { PlayerState } from '../page/youTubePlayer';
import {
  selectPlaybackRate,
  setHidden,
  togglePlayback,
} from './playbackActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('loading', () => {
  it('runs the commands that were queued before the page was ready', () => {
    const { session, player } = createVideoSession();
    selectPlaybackRate(session, 0.5);
    togglePlayback(session);
    advanceSeconds(1);

    expect(player.getPlayerState()).toBe(PlayerState.PLAYING);
    expect(player.getPlaybackRate()).toBe(0.5);
  });

  it('drops a queued play command when the player is hidden meanwhile', () => {
    const { session, player } = createVideoSession();
    togglePlayback(session);
    setHidden(session, true);
    setHidden(session, false);
    advanceSeconds(1);

    expect(player.getPlayerState()).not.toBe(PlayerState.PLAYING);
  });

  it('fails after 15 s without a ready event', () => {
    const { session } = createVideoSession({}, RESERVED_VIDEO_IDS.neverReady);
    advanceSeconds(14.9);
    expect(session.state.failure).toBeNull();

    advanceSeconds(0.1);
    expect(session.state.failure).toBe('timeout');
  });

  it('does not time out once ready', () => {
    const { session } = createVideoSession();
    advanceSeconds(20);

    expect(session.state.failure).toBeNull();
  });

  it.each([
    [2, 'invalid'],
    [5, 'playback'],
    [100, 'removed'],
    [101, 'notEmbeddable'],
    [150, 'notEmbeddable'],
    [152, 'notEmbeddable'],
    [153, 'notEmbeddable'],
    [999, 'playback'],
  ])(
    'reports error %d, which follows the ready event, as %s',
    (code, expected) => {
      const { session, savedStudies } = createVideoSession(
        { positionSeconds: 30 },
        getErrorVideoId(code),
      );
      advanceSeconds(1);

      expect(session.state.failure).toBe(expected);
      expect(savedStudies).toEqual([]);
    },
  );

  it('reports blocked playback until the video is tapped', () => {
    const { session, player } = createVideoSession(
      {},
      RESERVED_VIDEO_IDS.playbackBlocked,
    );
    togglePlayback(session);
    advanceSeconds(1);
    expect(session.state.isPlaybackBlocked).toBe(true);

    player.tapVideo();
    advanceSeconds(1);
    expect(session.state.isPlaybackBlocked).toBe(false);
  });
});

describe('messages', () => {
  it('ignores a malformed one', () => {
    const { session, connection } = createVideoSession();
    const stateBefore = session.state;
    connection.handleMessage('{"type":"status","timeSeconds":"NaN"}');

    expect(session.state).toBe(stateBefore);
  });

  it('ignores those that arrive after the connection is closed', () => {
    const { session, connection } = createVideoSession();
    connection.close();
    const stateBefore = session.state;
    connection.handleMessage('{"type":"error","code":100}');
    connection.handleProcessTermination();
    advanceSeconds(20);

    expect(session.state).toBe(stateBefore);
  });
});

describe('saving', () => {
  it('saves nothing for a song that was only opened', () => {
    const { session, savedStudies } = createVideoSession({
      positionSeconds: 30,
      playbackRate: 0.6,
    });
    advanceSeconds(5);
    setHidden(session, true);

    expect(savedStudies).toEqual([]);
  });

  it('saves the position on pause, not during playback', () => {
    const { session, savedStudies } = createVideoSession();
    togglePlayback(session);
    advanceSeconds(10);
    expect(savedStudies).toEqual([]);

    togglePlayback(session);
    advanceSeconds(1);
    expect(savedStudies.at(-1)?.positionSeconds).toBeCloseTo(10, 0);
  });

  it('saves once when hidden during playback', () => {
    const { session, savedStudies } = createVideoSession();
    togglePlayback(session);
    advanceSeconds(10);
    setHidden(session, true);
    advanceSeconds(1);

    expect(savedStudies).toMatchObject([
      { positionSeconds: expect.closeTo(10, 0) },
    ]);
  });

  it('saves the start as the position of a video that has ended', () => {
    const { session, savedStudies } = createVideoSession({
      positionSeconds: 110,
    });
    togglePlayback(session);
    advanceSeconds(5);

    expect(savedStudies.at(-1)?.positionSeconds).toBe(0);
  });
});
