import DoorOpen from 'lucide-react-native/icons/door-open';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getErrorMessage } from '../../../api/errorMessages';
import { getErrorCode } from '../../../api/errors';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { InlineError } from '../../../components/InlineError';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { AI_DISCLOSURE } from '../../assistant/aiDisclosure';
import { AccessNotice, type AccessReason } from '../../rooms/components/AccessNotice';
import { PasswordField } from '../../rooms/components/PasswordField';
import { RoomSummary } from '../../rooms/components/RoomSummary';
import { getJoinDenial } from '../lib/joinDenials';
import { type JoinTarget, useJoinTarget } from '../useJoinTarget';

interface Props {
  target: JoinTarget;
  onJoined: (roomId: string) => void;
}

/** Shows a room before the user joins it, asks for its password and explains a denial. */
export function JoinForm({ target, onJoined }: Props) {
  const styles = useStyles();
  const { preview, joinRoom } = useJoinTarget(target);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { password: '' },
  });
  const [joinDenial, setJoinDenial] = useState<AccessReason>();
  // On a small phone, the card would push the password field behind the keyboard.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const room = preview.currentData;
  const denial = joinDenial ?? getJoinDenial(preview.error);

  const submitForm = handleSubmit(async joinRequest => {
    const { data: membership, error } = await joinRoom(joinRequest);
    if (membership) {
      onJoined(membership.roomId);
    } else if (getJoinDenial(error)) {
      setJoinDenial(getJoinDenial(error));
    } else if (getErrorCode(error) === 'wrong_password') {
      setError('password', { message: getErrorMessage(error) });
    } else {
      setError('root', { message: getErrorMessage(error) });
      // A host can have added a password since the preview was loaded.
      void preview.refetch();
    }
  });

  function reloadPreview() {
    setJoinDenial(undefined);
    void preview.refetch();
  }

  function renderPlaceholder() {
    if (preview.isFetching) {
      return (
        <Card accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
          <Skeleton width={76} height={76} borderRadius={25} />
          <Skeleton width="60%" height={20} />
          <Skeleton width="40%" height={14} />
        </Card>
      );
    }
    if (!denial) {
      return <ErrorState error={preview.error} onRetry={reloadPreview} />;
    }
    const isTemporary = ['full', 'lapsed', 'locked'].includes(denial);
    return <AccessNotice reason={denial} onRetry={isTemporary ? reloadPreview : undefined} />;
  }

  if (denial || !room) {
    return <ScrollBody>{renderPlaceholder()}</ScrollBody>;
  }

  const joinLabel = room.waitingRoom ? 'Ask to join' : 'Join room';
  return (
    <ScrollBody
      footer={
        <>
          <InlineError message={formState.errors.root?.message} />
          <Button
            label={room.hasJoined ? 'Open room' : joinLabel}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Card style={[styles.card, isKeyboardVisible && styles.hidden]}>
        <RoomSummary room={room} />
        <View style={styles.badges}>
          {room.state === 'live' && <Badge label="Live" tone="receive" hasDot />}
          {room.recordingStartedAt !== null && <Badge label="Being recorded" tone="error" hasDot />}
          {room.encrypted && <Badge label="Encrypted" icon={Lock} />}
          {room.waitingRoom && <Badge label="A host lets you in" icon={DoorOpen} />}
        </View>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          People in the room see your name and photo, never your email.
        </Text>
      </Card>
      {room.usesAi && !isKeyboardVisible && (
        <Banner icon={Sparkles} message={`AI features are on. ${AI_DISCLOSURE}`} />
      )}
      {room.hasPassword && !room.hasJoined && (
        <PasswordField control={control} onSubmit={submitForm} />
      )}
    </ScrollBody>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.xl },
  skeleton: { alignItems: 'center', padding: spacing.xxl },
  hidden: { display: 'none' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
