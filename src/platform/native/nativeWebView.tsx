import { useAssets } from 'expo-asset';
import { useRef, useState } from 'react';
import NativeWebView from 'react-native-webview';

import type { BundledPageProps, WebView } from '../webView';

function BundledPage({ assetId, onLoad, onMessage }: BundledPageProps) {
  const viewRef = useRef<NativeWebView>(null);
  const [assets, error] = useAssets(assetId);
  // A web view whose process has ended cannot be reused.
  const [restartCount, setRestartCount] = useState(0);
  const restartView = () => setRestartCount(restartCount + 1);
  const uri = assets?.[0]?.localUri;

  if (error) {
    throw error;
  }
  if (!uri) {
    return null;
  }
  return (
    <NativeWebView
      key={restartCount}
      ref={viewRef}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      onLoad={() => onLoad({ postMessage: message => viewRef.current?.postMessage(message) })}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
    />
  );
}

export const nativeWebView: WebView = { BundledPage };
