import { memo, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services/Services';
import type {
  WebViewHandle,
  WebViewLoadRequest,
} from '../../../services/WebView';
import { pausePlayback } from '../session/playbackActions';
import {
  connectPlayer,
  type PlayerConnection,
} from '../session/playerConnection';
import { useVideoSession } from '../session/VideoSessionContext';
import { createPlayerHtml } from './createPlayerHtml';
import { openExternalUrl } from '../../../services/openExternalUrl';

/** YouTube identifies an embedding app by its application ID in the Referer. */
const BASE_URL = 'https://com.strumleaf.app/';

/** With a narrower list, the library itself opens other URLs externally. */
const ORIGIN_WHITELIST = ['*'];

function shouldStartLoad({ url, isTopFrame }: WebViewLoadRequest): boolean {
  return url === BASE_URL || isTopFrame === false;
}

/** Loads the player once per mount, at the session's position and rate. */
export const PlayerWebView = memo(function PlayerWebView(): ReactNode {
  const { WebView, iframeApiUrl } = useServices();
  const session = useVideoSession();
  const webViewRef = useRef<WebViewHandle>(null);
  const connectionRef = useRef<PlayerConnection>(null);
  const [source] = useState(() => ({
    baseUrl: BASE_URL,
    html: createPlayerHtml({
      iframeApiUrl,
      videoId: session.videoId,
      startSeconds: session.state.positionSeconds,
      playbackRate: session.state.playbackRate,
    }),
  }));

  useLayoutEffect(() => {
    const connection = connectPlayer(session, script =>
      webViewRef.current?.injectJavaScript(script),
    );
    connectionRef.current = connection;
    return connection.close;
  }, [session]);

  const handleProcessTermination = () =>
    connectionRef.current?.handleProcessTermination();

  return (
    <WebView
      ref={webViewRef}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      allowsInlineMediaPlayback
      allowsPictureInPictureMediaPlayback={false}
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onMessage={event =>
        connectionRef.current?.handleMessage(event.nativeEvent.data)
      }
      onError={() => connectionRef.current?.handleLoadError()}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={event => {
        pausePlayback(session);
        openExternalUrl(event.nativeEvent.targetUrl);
      }}
      onRenderProcessGone={handleProcessTermination}
      onContentProcessDidTerminate={handleProcessTermination}
      style={styles.webView}
    />
  );
});

const styles = StyleSheet.create({
  // The default is white, which would flash before the page is drawn.
  webView: { backgroundColor: 'transparent' },
});
