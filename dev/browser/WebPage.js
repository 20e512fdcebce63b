import { useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { buildEmbeddedPage } from '../../domain/embeddedPage';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

export function WebPage({
  html,
  onMessage,
  isInteractive = false,
  accessibilityLabel,
  style,
  ref,
}) {
  const frameRef = useRef(null);
  const embeddedHtml = useMemo(() => buildEmbeddedPage(html), [html]);

  useImperativeHandle(ref, () => ({
    // A sandboxed frame has an opaque origin, which only '*' matches.
    postMessage: (message) =>
      frameRef.current.contentWindow.postMessage(JSON.stringify(message), '*'),
  }));

  useLayoutEffect(() => {
    function forwardMessage(event) {
      if (event.source === frameRef.current.contentWindow) onMessage?.(JSON.parse(event.data));
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <View style={style}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel}
        sandbox="allow-scripts"
        srcDoc={embeddedHtml}
        tabIndex={isInteractive ? 0 : -1}
        style={{ ...FRAME_STYLE, pointerEvents: isInteractive ? 'auto' : 'none' }}
      />
    </View>
  );
}
