import type { ComponentType, Ref } from 'react';
import type { WebViewProps as NativeWebViewProps } from 'react-native-webview';

export interface WebViewHandle {
  injectJavaScript(script: string): void;
}

export interface WebViewLoadRequest {
  url: string;
  /** Undefined on Android. */
  isTopFrame?: boolean;
}

/** The part of react-native-webview's props that the app uses. */
export interface WebViewProps extends Pick<
  NativeWebViewProps,
  | 'allowsInlineMediaPlayback'
  | 'allowsPictureInPictureMediaPlayback'
  | 'mediaPlaybackRequiresUserAction'
  | 'originWhitelist'
  | 'scrollEnabled'
  | 'style'
> {
  ref: Ref<WebViewHandle>;
  source: { html: string; baseUrl: string };
  onMessage(event: { nativeEvent: { data: string } }): void;
  onError(): void;
  onShouldStartLoadWithRequest(request: WebViewLoadRequest): boolean;
  onOpenWindow(event: { nativeEvent: { targetUrl: string } }): void;
  onRenderProcessGone(): void;
  onContentProcessDidTerminate(): void;
}

export type WebViewComponent = ComponentType<WebViewProps>;

export const YOUTUBE_IFRAME_API_URL = 'https://www.youtube.com/iframe_api';
