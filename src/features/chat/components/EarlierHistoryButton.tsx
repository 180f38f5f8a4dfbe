import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';
import { selectRoomChat } from '../chatSlice';
import { loadVisiblePage } from '../historyThunks';
import { getPageBoundary } from '../lib/historyPages';

const PAGE_COUNT_PER_PRESS = 10;

/** The server cannot search ciphertext, so a search reaches further by loading more history. */
export function EarlierHistoryButton() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const roomId = useRoom().id;
  const [isLoading, setIsLoading] = useState(false);
  const hasMore = useAppSelector(
    state => getPageBoundary(selectRoomChat(state, roomId), 'older') !== null,
  );

  async function loadPages() {
    setIsLoading(true);
    try {
      for (let pageIndex = 0; pageIndex < PAGE_COUNT_PER_PRESS; pageIndex += 1) {
        await dispatch(loadVisiblePage(roomId, 'older'));
      }
    } catch (error) {
      showError(error);
    }
    setIsLoading(false);
  }

  if (!hasMore) {
    return null;
  }
  return (
    <Button
      label="Search earlier messages"
      variant="secondary"
      size="compact"
      isLoading={isLoading}
      style={styles.button}
      onPress={loadPages}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  button: { alignSelf: 'center', marginBottom: spacing.sm },
}));
