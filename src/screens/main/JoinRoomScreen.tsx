import Link from 'lucide-react-native/icons/link';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { getErrorCode } from '../../api/errors';
import { api } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { parseInviteCode } from '../../features/invites/lib/inviteCode';
import { getJoinDenial } from '../../features/invites/lib/joinDenials';
import type { MainScreenProps } from '../../navigation/types';

/** Only finds the invite. The preview, which discloses recording and AI, does the joining. */
export function JoinRoomScreen({ navigation }: MainScreenProps<'JoinRoom'>) {
  const [previewInvite, { isFetching }] = api.useLazyPreviewInviteQuery();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { text: '' },
  });

  const openPreview = handleSubmit(async ({ text }) => {
    const code = parseInviteCode(text);
    if (!code) {
      setError('text', { message: 'Enter an invite link or its 10-character code.' });
      return;
    }
    const { error } = await previewInvite({ code });
    // The preview explains a denial, but an unknown code is corrected here.
    if (!error || (getJoinDenial(error) && getErrorCode(error) !== 'invite_not_found')) {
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
      <ScrollBody footer={<Button label="Continue" isLoading={isFetching} onPress={openPreview} />}>
        <FormTextField
          control={control}
          name="text"
          label="Invite link or code"
          icon={Link}
          placeholder="ABCDE-23456"
          hint="You can paste the whole message you were sent."
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={openPreview}
        />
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
