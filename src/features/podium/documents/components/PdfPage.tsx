import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../../../app/dependencies';
import { type Size, useMeasuredSize } from '../../../../components/useMeasuredSize';
import { PAPER_COLOR } from '../../../../theme/podiumColors';
import { fitPage } from '../lib/pageGeometry';
import type { PdfViewer } from '../usePdfViewer';

interface Props {
  viewer: PdfViewer;
  /** Draws over the page, at exactly the page's size. */
  renderOverlay?: (size: Size) => ReactNode;
}

/** Centres the viewer's page in its parent, as large as fits. */
export function PdfPage({
  viewer: { aspectRatio, pageProps, shownPageIndex },
  renderOverlay,
}: Props) {
  const { BundledPage } = useDependencies().services.webView;
  const { size: bounds, onLayout } = useMeasuredSize();
  const size = fitPage(bounds, aspectRatio);
  const isShown = shownPageIndex !== undefined;

  return (
    <View style={styles.bounds} onLayout={onLayout}>
      <View
        accessible={isShown}
        role="img"
        aria-label={isShown ? `Page ${shownPageIndex + 1}` : undefined}
        style={[isShown && styles.page, size]}
      >
        <View aria-hidden style={styles.webView}>
          <BundledPage {...pageProps} />
        </View>
        {renderOverlay?.(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  page: { backgroundColor: PAPER_COLOR },
  webView: { flex: 1, pointerEvents: 'none' },
});
