import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useMemo, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { formatFileSize } from '../../../utils/format';
import { findNearestTown } from '../lib/baseMap';
import { getBoundsCenter, unprojectPoint } from '../lib/projection';
import {
  type AreaExtent,
  formatAreaDimensions,
  listAreaTiles,
  MAX_AREA_TILE_COUNT,
  TYPICAL_TILE_BYTES,
} from '../lib/savedAreas';
import { useUnitSystem } from '../useUnitSystem';
import { SavedAreaRow } from './SavedAreaRow';
import { areaAdded, areaRemoved, selectSavedAreas } from './streetsSlice';

export function SaveAreaSheet({ extent, onClose }: { extent: AreaExtent; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const unitSystem = useUnitSystem();
  const { selectAction, sheetProps } = useSheetSelection({ isOpen: true, onClose });
  const [areaId, setAreaId] = useState<string>();
  const area = useAppSelector(state => selectSavedAreas(state).find(({ id }) => id === areaId));
  const tileCount = useMemo(() => listAreaTiles(extent).length, [extent]);
  const name = useMemo(
    () => findNearestTown(unprojectPoint(getBoundsCenter(extent.bounds)))?.name ?? 'Remote area',
    [extent],
  );
  const isTooLarge = tileCount > MAX_AREA_TILE_COUNT;

  return (
    <Sheet
      {...sheetProps}
      title="Save this area"
      message="Its streets will work without a connection."
    >
      {area ? (
        <>
          <SavedAreaRow
            area={area}
            onRemove={area.status === 'saved' ? undefined : () => dispatch(areaRemoved(area.id))}
          />
          <Button label="Done" variant="secondary" onPress={() => selectAction()} />
        </>
      ) : (
        <>
          <ListRow
            icon={MapIcon}
            title={name}
            subtitle={`${formatAreaDimensions(extent.bounds, unitSystem)} · about ${formatFileSize(tileCount * TYPICAL_TILE_BYTES)}`}
          />
          {isTooLarge && (
            <Banner
              tone="warning"
              icon={ZoomIn}
              message="This area is too large. Zoom in and save it in parts."
            />
          )}
          <Button
            label="Save"
            icon={Download}
            disabled={isTooLarge}
            onPress={() => setAreaId(dispatch(areaAdded({ ...extent, name })).payload.id)}
          />
        </>
      )}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        Saved areas are listed in Settings.
      </Text>
    </Sheet>
  );
}
