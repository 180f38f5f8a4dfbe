import type { PropsWithChildren } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import { Modal } from 'react-native';

import { useReportModalOpen } from './ModalOpenContext';
import { OverlayOutlet } from './OverlayLayout';
import { TopBarOutlet } from './TopBarLayout';

/** Covers everything except the top bar and the toast. */
export function FullScreenModal({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  useReportModalOpen(true);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
      <OverlayOutlet />
      <TopBarOutlet />
    </Modal>
  );
}
