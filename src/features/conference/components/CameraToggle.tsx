import { useState } from 'react';

import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { requestCameraPermission } from '../../base/mediaSession/devicePermissions';
import { useRoom } from '../../base/rooms/RoomContext';
import { CallToggle } from '../../call/components/CallToggle';

interface Props {
  isOn: boolean;
  /** Receives `true` only if the camera permission is granted. */
  onChange: (isOn: boolean) => void;
  size?: number;
}

export function CameraToggle({ isOn, onChange, size }: Props) {
  const dispatch = useAppDispatch();
  const { systemUi } = useDependencies().services;
  const canSend = useRoom().permissions.includes('speak');
  const [isDenialShown, setIsDenialShown] = useState(false);

  async function toggleCamera() {
    if (isOn || (await dispatch(requestCameraPermission()))) {
      onChange(!isOn);
    } else {
      setIsDenialShown(true);
    }
  }

  function openSettings() {
    setIsDenialShown(false);
    void systemUi.openSettings();
  }

  return (
    <>
      <CallToggle
        source="camera"
        size={size}
        isOn={isOn}
        disabled={!canSend}
        onChange={() => void toggleCamera()}
      />
      <Sheet
        isOpen={isDenialShown}
        onClose={() => setIsDenialShown(false)}
        title="Camera access is off"
        message="Allow the camera in Settings so that others can see you."
      >
        <Button label="Open Settings" onPress={openSettings} />
      </Sheet>
    </>
  );
}
