// The entry point of the stand-in for https://www.youtube.com/iframe_api.
import { PlayerState } from '../../src/features/video/page/youTubePlayer';
import { drawClip } from './drawClip';
import { FakePlayer, type FakePlayerOptions } from './FakePlayer';
import { RESERVED_VIDEO_IDS } from './reservedVideoIds';

const FRAME_INTERVAL_MS = 50;
const MARKUP = `
<style>
  canvas { width: 100%; height: 100%; object-fit: contain; cursor: pointer; }
  a, button { position: absolute; top: 0; padding: 10px; border: 0; background: none; color: #A0A0A0; font: 11px monospace; cursor: pointer; }
</style>
<canvas width="800" height="450" role="button" aria-label="Video"></canvas>
<button style="left: 0">Suggested</button>
<a style="right: 0" target="_blank">YouTube</a>`;

class Player extends FakePlayer {
  constructor(
    elementId: string,
    readonly embedOptions: Omit<FakePlayerOptions, 'baseUrl'>,
  ) {
    super({ ...embedOptions, baseUrl: document.baseURI });
    Object.assign(window, { fakePlayer: this });
    const container = document.getElementById(elementId);
    if (container && this.videoId !== RESERVED_VIDEO_IDS.neverReady) {
      this.mount(container);
    }
  }

  private mount(container: HTMLElement): void {
    container.innerHTML = MARKUP;
    container.querySelector('a')?.setAttribute('href', this.getVideoUrl());
    container
      .querySelector('button')
      ?.addEventListener('click', () => this.playSuggestedVideo());
    const canvas = container.querySelector('canvas') as HTMLCanvasElement;
    canvas.addEventListener('click', () => this.tapVideo());

    let drawnFrameKey = '';
    setInterval(() => {
      const frameKey = `${this.getExactTime()} ${this.getCaption()}`;
      if (frameKey !== drawnFrameKey) {
        drawnFrameKey = frameKey;
        drawClip(canvas, this.getExactTime(), this.getCaption());
      }
    }, FRAME_INTERVAL_MS);
  }

  private getCaption(): string {
    if (this.isShowingAd) {
      return 'Advertisement';
    }
    const title =
      this.videoId === RESERVED_VIDEO_IDS.suggested
        ? 'Suggested video'
        : 'Stand-in video';
    return this.getPlayerState() === PlayerState.PLAYING
      ? `${title} · ${this.getPlaybackRate()}×`
      : `${title} · tap to play`;
  }
}

Object.assign(window, { YT: { Player } });
window.onYouTubeIframeAPIReady();
