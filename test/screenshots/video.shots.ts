import type { Page } from '@playwright/test';
import { FOLK_SONGS } from '../../dev/samples/folkSongs';
import { HOUSE_OF_THE_RISING_SUN } from '../../dev/samples/houseOfTheRisingSun';
import {
  getErrorVideoId,
  RESERVED_VIDEO_IDS,
} from '../../dev/youtube/reservedVideoIds';
import { LOAD_TIMEOUT_MS } from '../../src/features/video/session/playerConnection';
import { getButton, getVisibleText } from '../e2e/support/app';
import { openPlaylistSong } from '../e2e/support/playlists';
import { swipe } from '../e2e/support/touch';
import {
  evaluatePlayer,
  expectPlayerState,
  getPlayerFrame,
  getResizeHandle,
  getToggle,
  openVideoSong,
  pauseVideo,
  playVideo,
  setIsOnline,
  tapToggle,
} from '../e2e/support/video';
import { SYNC_POINTS, type VideoSongOptions } from '../fixtures/videoSongs';
import { captureState } from './captureState';

const STUDY = {
  positionSeconds: 34,
  playbackRate: 0.75,
  loop: { startSeconds: 30, endSeconds: 45, isEnabled: true },
  syncPoints: SYNC_POINTS,
};

function captureVideo(
  name: string,
  options: VideoSongOptions,
  act: (page: Page) => Promise<unknown>,
) {
  captureState(`video-${name}`, async page => {
    await openVideoSong(page, options);
    await act(page);
  });
}

function captureError(name: string, code: number, action: string) {
  captureVideo(name, { videoId: getErrorVideoId(code) }, page =>
    getButton(page, action).waitFor(),
  );
}

captureState('video-sample', async page => {
  const sample = { ...HOUSE_OF_THE_RISING_SUN, transpose: -2 };
  await openPlaylistSong(
    page,
    [...FOLK_SONGS.slice(0, 4), sample],
    sample.title,
  );
  await getToggle(page, 'Loop Verse 1').tap();
  await expectPlayerState(page, 'PLAYING');
});

captureVideo('basic', {}, playVideo);
captureVideo('reopened', { study: STUDY }, page =>
  expectPlayerState(page, 'CUED'),
);
captureVideo('looping', { study: STUDY, transpose: -2 }, playVideo);
captureVideo('speed', { transpose: 2 }, async page => {
  await playVideo(page);
  await getButton(page, 'Speed 1×').tap();
  await getButton(page, 'Decrease speed').tap();
});
captureVideo('loop-pending', { study: { positionSeconds: 20 } }, async page => {
  await playVideo(page);
  await tapToggle(page, 'Loop');
});
captureVideo('loop-panel', { study: STUDY }, async page => {
  await playVideo(page);
  await getButton(page, 'Practice controls').tap();
});
captureVideo('speed-up', { study: STUDY }, async page => {
  await playVideo(page);
  await tapToggle(page, 'Speed up');
});
captureVideo('mark', {}, async page => {
  await playVideo(page);
  await tapToggle(page, 'Mark');
});
captureVideo('mark-selected', { study: STUDY }, async page => {
  await playVideo(page);
  await pauseVideo(page);
  await tapToggle(page, 'Mark');
  await getButton(page, 'Mark Chorus').tap();
});
captureVideo('follow-suspended', { study: STUDY }, async page => {
  await playVideo(page);
  await swipe(page.getByTestId('sheet'), 0, 40);
  await getButton(page, 'Resume follow').waitFor();
});
captureVideo('largest', { study: STUDY }, async page => {
  await playVideo(page);
  const handle = getResizeHandle(page);
  // A short window has no handle.
  if (await handle.isVisible()) {
    await handle.dblclick();
  }
});
captureVideo('collapsed', { study: STUDY }, page =>
  getButton(page, 'Hide video').tap(),
);
captureVideo('loading', { videoId: RESERVED_VIDEO_IDS.neverReady }, page =>
  getPlayerFrame(page).waitFor(),
);
captureVideo('offline', { study: STUDY }, page => setIsOnline(page, false));
captureVideo('offline-autoscroll', { scrollSpeed: 1 }, async page => {
  await getButton(page, 'Start autoscroll').tap();
  await setIsOnline(page, false);
});
captureVideo('timeout', { videoId: RESERVED_VIDEO_IDS.neverReady }, page =>
  getButton(page, 'Retry').waitFor({ timeout: 2 * LOAD_TIMEOUT_MS }),
);
captureError('removed', 100, 'Edit link');
captureError('invalid', 2, 'Edit link');
captureError('not-embeddable', 150, 'Open in YouTube');
captureError('playback-failure', 5, 'Retry');
captureVideo(
  'blocked',
  { videoId: RESERVED_VIDEO_IDS.playbackBlocked },
  async page => {
    await getButton(page, 'Play video').tap();
    await getVisibleText(page, 'Tap the video to start').waitFor();
  },
);
captureVideo('live', { videoId: RESERVED_VIDEO_IDS.liveStream }, async page => {
  await getButton(page, 'Play video').tap();
  await getVisibleText(page, /^Live stream/).waitFor();
});
captureVideo('suggested', { study: STUDY }, async page => {
  await playVideo(page);
  await evaluatePlayer(page, player => player.playSuggestedVideo());
});
