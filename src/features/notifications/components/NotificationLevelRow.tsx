import { useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { LEVEL_LABELS } from '../lib/notificationLevels';
import { useNotificationLevel } from '../useNotificationLevel';
import { NotificationLevelSheet } from './NotificationLevelSheet';

/** A `ListCard` row that shows and changes the user's notification level for one room. */
export function NotificationLevelRow({ roomId }: { roomId: string }) {
  const level = useNotificationLevel(roomId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={LEVEL_LABELS[level === 'off' ? 'off' : 'all'].icon}
        title="Notifications"
        value={level && LEVEL_LABELS[level].shortTitle}
        onPress={() => setIsSheetOpen(true)}
      />
      <NotificationLevelSheet
        roomId={roomId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
