import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { useDeleteMeetPinMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { InlineError } from '../../../components/InlineError';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { FormerKeyLabel } from '../../base/encryption/components/FormerKeyLabel';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';
import { describeSurroundings } from '../lib/baseMap';
import { getBearing } from '../lib/distance';
import { describeDistance, type MeetPinItem } from '../lib/mapItems';
import type { Coordinates } from '../lib/projection';
import { DirectionsButton } from './DirectionsButton';

interface Props {
  /** The sheet is open while this is set. */
  pin?: MeetPinItem;
  origin?: Coordinates;
  onClose: () => void;
}

function MeetPinDetails({ pin, origin }: { pin: MeetPinItem; origin?: Coordinates }) {
  const [errorMessage, setErrorMessage] = useState<string>();
  return (
    <>
      {pin.hasFormerKey && <FormerKeyLabel />}
      <ListCard>
        {origin && (
          <ListRow
            icon={Compass}
            title={describeDistance(origin, pin)}
            subtitle={`From you · bearing ${Math.round(getBearing(origin, pin)) % 360}°`}
          />
        )}
        <ListRow
          icon={MapPin}
          title={describeSurroundings(pin)}
          subtitle={`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`}
        />
      </ListCard>
      <InlineError message={errorMessage} />
      <DirectionsButton pin={pin} size="regular" onError={setErrorMessage} />
    </>
  );
}

export function MeetPinSheet({ pin, origin, onClose }: Props) {
  const toast = useToast();
  const { id: roomId, membership, permissions } = useRoom();
  const [deleteMeetPin] = useDeleteMeetPinMutation();
  const [pinToRemove, setPinToRemove] = useState<MeetPinItem>();
  const { selectAction, sheetProps } = useSheetSelection({ isOpen: pin !== undefined, onClose });
  const canRemove = pin?.creatorId === membership.userId || permissions.includes('moderate');

  return (
    <>
      <Sheet {...sheetProps} title={pin?.name} message={pin && `Pinned by ${pin.creatorName}`}>
        {pin && <MeetPinDetails pin={pin} origin={origin} />}
        {canRemove && (
          <Button
            label="Remove pin"
            variant="secondary"
            onPress={() => selectAction(() => setPinToRemove(pin))}
          />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={pinToRemove !== undefined}
        onClose={() => setPinToRemove(undefined)}
        title={`Remove “${pinToRemove?.name}”?`}
        message="It disappears from everyone’s map."
        confirmLabel="Remove"
        onConfirm={() =>
          pinToRemove &&
          deleteMeetPin({ roomId, pinId: pinToRemove.id }).unwrap().catch(toast.showError)
        }
      />
    </>
  );
}
