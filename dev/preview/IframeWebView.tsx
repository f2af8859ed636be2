import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';
import type { WebViewProps } from '../../src/services/WebView';

type BridgeMessage =
  | { type: 'message'; data: string }
  | { type: 'link'; url: string; isNewWindow: boolean }
  | { type: 'processGone' };

/** Runs in the iframe before the page, and does what the native side does. */
const BRIDGE_SCRIPT = `
  const post = message => parent.postMessage(message, '*');
  window.ReactNativeWebView = { postMessage: data => post({ type: 'message', data }) };
  window.terminateProcess = () => post({ type: 'processGone' });
  addEventListener('message', event => {
    if (event.source === parent) (0, eval)(event.data);
  });
  addEventListener('click', event => {
    const link = event.target.closest('a');
    if (link) {
      event.preventDefault();
      post({ type: 'link', url: link.href, isNewWindow: link.target === '_blank' });
    }
  });`;

/** Stands in for react-native-webview. Like its bridge, both directions are asynchronous. */
export function IframeWebView({
  ref,
  source,
  ...handlers
}: WebViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    injectJavaScript: script =>
      iframeRef.current?.contentWindow?.postMessage(script, '*'),
  }));

  useEffect(() => {
    function handleMessage({
      source: sender,
      data: message,
    }: MessageEvent<BridgeMessage>): void {
      const iframe = iframeRef.current;
      if (!iframe || sender !== iframe.contentWindow) {
        return;
      }
      if (message.type === 'message') {
        handlers.onMessage({ nativeEvent: { data: message.data } });
      } else if (message.type === 'processGone') {
        handlers.onRenderProcessGone();
      } else if (message.isNewWindow) {
        handlers.onOpenWindow({ nativeEvent: { targetUrl: message.url } });
      } else if (
        handlers.onShouldStartLoadWithRequest({
          url: message.url,
          isTopFrame: true,
        })
      ) {
        iframe.contentWindow?.location.assign(message.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  });

  return (
    <iframe
      ref={iframeRef}
      title="Video player"
      allow="autoplay; encrypted-media"
      srcDoc={source.html.replace(
        '<head>',
        `<head><base href="${source.baseUrl}"><script>{${BRIDGE_SCRIPT}}</script>`,
      )}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
    />
  );
}
