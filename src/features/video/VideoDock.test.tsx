import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import {
  createVideoSong,
  SYNC_POINTS,
  type VideoSongOptions,
} from '../../../test/fixtures/videoSongs';
import { pressButton, renderApp } from '../../../test/renderApp';
import { getSong } from '../../database/songRepository';
import {
  formatCommandScript,
  type PlayerCommand,
  type PlayerEvent,
} from './player/protocol';
import { MAX_PROCESS_RESTART_COUNT } from './session/playerConnection';

const LOOP = { startSeconds: 30, endSeconds: 45, isEnabled: true };
const HIDE_COMMAND: PlayerCommand = { type: 'setHidden', isHidden: true };

const PLAYING_STATUS: PlayerEvent = {
  type: 'status',
  playbackState: 'playing',
  timeSeconds: 41,
  durationSeconds: 112,
  playbackRate: 0.6,
  isLive: false,
  isOtherVideo: false,
};

async function findWebView() {
  const { props } = await screen.findByTestId('web-view', {
    includeHiddenElements: true,
  });
  return {
    props,
    postEvent: (event: PlayerEvent) =>
      act(() =>
        props.onMessage({ nativeEvent: { data: JSON.stringify(event) } }),
      ),
    expectCommand: (command: PlayerCommand) =>
      waitFor(() =>
        expect(props.injectedScripts).toContain(formatCommandScript(command)),
      ),
  };
}

async function openVideoSong(options?: VideoSongOptions) {
  const { services, songs } = await renderApp({
    songs: [createVideoSong(options)],
  });
  await pressButton(/^Oh! Susanna/);
  const webView = await findWebView();
  webView.postEvent({ type: 'ready' });
  const getStoredStudy = async () =>
    (await getSong(services.database, songs[0].id))?.videoStudy;
  return { services, webView, getStoredStudy };
}

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(undefined);
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('WebView configuration', () => {
  it('plays inline, from the base URL that identifies the app', async () => {
    const { webView } = await openVideoSong();

    expect(webView.props).toMatchObject({
      source: { baseUrl: 'https://com.strumleaf.app/' },
      originWhitelist: ['*'],
      allowsInlineMediaPlayback: true,
      allowsPictureInPictureMediaPlayback: false,
      mediaPlaybackRequiresUserAction: false,
    });
  });

  it("passes the link's video ID and start time, and none of its other text", async () => {
    const { webView } = await openVideoSong({
      videoUrl: 'Hear this youtu.be/aB3dE5fG7hI?t=90&si=tracker',
    });

    expect(webView.props.source.html).toContain(
      '"videoId":"aB3dE5fG7hI","startSeconds":90',
    );
    expect(webView.props.source.html).not.toMatch(/Hear this|tracker/);
  });

  it('keeps the source while the position, rate and offset change', async () => {
    const { webView } = await openVideoSong();
    webView.postEvent({ ...PLAYING_STATUS, playbackState: 'paused' });
    await pressButton('Transpose up');

    expect((await findWebView()).props.source).toBe(webView.props.source);
  });
});

