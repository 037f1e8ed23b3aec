import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

const FRAME_STYLE = { flex: 1, border: 0, colorScheme: 'light dark', background: 'Canvas' };

/**
 * The part of react-native-webview that the app uses, on an iframe. The navigation of a cross-origin
 * frame cannot be observed, so a mock page requests one with `parent.postMessage({url}, '*')`.
 */
export function MockWebView({ ref, source, accessibilityLabel, ...handlers }) {
  const frameRef = useRef(null);
  const [history, setHistory] = useState([source.uri]);
  const url = history.at(-1);

  useImperativeHandle(ref, () => ({
    goBack: () => setHistory(history.slice(0, -1)),
    reload: () => frameRef.current.setAttribute('src', url),
  }));

  const handleMessage = useEffectEvent(({ source: sender, data }) => {
    if (sender !== frameRef.current.contentWindow || !data.url) return;
    const isAllowed = handlers.onShouldStartLoadWithRequest({ url: data.url, isTopFrame: true });
    if (isAllowed) setHistory([...history, data.url]);
  });
  useEffect(() => {
    const forwardMessage = (event) => handleMessage(event);
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, []);

  function handleLoad() {
    handlers.onLoadProgress({ nativeEvent: { progress: 1 } });
    handlers.onNavigationStateChange({ url, canGoBack: history.length > 1, loading: false });
  }

  return (
    <iframe
      key={url}
      ref={frameRef}
      src={url}
      title={accessibilityLabel}
      style={FRAME_STYLE}
      onLoad={handleLoad}
    />
  );
}
