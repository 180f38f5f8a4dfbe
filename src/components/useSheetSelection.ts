import { useState } from 'react';

import type { SheetProps } from './Sheet';

/**
 * Closes a sheet first and runs the selected action afterwards. iOS cannot present a picker or a
 * second sheet while the first is on screen.
 */
export function useSheetSelection({ isOpen, onClose }: SheetProps) {
  const [selection, setSelection] = useState<{ run: () => void }>();

  return {
    selectAction: (run: () => void = () => {}) => setSelection({ run }),
    sheetProps: {
      isOpen: isOpen && !selection,
      onClose: () => {
        setSelection(undefined);
        onClose();
        selection?.run();
      },
    },
  };
}
