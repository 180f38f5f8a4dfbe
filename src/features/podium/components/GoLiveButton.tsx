import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppDispatch } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { useRoom } from '../../base/rooms/RoomContext';
import { usePlanErrorHandler } from '../../billing/usePlanErrorHandler';
import { startPodium } from '../podiumThunks';

export function GoLiveButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const dispatch = useAppDispatch();
  const handlePlanError = usePlanErrorHandler(
    'podium',
    'The room’s host needs Pro or Premium for broadcasts.',
  );
  const { id: roomId } = useRoom();
  const [isStarting, setIsStarting] = useState(false);

  async function handlePress() {
    setIsStarting(true);
    try {
      await dispatch(startPodium(roomId));
    } catch (error) {
      setIsStarting(false);
      handlePlanError(error);
    }
  }

  return (
    <Button
      label="Go live"
      icon={RadioTower}
      isLoading={isStarting}
      style={style}
      onPress={handlePress}
    />
  );
}
