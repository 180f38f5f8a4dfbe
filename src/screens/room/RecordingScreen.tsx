import Trash from 'lucide-react-native/icons/trash';

import { getErrorCode } from '../../api/errors';
import { useGetRecordingQuery } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { useServerTime } from '../../features/base/connection/useServerTime';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { DeleteRecordingButton } from '../../features/recordings/components/DeleteRecordingButton';
import { ExportButton } from '../../features/recordings/components/ExportButton';
import { MissingAudio } from '../../features/recordings/components/MissingAudio';
import { RecordingPlayer } from '../../features/recordings/components/RecordingPlayer';
import { RoomRecordingBar } from '../../features/recordings/components/RoomRecordingBar';
import { ShareLinkButton } from '../../features/recordings/components/ShareLinkButton';
import { formatLength } from '../../features/recordings/lib/recordingLabels';
import type { MainScreenProps } from '../../navigation/types';
import { radius } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { formatDay } from '../../utils/format';

export function RecordingScreen({ navigation, route }: MainScreenProps<'Recording'>) {
  const styles = useStyles();
  const room = useRoom();
  const nowMs = useServerTime(60_000);
  const { currentData, error, refetch } = useGetRecordingQuery(route.params, {
    refetchOnMountOrArgChange: true,
  });
  const isDeleted = getErrorCode(error) === 'not_found';
  const recording = isDeleted ? undefined : currentData;
  const subtitle = recording?.durationSec
    ? `${formatDay(recording.createdAt, nowMs)} · ${formatLength(recording.durationSec)}`
    : undefined;

  function renderPlaceholder() {
    if (recording) {
      return (
        <>
          <MissingAudio recording={recording} />
          <DeleteRecordingButton recording={recording} />
        </>
      );
    }
    if (isDeleted) {
      return (
        <EmptyState
          icon={Trash}
          title="This recording was deleted"
          message="A host removed it for everyone."
        >
          <Button label="Go back" variant="tonal" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <>
        <Skeleton height={250} borderRadius={radius.card} />
        <Skeleton height={46} borderRadius={radius.pill} />
        <ListSkeleton rowCount={3} />
      </>
    );
  }

  return (
    <Screen width="split">
      <Header title={room.name} subtitle={subtitle}>
        {recording?.mediaUrl ? (
          <>
            {room.permissions.includes('record') && <ShareLinkButton recording={recording} />}
            <ExportButton recording={recording} />
          </>
        ) : null}
      </Header>
      <RoomRecordingBar />
      <OfflineBanner style={styles.banner} />
      {recording?.mediaUrl ? (
        <RecordingPlayer key={recording.id} recording={recording} mediaUrl={recording.mediaUrl} />
      ) : (
        <ScrollBody>{renderPlaceholder()}</ScrollBody>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
}));
