import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import type { StageDocument } from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import { useMeasuredSize } from '../../../../components/useMeasuredSize';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { ContentCaption } from '../../components/ContentCaption';
import { selectDocumentFile } from '../documentSlice';
import { usePdfViewer } from '../usePdfViewer';
import { DocumentPage } from './DocumentPage';

/** Takes the height of a full-width page, and shrinks where its parent has less. */
export function DocumentCard({ presentedDocument }: { presentedDocument: StageDocument }) {
  const styles = useStyles();
  const canPresent = useRoom().permissions.includes('present');
  const { size, onLayout } = useMeasuredSize();
  const file = useAppSelector(selectDocumentFile);
  const { pageIndex, pageCount } = presentedDocument;
  const viewer = usePdfViewer(file, pageIndex);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <View onLayout={onLayout} style={[styles.frame, { height: size.width / viewer.aspectRatio }]}>
        <DocumentPage presentedDocument={presentedDocument} viewer={viewer} />
      </View>
      {!canPresent && (
        <ContentCaption
          title={file?.name ?? 'Document'}
          detail={`Page ${pageIndex + 1} of ${pageCount}`}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface }) => ({
  frame: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceVariant,
    boxShadow: raisedSurface.boxShadow,
  },
}));
