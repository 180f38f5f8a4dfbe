import type { ComponentType } from 'react';

export interface PagePort {
  postMessage(message: string): void;
}

export interface BundledPageProps {
  /** An imported HTML file. */
  assetId: number;
  /** Called again, with a new port, if the system discards the page and it loads anew. */
  onLoad: (port: PagePort) => void;
  /** Receives what the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
}

export interface WebView {
  /** Fills its parent. */
  BundledPage: ComponentType<BundledPageProps>;
}
