import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { StageDocument } from '../../../../api/generated';
import { useAppSelector } from '../../../../app/redux';
import { Badge } from '../../../../components/Badge';
import { ZoomableView } from '../../../../components/ZoomableView';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { selectDocumentFile } from '../documentSlice';
import { usePdfViewer } from '../usePdfViewer';
import { DocumentPage } from './DocumentPage';
import { DocumentToolbar } from './DocumentToolbar';

/** A listener's touches zoom the page, and a presenter's annotate it. A wide page turns the screen. */
export function FullScreenDocument({ presentedDocument }: { presentedDocument: StageDocument }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const canPresent = useRoom().permissions.includes('present');
  const { width, height } = useWindowDimensions();
  const viewer = usePdfViewer(useAppSelector(selectDocumentFile), presentedDocument.pageIndex);
  const isLandscape = width > height;
  const isPageWide = viewer.shownPageIndex !== undefined && viewer.aspectRatio > 1;
  const page = <DocumentPage presentedDocument={presentedDocument} viewer={viewer} />;

  useEffect(() => {
    navigation.setOptions({ orientation: isPageWide ? 'landscape' : 'default' });
  }, [isPageWide, navigation]);

  return (
    <View style={[styles.area, isLandscape && styles.landscapeArea]}>
      <View style={styles.area}>
        {canPresent ? page : <ZoomableView aspectRatio={viewer.aspectRatio}>{page}</ZoomableView>}
        {!canPresent && (
          <View style={styles.pageNumber}>
            <Badge
              tone="neutral"
              label={`${presentedDocument.pageIndex + 1} / ${presentedDocument.pageCount}`}
            />
          </View>
        )}
      </View>
      {canPresent && (
        <View style={styles.toolbar}>
          <DocumentToolbar presentedDocument={presentedDocument} isVertical={isLandscape} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  area: { flex: 1 },
  landscapeArea: { flexDirection: 'row' },
  pageNumber: { position: 'absolute', left: spacing.md, bottom: spacing.md, pointerEvents: 'none' },
  toolbar: { justifyContent: 'center', padding: spacing.sm },
}));
