import { useEffect } from 'react';

import { useDependencies } from '../../../app/dependencies';
import type { LocalFile } from '../../../platform/files';

/** Deletes the picker's copy when `pickedFile` changes or the component unmounts. */
export function usePickedFileCleanup(pickedFile: LocalFile | undefined): void {
  const { crashReporter, fileUi } = useDependencies().services;
  useEffect(
    () => () => {
      try {
        if (pickedFile) {
          fileUi.deletePickedCopy(pickedFile);
        }
      } catch (error) {
        // An error in an effect would unmount the screen.
        crashReporter.reportError(error);
      }
    },
    [crashReporter, fileUi, pickedFile],
  );
}
