import { FakePlayer } from '../dev/youtube/FakePlayer';
import {
  createVideoStudy,
  type VideoStudy,
} from '../src/domain/video/videoStudy';
import { PlayerController } from '../src/features/video/page/PlayerController';
import { connectPlayer } from '../src/features/video/session/playerConnection';
import { VideoSession } from '../src/features/video/session/VideoSession';

/** A session connected to the page's controller and the stand-in player. Needs fake timers. */
export function createVideoSession(
  study: Partial<VideoStudy> = {},
  videoId = 'aB3dE5fG7hI',
) {
  const savedStudies: VideoStudy[] = [];
  const session = new VideoSession(
    videoId,
    { ...createVideoStudy(0), ...study },
    saved => savedStudies.push(saved),
  );
  session.setState({ isPlayerAvailable: true });

  let controller: PlayerController | undefined;
  const pageWindow = {
    executePlayerCommand: command => controller?.executeCommand(command),
  };
  const connection = connectPlayer(session, script =>
    // eslint-disable-next-line no-new-func
    setTimeout(() => new Function('window', script)(pageWindow)),
  );
  const postEvent = event =>
    setTimeout(() => connection.handleMessage(JSON.stringify(event)));
  const config = {
    iframeApiUrl: '',
    videoId,
    startSeconds: session.state.positionSeconds,
    playbackRate: session.state.playbackRate,
  };
  const player = new FakePlayer({
    videoId,
    baseUrl: 'https://com.strumleaf.app/',
    events: {
      onReady: () => {
        controller = new PlayerController(player, config, postEvent);
      },
      onStateChange: () => controller?.poll(),
      onError: ({ data }) => controller?.handleError(data),
      onAutoplayBlocked: () => postEvent({ type: 'playbackBlocked' }),
    },
  });
  return { session, connection, player, savedStudies };
}

export function advanceSeconds(seconds: number) {
  jest.advanceTimersByTime(seconds * 1000);
}
