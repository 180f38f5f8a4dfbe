import { Asset } from 'expo-asset';

import type { BundledPageProps, WebView } from '../../src/platform/webView';

function BundledPage({ assetId, onLoad, onMessage }: BundledPageProps) {
  function connectPage(pageWindow: Window) {
    Object.assign(pageWindow, { ReactNativeWebView: { postMessage: onMessage } });
    onLoad({ postMessage: message => pageWindow.postMessage(message) });
  }

  return (
    <iframe
      src={Asset.fromModule(assetId).uri}
      tabIndex={-1}
      style={{ width: '100%', height: '100%', border: 0, pointerEvents: 'none' }}
      onLoad={({ currentTarget: { contentWindow } }) => contentWindow && connectPage(contentWindow)}
    />
  );
}

export const browserWebView: WebView = { BundledPage };
