import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pen from 'lucide-react-native/icons/pen-line';
import Pointer from 'lucide-react-native/icons/pointer';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { StageDocument } from '../../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { IconButton } from '../../../../components/IconButton';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { toolSelected } from '../documentSlice';
import { turnPage } from '../documentThunks';
import { PagePicker } from './PagePicker';
import { PenOptions } from './PenOptions';

const TOOLS = [
  { tool: 'pointer', label: 'Laser pointer', icon: Pointer },
  { tool: 'pen', label: 'Pen', icon: Pen },
] as const;

interface Props {
  presentedDocument: StageDocument;
  isVertical?: boolean;
}

/** A presenter's controls for the document. `children` follow the tools. */
export function DocumentToolbar({
  presentedDocument,
  isVertical,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { id: roomId } = useRoom();
  const selectedTool = useAppSelector(state => state.document.tool);
  const { id: documentId, pageIndex, pageCount, strokes } = presentedDocument;
  const page = { roomId, documentId, pageIndex };
  const flexDirection = isVertical ? 'column' : 'row';

  function showPage(nextPageIndex: number) {
    void dispatch(turnPage({ ...page, pageIndex: nextPageIndex }));
  }

  return (
    <View role="toolbar" style={[styles.toolbar, isVertical && styles.verticalToolbar]}>
      <View style={[styles.groups, { flexDirection }]}>
        <View style={[styles.pager, { flexDirection }]}>
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            variant="plain"
            disabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <PagePicker pageIndex={pageIndex} pageCount={pageCount} onSelect={showPage} />
          <IconButton
            icon={ChevronRight}
            label="Next page"
            variant="plain"
            disabled={pageIndex === pageCount - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </View>
        <View style={{ flexDirection }}>
          {TOOLS.map(({ tool, ...props }) => (
            <IconButton
              key={tool}
              {...props}
              role="switch"
              aria-checked={tool === selectedTool}
              variant={tool === selectedTool ? 'primary' : 'plain'}
              onPress={() => dispatch(toolSelected(tool === selectedTool ? null : tool))}
            />
          ))}
          {children}
        </View>
      </View>
      {selectedTool === 'pen' && (
        <PenOptions page={page} strokes={strokes} flexDirection={flexDirection} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface, spacing }) => ({
  toolbar: { ...raisedSurface, padding: spacing.xs, borderRadius: MIN_TOUCH_SIZE / 2 + spacing.xs },
  verticalToolbar: { flexDirection: 'row-reverse' },
  groups: { alignItems: 'center', gap: spacing.xs },
  pager: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
