import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../../api/errorMessages';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { Button } from '../../../../components/Button';
import { InlineError } from '../../../../components/InlineError';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useSheetSelection } from '../../../../components/useSheetSelection';
import type { LocalFile } from '../../../../platform/files';
import { makeStyles } from '../../../../theme/theme';
import { formatCount } from '../../../../utils/format';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { selectDocument } from '../documentSlice';
import { presentDocument } from '../documentTransfer';
import { usePdfViewer } from '../usePdfViewer';
import { PageNotice } from './PageNotice';
import { PdfPage } from './PdfPage';

const FAILURE_MESSAGES = {
  locked: 'This PDF is locked with a password. Save a copy without one, and present that.',
  corrupt: 'This file is damaged or isn’t a PDF. Export it again, and present the new copy.',
  oversized: 'This PDF is larger than 25 MB. Compress it or split it into parts.',
  tooManyPages: 'This PDF has more than 500 pages. Split it into parts.',
};

interface Props {
  file: LocalFile;
  onPickAgain: () => void;
  onClose: () => void;
}

function DocumentPreview({ file, onPickAgain, onClose }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id: roomId } = useRoom();
  const { documentMaxPageCount, uploadMaxBytes } = useCurrentUser().inputLimits;
  const isOversized = file.sizeBytes > uploadMaxBytes;
  const viewer = usePdfViewer(isOversized ? undefined : file, 0);
  const [uploadController] = useState(() => new AbortController());
  const [progress, setProgress] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const pageCount = viewer.shownPageIndex === undefined ? 0 : (viewer.pageCount ?? 0);
  const contentFailure = pageCount > documentMaxPageCount ? 'tooManyPages' : viewer.failure;
  const failure = isOversized ? 'oversized' : contentFailure;

  useEffect(() => () => uploadController.abort(), [uploadController]);

  async function uploadDocument() {
    setErrorMessage(undefined);
    setProgress(0);
    try {
      const options = { signal: uploadController.signal, onProgress: setProgress };
      await dispatch(presentDocument({ roomId, file, pageCount }, options));
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setProgress(undefined);
    }
  }

  return (
    <>
      <View style={styles.preview}>
        <PdfPage viewer={viewer} />
        {failure && <PageNotice isError message={FAILURE_MESSAGES[failure]} />}
        {!failure && pageCount === 0 && <PageNotice message="Checking the PDF…" />}
      </View>
      <Text variant="label" align="center" numberOfLines={2} ellipsizeMode="middle">
        {pageCount > 0 ? `${file.name} · ${formatCount(pageCount, 'page')}` : file.name}
      </Text>
      <InlineError message={errorMessage} />
      {failure ? (
        <Button label="Choose another PDF" onPress={onPickAgain} />
      ) : (
        <Button
          label={progress === undefined ? 'Present' : `Uploading… ${Math.round(progress * 100)}%`}
          disabled={pageCount === 0}
          isLoading={progress !== undefined}
          onPress={uploadDocument}
        />
      )}
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}

/** Opens a picked file on this phone first, so that the audience never gets one that cannot be shown. */
export function PresentDocumentSheet({ file, onPickAgain, onClose }: Props) {
  const isLive = useRoom().state === 'live';
  const hasDocument = useAppSelector(state => selectDocument(state) !== null);
  const [isReplacing] = useState(hasDocument);
  const { selectAction, sheetProps } = useSheetSelection({ isOpen: true, onClose });
  const visibilityMessage = isLive ? undefined : 'Listeners see it once the broadcast is live.';

  return (
    <Sheet
      {...sheetProps}
      title={isReplacing ? 'Replace the PDF?' : 'Present a PDF'}
      message={
        isReplacing ? 'The one on the stage is removed, with its drawings.' : visibilityMessage
      }
    >
      <DocumentPreview
        file={file}
        onPickAgain={() => selectAction(onPickAgain)}
        onClose={() => selectAction()}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  preview: {
    height: 210,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));
