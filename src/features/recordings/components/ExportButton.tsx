import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { type Recording, useGetRecordingExportQuery } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { CopyButton } from '../../../components/CopyButton';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Skeleton } from '../../../components/Skeleton';
import { formatFileSize, formatPercent } from '../../../utils/format';
import { useAttachmentDownload } from '../../base/files/useAttachmentDownload';
import { toExportFile } from '../lib/toExportFile';
import { EarlierExports } from './EarlierExports';
import { ValueBox } from './ValueBox';

function ExportDetails({ recording: { id: recordingId, roomId } }: { recording: Recording }) {
  const { data, error, refetch } = useGetRecordingExportQuery(
    { roomId, recordingId },
    { refetchOnMountOrArgChange: true },
  );
  const [downloadError, setDownloadError] = useState<string>();
  const { progress, cancelDownload, shareAttachment } = useAttachmentDownload(message => {
    setDownloadError(message);
    // The server refuses a download whose hash is out of date.
    void refetch();
  });

  if (error) {
    return (
      <>
        <InlineError message={getErrorMessage(error)} />
        <Button label="Try again" variant="secondary" onPress={refetch} />
      </>
    );
  }
  if (!data) {
    return <Skeleton height={280} borderRadius={16} />;
  }
  return (
    <>
      <ListRow
        icon={FileArchive}
        title="Audio, transcript and summary"
        subtitle={`ZIP file · ${formatFileSize(data.sizeBytes)}`}
      />
      <ValueBox label="Verification hash" value={data.verificationHash} />
      <InlineError message={downloadError} />
      {progress === null ? (
        <Button
          label="Save or share"
          icon={Share}
          onPress={() => {
            setDownloadError(undefined);
            void shareAttachment(toExportFile(data));
          }}
        />
      ) : (
        <Button
          label={`Cancel download · ${formatPercent(Math.min(1, progress))}`}
          variant="tonal"
          onPress={cancelDownload}
        />
      )}
      <CopyButton label="Copy hash" text={data.verificationHash} />
      <EarlierExports earlierExports={data.earlierExports} />
    </>
  );
}

export function ExportButton({ recording }: { recording: Recording }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Download} label="Export recording" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Signed export"
        message="Anyone can check that nothing in it was changed. The steps are inside the file."
      >
        <ExportDetails recording={recording} />
      </Sheet>
    </>
  );
}
