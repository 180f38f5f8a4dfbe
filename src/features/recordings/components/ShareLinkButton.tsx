import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  type Recording,
  useIssueShareLinkMutation,
  useRevokeShareLinkMutation,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { LinkActions } from '../../../components/LinkActions';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useServerTime } from '../../base/connection/useServerTime';
import { useRoom } from '../../base/rooms/RoomContext';
import { ValueBox } from './ValueBox';

function ShareLinkForm({
  recording: { id: recordingId, roomId, shareLink },
}: {
  recording: Recording;
}) {
  const room = useRoom();
  const nowMs = useServerTime(60_000);
  const [issueLink, { isLoading: isIssuing }] = useIssueShareLinkMutation();
  const [revokeLink, { isLoading: isRevoking }] = useRevokeShareLinkMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function changeLink(sendRequest: typeof issueLink | typeof revokeLink) {
    const { error } = await sendRequest({ roomId, recordingId });
    setErrorMessage(error && getErrorMessage(error));
  }

  if (!shareLink) {
    return (
      <>
        <InlineError message={errorMessage} />
        <Button
          label="Create link"
          icon={Link}
          isLoading={isIssuing}
          onPress={() => changeLink(issueLink)}
        />
      </>
    );
  }
  return (
    <>
      <ValueBox
        label={`Expires in ${formatDistanceStrict(shareLink.expiresAt, nowMs)}`}
        value={shareLink.url}
      />
      <LinkActions url={shareLink.url} introduction={`A recording of “${room.name}”`} />
      <InlineError message={errorMessage} />
      <View>
        <ListRow
          icon={RefreshCw}
          title="Replace link"
          subtitle="A new link lasts 7 days. This one stops working."
          trailing={null}
          disabled={isIssuing || isRevoking}
          onPress={() => changeLink(issueLink)}
        />
        <ListRow
          icon={Unlink}
          title="Turn off link"
          isDestructive
          disabled={isIssuing || isRevoking}
          onPress={() => changeLink(revokeLink)}
        />
      </View>
    </>
  );
}

export function ShareLinkButton({ recording }: { recording: Recording }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Link}
        label="Share recording"
        variant={recording.shareLink ? 'tonal' : 'surface'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Share this recording"
        message="For 7 days, anyone with the link can listen and read the transcript without signing in."
      >
        <ShareLinkForm recording={recording} />
      </Sheet>
    </>
  );
}
