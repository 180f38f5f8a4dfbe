import { createContext, useContext, useEffect } from 'react';

/** Holds the function that is called whenever a sheet or modal starts to cover the screen. */
export const ModalOpenContext = createContext(() => {});

export function useReportModalOpen(isOpen: boolean): void {
  const onModalOpen = useContext(ModalOpenContext);
  useEffect(() => {
    if (isOpen) {
      onModalOpen();
    }
  }, [isOpen, onModalOpen]);
}
