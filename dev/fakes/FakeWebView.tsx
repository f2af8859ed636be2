import { useImperativeHandle, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/services/WebView';

/** Runs no page. A test finds it by its test ID, calls its handlers and reads `injectedScripts`. */
export function FakeWebView({ ref, ...props }: WebViewProps): ReactNode {
  const [injectedScripts] = useState<string[]>([]);
  useImperativeHandle(ref, () => ({
    injectJavaScript: script => injectedScripts.push(script),
  }));
  const inspectableProps = { ...props, injectedScripts };
  return <View testID="web-view" {...inspectableProps} />;
}
