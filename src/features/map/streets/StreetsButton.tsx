import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import { useRoom } from '../../base/rooms/RoomContext';
import { getVisibleBounds } from '../lib/camera';
import type { AreaExtent } from '../lib/savedAreas';
import type { LayerProps } from '../viewport/BaseMap';
import { readCamera } from '../viewport/sharedCamera';
import { SaveAreaSheet } from './SaveAreaSheet';
import { consentChanged, selectCoverage } from './streetsSlice';

/** Where the server has streets: saves them, or offers them again to a user who declined them. */
export function StreetsButton({ camera, size, streets }: Omit<LayerProps, 'view'>) {
  const dispatch = useAppDispatch();
  const roomId = useRoom().id;
  const coverage = useAppSelector(selectCoverage);
  const [extent, setExtent] = useState<AreaExtent>();
  const { isViewCovered, hasConsent } = streets;

  return (
    <>
      {isViewCovered && hasConsent === false && (
        <IconButton
          icon={MapIcon}
          label="Show streets"
          variant="plain"
          onPress={() => dispatch(consentChanged({ roomId }))}
        />
      )}
      {isViewCovered && hasConsent && coverage && (
        <IconButton
          icon={Download}
          label="Save this area"
          variant="plain"
          onPress={() =>
            setExtent({ coverage, bounds: getVisibleBounds(readCamera(camera), size, 0) })
          }
        />
      )}
      {extent && <SaveAreaSheet extent={extent} onClose={() => setExtent(undefined)} />}
    </>
  );
}
