import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import type { StageDocument } from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import { useMeasuredSize } from '../../../../components/useMeasuredSize';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { ContentCaption } from '../../components/ContentCaption';
import { selectDocumentFile } from '../documentSlice';
import { fitPage } from '../lib/pageGeometry';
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
  // A loading or error notice needs the whole area.
  const isPageShown = viewer.shownPageIndex !== undefined && !viewer.failure;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <View onLayout={onLayout} style={[styles.area, { height: size.width / viewer.aspectRatio }]}>
        <View style={[styles.frame, isPageShown ? fitPage(size, viewer.aspectRatio) : size]}>
          <DocumentPage presentedDocument={presentedDocument} viewer={viewer} />
        </View>
      </View>
      {!canPresent && (
        <ContentCaption
          title={file?.name ?? 'PDF'}
          detail={`Page ${pageIndex + 1} of ${pageCount}`}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface }) => ({
  area: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceVariant,
    boxShadow: raisedSurface.boxShadow,
  },
}));
