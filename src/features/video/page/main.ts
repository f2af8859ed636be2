import type {
  PlayerCommand,
  PlayerConfig,
  PlayerEvent,
} from '../player/protocol';
import { PlayerController } from './PlayerController';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
    playerConfig: PlayerConfig;
    executePlayerCommand(command: PlayerCommand): void;
    onYouTubeIframeAPIReady(): void;
  }
}

const EMBED_HOST = 'https://www.youtube-nocookie.com';

const config = window.playerConfig;
let controller: PlayerController | undefined;

function postEvent(event: PlayerEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

window.executePlayerCommand = command => controller?.executeCommand(command);

window.onYouTubeIframeAPIReady = () => {
  const player: YT.Player = new YT.Player('player', {
    host: EMBED_HOST,
    videoId: config.videoId,
    playerVars: { origin: window.origin, playsinline: 1, fs: 0, rel: 0 },
    events: {
      onReady: () => {
        controller = new PlayerController(player, config, postEvent);
      },
      onStateChange: () => controller?.poll(),
      onAutoplayBlocked: () => postEvent({ type: 'playbackBlocked' }),
      onError: ({ data: code }) =>
        controller
          ? controller.handleError(code)
          : postEvent({ type: 'error', code }),
    },
  });
};

// The app's JavaScript can be suspended before its own pause command is sent.
document.addEventListener('visibilitychange', () => {
  if (document.hidden) {
    controller?.executeCommand({ type: 'pause' });
  }
});

const script = document.createElement('script');
script.src = config.iframeApiUrl;
document.head.appendChild(script);
