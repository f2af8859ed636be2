import {
  CLIP_DURATION_SECONDS,
  FakePlayer,
} from '../../../../dev/youtube/FakePlayer';
import { RESERVED_VIDEO_IDS } from '../../../../dev/youtube/reservedVideoIds';
import type {
  PlayerCommand,
  PlayerConfig,
  PlayerEvent,
  PlayerLoop,
} from '../player/protocol';
import { PlayerController } from './PlayerController';
import { PlayerState } from './youTubePlayer';

const LOOP: PlayerLoop = {
  startSeconds: 11,
  endSeconds: 14,
  iterationDelayMs: 0,
};

function createPage(overrides: Partial<PlayerConfig> = {}) {
  const config = {
    iframeApiUrl: '',
    videoId: 'aB3dE5fG7hI',
    startSeconds: 11,
    playbackRate: 1,
    ...overrides,
  };
  const events: PlayerEvent[] = [];
  const player = new FakePlayer({
    videoId: config.videoId,
    baseUrl: 'https://com.strumleaf.app/',
    events: {
      onStateChange: () => controller.poll(),
      onError: ({ data }) => controller.handleError(data),
    },
  });
  const controller = new PlayerController(player, config, event =>
    events.push(event),
  );
  const getStatuses = () => events.filter(event => event.type === 'status');
  jest.advanceTimersByTime(200);

  return {
    player,
    events,
    getStatuses,
    getStatus: () => getStatuses().at(-1),
    getIterationCount: () =>
      events.filter(event => event.type === 'iterationEnd').length,
    /** Executes `command`, then advances the clock by `durationMs`. */
    execute(command: PlayerCommand, durationMs = 0) {
      controller.executeCommand(command);
      jest.advanceTimersByTime(durationMs);
    },
  };
}

