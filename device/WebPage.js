import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { buildEmbeddedPage } from '../domain/embeddedPage';

// Stops a document that crashes the renderer from reloading forever.
const MAX_RESTART_COUNT = 5;

// The library opens any URL outside originWhitelist in the system browser. So the whitelist
// admits every URL, and isOwnDocument then rejects all but the page itself.
const ALL_ORIGINS = ['*'];
const isOwnDocument = (request) => request.url === 'about:blank';

export function WebPage({
  html,
  onMessage,
  onTerminate,
  isInteractive = false,
  accessibilityLabel,
  style,
  ref,
}) {
  const webViewRef = useRef(null);
  const [restartCount, setRestartCount] = useState(0);
  const source = useMemo(() => ({ html: buildEmbeddedPage(html) }), [html]);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current.postMessage(JSON.stringify(message)),
  }));

  // Android cannot reuse a WebView whose renderer has ended, so a new key replaces it.
  function restartWebView() {
    setRestartCount((count) => Math.min(count + 1, MAX_RESTART_COUNT));
    onTerminate?.();
  }

  return (
    <View
      style={[style, !isInteractive && styles.nonInteractive]}
      accessible={!isInteractive}
      accessibilityLabel={accessibilityLabel}
    >
      <WebView
        key={restartCount}
        ref={webViewRef}
        source={source}
        style={styles.webView}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isOwnDocument}
        onMessage={(event) => onMessage?.(JSON.parse(event.nativeEvent.data))}
        onRenderProcessGone={restartWebView}
        onContentProcessDidTerminate={restartWebView}
        scrollEnabled={isInteractive}
        importantForAccessibility={isInteractive ? 'auto' : 'no-hide-descendants'}
        dataDetectorTypes={['none']}
        allowsLinkPreview={false}
        textZoom={100}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  nonInteractive: { pointerEvents: 'none' },
  webView: { backgroundColor: 'transparent' },
});