describe('WebView handlers', () => {
  it('allows only the base URL and subframes to load', async () => {
    const { onShouldStartLoadWithRequest } = (await openVideoSong()).webView
      .props;
    const url = 'https://www.youtube-nocookie.com/embed/aB3dE5fG7hI';

    expect(
      onShouldStartLoadWithRequest({
        url: 'https://com.strumleaf.app/',
        isTopFrame: true,
      }),
    ).toBe(true);
    expect(onShouldStartLoadWithRequest({ url, isTopFrame: false })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(false);
    expect(onShouldStartLoadWithRequest({ url })).toBe(false);
  });

  it('pauses and opens an https window externally', async () => {
    const { webView } = await openVideoSong();
    webView.props.onOpenWindow({
      nativeEvent: { targetUrl: 'https://example.com/' },
    });

    await webView.expectCommand({ type: 'pause' });
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
  });

  it('opens no window with another scheme', async () => {
    const { webView } = await openVideoSong();
    webView.props.onOpenWindow({ nativeEvent: { targetUrl: 'tel:123' } });

    expect(Linking.openURL).not.toHaveBeenCalled();
  });

  it('offers Retry when the page fails to load', async () => {
    const { webView } = await openVideoSong();
    act(() => webView.props.onError());
    await pressButton('Retry');

    expect((await findWebView()).props.source).not.toBe(webView.props.source);
  });

  it.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'remounts with the same position, rate and loop after %s',
    async handler => {
      const { webView } = await openVideoSong({ study: { loop: LOOP } });
      webView.postEvent(PLAYING_STATUS);
      act(() => webView.props[handler]());
      const remounted = await findWebView();
      remounted.postEvent({ type: 'ready' });

      expect(remounted.props.source.html).toContain(
        '"startSeconds":41,"playbackRate":0.6',
      );
      await remounted.expectCommand({
        type: 'setLoop',
        loop: { startSeconds: 30, endSeconds: 45, iterationDelayMs: 0 },
      });
    },
  );

  it('ignores events from an earlier mount', async () => {
    const { webView } = await openVideoSong();
    act(() => webView.props.onRenderProcessGone());
    webView.postEvent({ type: 'error', code: 100 });

    expect(screen.queryByText('Video not available')).toBeNull();
  });

  it('stops remounting a process that keeps being terminated', async () => {
    await openVideoSong();
    for (let count = 0; count <= MAX_PROCESS_RESTART_COUNT; count++) {
      const { props } = await findWebView();
      act(() => props.onRenderProcessGone());
    }

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('a player that cannot be seen', () => {
  it.each(['Hide video', 'Suggest a key', 'Edit song'])(
    'is paused after "%s"',
    async name => {
      const { webView } = await openVideoSong();
      await pressButton(name);

      await webView.expectCommand(HIDE_COMMAND);
    },
  );

  it('is paused and saved when the app goes to the background', async () => {
    const { webView, getStoredStudy } = await openVideoSong();
    webView.postEvent(PLAYING_STATUS);
    act(() => {
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.filter(([type]) => type === 'change')
        .forEach(([, listener]) => listener('background'));
    });

    await webView.expectCommand(HIDE_COMMAND);
    expect(await getStoredStudy()).toMatchObject({ positionSeconds: 41 });
  });

  it('is unmounted and saved when the song is left', async () => {
    const { webView, getStoredStudy } = await openVideoSong();
    webView.postEvent(PLAYING_STATUS);
    await pressButton('Back');

    expect(
      screen.queryByTestId('web-view', { includeHiddenElements: true }),
    ).toBeNull();
    await waitFor(async () =>
      expect(await getStoredStudy()).toMatchObject({ positionSeconds: 41 }),
    );
  });
});

describe('failures', () => {
  it('opens a video that cannot be embedded in YouTube, at its position', async () => {
    const { webView } = await openVideoSong({ study: { positionSeconds: 41 } });
    webView.postEvent({ type: 'error', code: 150 });
    await pressButton('Open in YouTube');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://www.youtube.com/watch?v=aB3dE5fG7hI&t=41s',
    );
  });

  it('leaves the stored study unchanged', async () => {
    const { webView, getStoredStudy } = await openVideoSong({
      study: { loop: LOOP, syncPoints: SYNC_POINTS },
    });
    const studyBefore = await getStoredStudy();
    webView.postEvent({ type: 'error', code: 100 });
    await pressButton('Back');

    expect(await getStoredStudy()).toEqual(studyBefore);
  });

  it('loads again on reconnect', async () => {
    const { services, webView } = await openVideoSong();
    webView.postEvent({ type: 'error', code: 5 });
    act(() => services.connectivity.setIsOnline(false));
    await screen.findByText('Video unavailable offline');
    act(() => services.connectivity.setIsOnline(true));

    expect((await findWebView()).props.source).not.toBe(webView.props.source);
  });
});

it('lets a screen reader move the position', async () => {
  const { webView } = await openVideoSong({ study: { positionSeconds: 20 } });
  const increment = { nativeEvent: { actionName: 'increment' } };
  act(() =>
    screen
      .getByLabelText('Video position')
      .props.onAccessibilityAction(increment),
  );

  await webView.expectCommand({ type: 'seek', timeSeconds: 25 });
});
