import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';

import { useGetAiProviderQuery, useUpdateMeMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { ListSkeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useSheetSelection } from '../../components/useSheetSelection';
import { useToast } from '../base/toast/useToast';

function ConsentQuestion({ onAnswer }: { onAnswer: (aiConsent: boolean) => void }) {
  const {
    data: provider,
    error,
    refetch,
  } = useGetAiProviderQuery(undefined, { refetchOnMountOrArgChange: true });

  if (!provider) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <ListSkeleton rowCount={3} />
    );
  }
  if (!provider.name) {
    return <Text>AI features aren’t set up on this server, so nothing is sent.</Text>;
  }
  return (
    <>
      <Text color="onSurfaceVariant">
        If you allow it, rooms that use AI send these to {provider.name}, an AI service:
      </Text>
      <View>
        <ListRow
          icon={Mic}
          title="What you say"
          subtitle="In Replay and recordings, for transcripts, summaries and translations."
        />
        <ListRow
          icon={MessageCircle}
          title="Your recent messages"
          subtitle="With your name, when someone asks @assistant."
        />
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        If you don’t, AI leaves your part out. You still talk, chat and are recorded as usual.
        Change this any time in Settings, under Privacy.
      </Text>
      <Button label="Allow" onPress={() => onAnswer(true)} />
      <Button label="Don’t allow" variant="secondary" onPress={() => onAnswer(false)} />
    </>
  );
}

interface Props extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Called once the server has stored the consent. */
  onAllow?: () => void;
}

export function AiConsentSheet({ onAllow, ...props }: Props) {
  const { selectAction, sheetProps } = useSheetSelection(props);
  const { showError } = useToast();
  const [updateMe] = useUpdateMeMutation();

  async function saveAnswer(aiConsent: boolean) {
    const { error } = await updateMe({ userUpdate: { aiConsent } });
    if (error) {
      showError(error);
    } else if (aiConsent) {
      onAllow?.();
    }
  }

  return (
    <Sheet title="Allow AI features?" {...sheetProps}>
      <ConsentQuestion onAnswer={aiConsent => selectAction(() => void saveAnswer(aiConsent))} />
    </Sheet>
  );
}
