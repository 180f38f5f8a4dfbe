import Link from 'lucide-react-native/icons/link';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { getErrorCode } from '../../api/errors';
import { useAcceptInviteMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { parseInviteCode } from '../../features/invites/lib/inviteCode';
import type { MainScreenProps } from '../../navigation/types';

/** The code is right, and the preview screen asks for the password or explains the refusal. */
const PREVIEW_ERROR_CODES = ['password_required', 'banned', 'invite_expired', 'room_full'];

export function JoinRoomScreen({ navigation }: MainScreenProps<'JoinRoom'>) {
  const [acceptInvite, { isLoading }] = useAcceptInviteMutation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { text: '' },
  });

  const joinRoom = handleSubmit(async ({ text }) => {
    const code = parseInviteCode(text);
    if (!code) {
      setError('text', { message: 'Enter an invite link or its 10-character code.' });
      return;
    }
    const { data: membership, error } = await acceptInvite({ code, joinRequest: {} });
    if (membership) {
      navigation.replace('Room', { roomId: membership.roomId });
    } else if (PREVIEW_ERROR_CODES.some(errorCode => errorCode === getErrorCode(error))) {
      Keyboard.dismiss();
      navigation.navigate('RoomPreview', { code });
    } else {
      setError('text', { message: getErrorMessage(error) });
    }
  });

  function openScanner() {
    Keyboard.dismiss();
    navigation.navigate('ScanInvite');
  }

  return (
    <Screen>
      <Header title="Join a room" />
      <ScrollBody footer={<Button label="Join room" isLoading={isLoading} onPress={joinRoom} />}>
        <FormTextField
          control={control}
          name="text"
          label="Invite link or code"
          icon={Link}
          placeholder="ABCDE-23456"
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={joinRoom}
        />
        <Text variant="caption" color="onSurfaceVariant">
          You can paste the whole message you were sent.
        </Text>
        <ListCard>
          <ListRow
            icon={ScanQrCode}
            title="Scan a QR code"
            subtitle="From a poster or a friend’s phone"
            onPress={openScanner}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
