import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { type NotificationLevel, useSetNotificationLevelMutation } from '../../../api/generated';
import { useAppSelector } from '../../../app/redux';
import { InlineError } from '../../../components/InlineError';
import { RadioRow } from '../../../components/RadioRow';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useSheetSelection } from '../../../components/useSheetSelection';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { LEVEL_LABELS, NOTIFICATION_LEVELS } from '../lib/notificationLevels';
import { useNotificationLevel } from '../useNotificationLevel';

function LevelOptions({ roomId, onSaved }: { roomId: string; onSaved: () => void }) {
  const savedLevel = useNotificationLevel(roomId);
  const [setLevel, { error, isLoading, originalArgs }] = useSetNotificationLevelMutation();
  const requestedLevel = error ? undefined : originalArgs?.notificationLevelUpdate.level;

  async function saveLevel(level: NotificationLevel) {
    const result = await setLevel({ roomId, notificationLevelUpdate: { level } });
    if (!result.error) {
      onSaved();
    }
  }

  return (
    <>
      <View role="radiogroup">
        {NOTIFICATION_LEVELS.map(level => (
          <RadioRow
            key={level}
            icon={LEVEL_LABELS[level].icon}
            title={LEVEL_LABELS[level].title}
            subtitle={LEVEL_LABELS[level].description}
            isSelected={level === (requestedLevel ?? savedLevel)}
            disabled={isLoading}
            onPress={() => void saveLevel(level)}
          />
        ))}
      </View>
      {error && <InlineError message={getErrorMessage(error)} />}
    </>
  );
}

export function NotificationLevelSheet({ roomId, ...props }: SheetProps & { roomId?: string }) {
  const roomName = useAppSelector(state => roomId && selectRoom(state, roomId)?.name);
  const { selectAction, sheetProps } = useSheetSelection(props);

  return (
    <Sheet {...sheetProps} title="Notify me about" message={roomName}>
      {roomId ? <LevelOptions roomId={roomId} onSaved={selectAction} /> : null}
    </Sheet>
  );
}
