import type { ComponentType } from 'react';

export interface QrViewfinderProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  /** Receives `PermissionDeniedError` if the user denied the camera. */
  onError: (error: Error) => void;
}

export interface QrCamera {
  /** Asks for the camera permission, fills its parent and holds the back camera while mounted. */
  Viewfinder: ComponentType<QrViewfinderProps>;
}
