import { useKeepAwake } from 'expo-keep-awake';
import { useWindowDimensions, View } from 'react-native';

import type { StageDocument } from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import { useMeasuredSize } from '../../../../components/useMeasuredSize';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { ContentCaption } from '../../components/ContentCaption';
import { selectDocumentFile } from '../documentSlice';
import { usePdfViewer } from '../usePdfViewer';
import { DocumentPage } from './DocumentPage';
import { DocumentToolbar } from './DocumentToolbar';

const MAX_WINDOW_HEIGHT_RATIO = 0.46;

export function DocumentCard({ presentedDocument }: { presentedDocument: StageDocument }) {
  const styles = useStyles();
  const canPresent = useRoom().permissions.includes('present');
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const { size, onLayout } = useMeasuredSize();
  const file = useAppSelector(selectDocumentFile);
  const { pageIndex, pageCount } = presentedDocument;
  const viewer = usePdfViewer(file, pageIndex);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <View
        onLayout={onLayout}
        style={[styles.frame, { height: size.width / viewer.aspectRatio, maxHeight }]}
      >
        <DocumentPage presentedDocument={presentedDocument} viewer={viewer} />
      </View>
      <ContentCaption
        title={file?.name ?? 'Document'}
        detail={`Page ${pageIndex + 1} of ${pageCount}`}
      />
      {canPresent && <DocumentToolbar presentedDocument={presentedDocument} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface }) => ({
  frame: {
    minHeight: 150,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
    boxShadow: raisedSurface.boxShadow,
  },
}));