function createLoopingPage(
  loop: PlayerLoop,
  overrides?: Partial<PlayerConfig>,
) {
  const page = createPage({ startSeconds: loop.startSeconds, ...overrides });
  page.execute({ type: 'setLoop', loop });
  page.execute({ type: 'play' }, 100);
  return page;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('position', () => {
  it('reports the start time, paused and without a duration, until playback', () => {
    expect(createPage().getStatus()).toMatchObject({
      playbackState: 'paused',
      timeSeconds: 11,
      durationSeconds: 0,
    });
  });

  it('reports the duration once playback starts', () => {
    const page = createPage();
    page.execute({ type: 'play' }, 100);

    expect(page.getStatus()?.durationSeconds).toBe(CLIP_DURATION_SECONDS);
  });

  it('positions an unstarted player without starting it', () => {
    const page = createPage();
    page.execute({ type: 'seek', timeSeconds: 40 }, 1000);

    expect(page.player.getPlayerState()).toBe(PlayerState.CUED);
    expect(page.player.getExactTime()).toBe(40);
  });

  it('positions an ended player without starting it', () => {
    const page = createPage({ startSeconds: CLIP_DURATION_SECONDS - 1 });
    page.execute({ type: 'play' }, 2000);
    page.execute({ type: 'seek', timeSeconds: 40 }, 1000);

    expect(page.getStatus()).toMatchObject({
      playbackState: 'paused',
      timeSeconds: 40,
    });
  });

  it('plays an unstarted player from a given time', () => {
    const page = createPage();
    page.execute({ type: 'play', fromSeconds: 40 }, 600);

    expect(page.getStatus()?.playbackState).toBe('playing');
    expect(page.player.getExactTime()).toBeCloseTo(40.5);
  });

  it('issues one seek at a time and ends at the last target', () => {
    const page = createPage();
    page.execute({ type: 'play' }, 100);
    [20, 30, 40].forEach(timeSeconds =>
      page.execute({ type: 'seek', timeSeconds }, 10),
    );
    jest.advanceTimersByTime(1000);

    expect(page.player.seekLog).toMatchObject([
      { targetSeconds: 20, isOverlapping: false },
      { targetSeconds: 40, isOverlapping: false },
    ]);
  });

  it('never reports the 10 ms that the time steps back', () => {
    const page = createPage();
    page.execute({ type: 'play' }, 100);
    const step = jest.spyOn(page.player, 'getCurrentTime');
    step.mockReturnValue(20);
    jest.advanceTimersByTime(300);
    step.mockReturnValue(19.99);
    jest.advanceTimersByTime(300);

    expect(page.getStatus()?.timeSeconds).toBe(20);
  });

  it('reports the time about five times a second', () => {
    const page = createPage();
    page.execute({ type: 'play' }, 1000);
    const countBefore = page.getStatuses().length;
    jest.advanceTimersByTime(10_000);

    expect((page.getStatuses().length - countBefore) / 10).toBeCloseTo(5, 0);
  });

  it('reports crossing a sync time without waiting for the interval', () => {
    const page = createPage();
    page.execute({ type: 'setSyncTimes', timesSeconds: [11.25] });
    page.execute({ type: 'play' }, 280);

    expect(page.getStatus()?.timeSeconds).toBeGreaterThanOrEqual(11.25);
  });
});

describe('playback rate', () => {
  it('restores the rate that cueing resets', () => {
    const page = createPage({ playbackRate: 0.6 });
    page.execute({ type: 'seek', timeSeconds: 40 }, 100);
    page.execute({ type: 'play' }, 2000);

    expect(page.player.getPlaybackRate()).toBe(0.6);
    expect(
      page.getStatuses().every(status => status.playbackRate === 0.6),
    ).toBe(true);
  });

  it('falls back to the nearest listed rate if a 5% step is not honored', () => {
    const page = createPage({ videoId: RESERVED_VIDEO_IDS.listedRatesOnly });
    page.execute({ type: 'play' }, 100);
    page.execute({ type: 'setPlaybackRate', playbackRate: 0.7 }, 1500);

    expect(page.getStatus()?.playbackRate).toBe(0.75);
    expect(page.events).toContainEqual({
      type: 'rateStepUnsupported',
      availableRates: page.player.getAvailablePlaybackRates(),
    });
  });

  it('applies a 5% step after a pre-roll ad', () => {
    const page = createPage({
      videoId: RESERVED_VIDEO_IDS.preRollAd,
      playbackRate: 0.6,
    });
    page.execute({ type: 'play' }, 5000);

    expect(page.player.getPlaybackRate()).toBe(0.6);
  });

  it("reports a rate chosen in the player's own controls", () => {
    const page = createPage();
    page.execute({ type: 'play' }, 100);
    page.player.setPlaybackRate(1.5);
    jest.advanceTimersByTime(100);

    expect(page.getStatus()?.playbackRate).toBe(1.5);
  });
});

describe('loop', () => {
  it('issues one seek to A at B for each iteration', () => {
    const page = createLoopingPage(LOOP);
    jest.advanceTimersByTime(10_000);

    expect(page.getIterationCount()).toBe(3);
    expect(page.player.seekLog).toEqual(
      Array(3).fill(
        expect.objectContaining({
          sourceSeconds: expect.closeTo(14, 1),
          targetSeconds: 11,
          isOverlapping: false,
        }),
      ),
    );
  });

  it('never reports a time outside the loop', () => {
    const page = createLoopingPage(LOOP);
    page.execute({ type: 'setSyncTimes', timesSeconds: [11, 14] }, 30_000);
    const times = page.getStatuses().map(status => status.timeSeconds);

    expect(Math.min(...times)).toBe(11);
    expect(Math.max(...times)).toBeLessThan(14);
  });

  it('plays on from a seek that lands before A', () => {
    const page = createLoopingPage(LOOP, {
      videoId: RESERVED_VIDEO_IDS.unbuffered,
    });
    jest.advanceTimersByTime(3500);

    expect(page.getStatus()?.timeSeconds).toBeLessThan(11);
    expect(page.player.seekLog).toHaveLength(1);
  });

  it('repeats when B is the end of the video', () => {
    const page = createLoopingPage({
      ...LOOP,
      startSeconds: CLIP_DURATION_SECONDS - 2,
      endSeconds: CLIP_DURATION_SECONDS,
    });
    jest.advanceTimersByTime(5000);

    expect(page.getIterationCount()).toBe(2);
    expect(page.getStatus()?.playbackState).toBe('playing');
  });

  it('waits at A for the iteration delay', () => {
    const page = createLoopingPage({ ...LOOP, iterationDelayMs: 2000 });
    jest.advanceTimersByTime(4800);
    expect(page.getStatus()).toMatchObject({
      playbackState: 'delaying',
      timeSeconds: 11,
    });

    jest.advanceTimersByTime(300);
    expect(page.getStatus()?.playbackState).toBe('playing');
  });

  it('stays paused when paused during the iteration delay', () => {
    const page = createLoopingPage({ ...LOOP, iterationDelayMs: 2000 });
    jest.advanceTimersByTime(3500);
    page.execute({ type: 'pause' }, 5000);

    expect(page.getStatus()).toMatchObject({
      playbackState: 'paused',
      timeSeconds: 11,
    });
  });

  it('neither seeks nor counts while an ad holds the time still', () => {
    const page = createLoopingPage(LOOP);
    page.player.showAd(15_000);
    jest.advanceTimersByTime(15_000);
    expect(page.player.seekLog).toHaveLength(0);

    jest.advanceTimersByTime(3500);
    expect(page.getIterationCount()).toBe(1);
  });

  it("returns to A without counting after a seek past B in the player's controls", () => {
    const page = createLoopingPage(LOOP);
    page.player.seekTo(60);
    jest.advanceTimersByTime(1000);

    expect(page.getStatus()?.timeSeconds).toBeLessThan(14);
    expect(page.getIterationCount()).toBe(0);
  });

  it('returns to A without counting when B is set at the playhead', () => {
    const page = createPage();
    page.execute({ type: 'play' }, 2960);
    page.execute({ type: 'setLoop', loop: LOOP }, 500);

    expect(page.getStatus()?.timeSeconds).toBeLessThan(12);
    expect(page.getIterationCount()).toBe(0);
  });

  it('starts at A when played from past B', () => {
    const page = createLoopingPage(LOOP, { startSeconds: 60 });

    expect(page.getStatus()?.timeSeconds).toBeCloseTo(11, 0);
  });

  it('does not loop a live stream, which it detects by its growing duration', () => {
    const page = createLoopingPage(LOOP, {
      videoId: RESERVED_VIDEO_IDS.liveStream,
    });
    jest.advanceTimersByTime(5000);

    expect(page.getStatus()?.isLive).toBe(true);
    expect(page.player.seekLog).toHaveLength(0);
  });
});

describe('hidden player', () => {
  it('pauses, also during a seek', () => {
    const page = createLoopingPage(LOOP);
    page.execute({ type: 'seek', timeSeconds: 13 });
    page.execute({ type: 'seek', timeSeconds: 12 });
    page.execute({ type: 'setHidden', isHidden: true }, 2000);

    expect(page.player.getPlayerState()).toBe(PlayerState.PAUSED);
  });

  it('ignores a play command', () => {
    const page = createPage();
    page.execute({ type: 'setHidden', isHidden: true });
    page.execute({ type: 'play' });

    expect(page.player.getPlayerState()).toBe(PlayerState.CUED);
  });

  it('pauses playback that starts by other means', () => {
    const page = createPage();
    page.execute({ type: 'setHidden', isHidden: true });
    page.player.playVideo();
    jest.advanceTimersByTime(10);

    expect(page.player.getPlayerState()).toBe(PlayerState.PAUSED);
  });
});

describe('suggested video', () => {
  function createPageWithSuggestedVideo() {
    const page = createLoopingPage(LOOP, { playbackRate: 0.5 });
    page.player.playSuggestedVideo();
    jest.advanceTimersByTime(20_000);
    return page;
  }

  it("suspends the loop and keeps the song's position and rate", () => {
    const page = createPageWithSuggestedVideo();

    expect(page.player.seekLog).toHaveLength(0);
    expect(page.getStatus()).toMatchObject({
      isOtherVideo: true,
      timeSeconds: expect.closeTo(11, 0),
      playbackRate: 0.5,
    });
  });

  it("returns to the song's video on a seek", () => {
    const page = createPageWithSuggestedVideo();
    page.execute({ type: 'seek', timeSeconds: 12 }, 100);

    expect(page.getStatus()).toMatchObject({
      isOtherVideo: false,
      timeSeconds: 12,
    });
  });

  it("does not report its error as the song's", () => {
    const page = createPageWithSuggestedVideo();
    page.player.emitError(150);
    jest.advanceTimersByTime(100);

    expect(page.events.map(event => event.type)).not.toContain('error');
    expect(page.getStatus()?.isOtherVideo).toBe(false);
  });
});
