import Link from 'lucide-react-native/icons/link';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../api/errorMessages';
import { useAcceptInviteMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { formatInviteCode, parseInviteCode } from '../../features/invites/lib/inviteCode';
import type { MainScreenProps } from '../../navigation/types';

export function JoinRoomScreen({ navigation, route }: MainScreenProps<'JoinRoom'>) {
  const [acceptInvite, { isLoading }] = useAcceptInviteMutation();
  const { control, handleSubmit, setError } = useForm({
    values: { text: route.params ? formatInviteCode(route.params.code) : '' },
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
    } else {
      setError('text', { message: getErrorMessage(error) });
    }
  });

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
          autoFocus={!route.params}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={joinRoom}
        />
        <Text variant="caption" color="onSurfaceVariant">
          You can paste the whole message you were sent.
        </Text>
      </ScrollBody>
    </Screen>
  );
}
