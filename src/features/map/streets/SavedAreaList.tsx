import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { ListCard } from '../../../components/ListCard';
import { Text } from '../../../components/Text';
import { formatFileSize } from '../../../utils/format';
import type { SavedArea } from '../lib/savedAreas';
import { SavedAreaRow } from './SavedAreaRow';
import { areaRemoved, selectSavedAreas } from './streetsSlice';

export function SavedAreaList() {
  const dispatch = useAppDispatch();
  const areas = useAppSelector(selectSavedAreas);
  const [areaToRemove, setAreaToRemove] = useState<SavedArea>();
  const listedAreas = areas.filter(({ id }) => !areas.some(other => other.replacedAreaId === id));
  const totalBytes = areas.reduce((sum, area) => sum + area.sizeBytes, 0);

  if (areas.length === 0) {
    return (
      <EmptyState
        icon={MapIcon}
        title="No saved areas"
        message="Open a room’s map, move to where you’re going and tap the download button. Its streets will work without a connection."
      />
    );
  }
  return (
    <>
      <ListCard>
        {listedAreas.map(area => (
          <SavedAreaRow
            key={area.id}
            area={area}
            onRemove={() =>
              area.status === 'saved' ? setAreaToRemove(area) : dispatch(areaRemoved(area.id))
            }
          />
        ))}
      </ListCard>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {`Saved areas use ${formatFileSize(totalBytes)} on this phone.`}
      </Text>
      {areaToRemove && (
        <ConfirmSheet
          isOpen
          title={`Remove ${areaToRemove.name}?`}
          message="Its streets will need a connection again."
          confirmLabel="Remove"
          onConfirm={() => dispatch(areaRemoved(areaToRemove.id))}
          onClose={() => setAreaToRemove(undefined)}
        />
      )}
    </>
  );
}
