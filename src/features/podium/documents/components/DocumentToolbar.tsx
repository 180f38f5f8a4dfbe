import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eraser from 'lucide-react-native/icons/eraser';
import Pen from 'lucide-react-native/icons/pen-line';
import Pointer from 'lucide-react-native/icons/pointer';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import type { InkColor, StageDocument } from '../../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { IconButton } from '../../../../components/IconButton';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { INK_COLORS } from '../../../../theme/podiumColors';
import { makeStyles } from '../../../../theme/theme';
import { useRealtimeRequest } from '../../../base/connection/useRealtimeRequest';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { inkColorSelected, toolSelected } from '../documentSlice';

const TOOLS = [
  { tool: 'pointer', label: 'Laser pointer', icon: Pointer },
  { tool: 'pen', label: 'Pen', icon: Pen },
] as const;

const COLOR_OPTIONS: { color: InkColor; label: string }[] = [
  { color: 'orange', label: 'Orange' },
  { color: 'blue', label: 'Blue' },
  { color: 'green', label: 'Green' },
  { color: 'black', label: 'Black' },
];

function ColorSwatch({ color, label }: { color: InkColor; label: string }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => state.document.inkColor === color);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.swatchTarget}
      onPress={() => dispatch(inkColorSelected(color))}
    >
      <View style={[styles.swatch, { backgroundColor: INK_COLORS[color] }]} />
      {isSelected && <View style={styles.swatchRing} />}
    </Touchable>
  );
}

/** A presenter's controls for the document. */
export function DocumentToolbar({
  presentedDocument: { id: documentId, pageIndex, pageCount, strokes },
  isVertical,
}: {
  presentedDocument: StageDocument;
  isVertical?: boolean;
}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const sendRequest = useRealtimeRequest();
  const { id: roomId } = useRoom();
  const { id: userId } = useCurrentUser();
  const selectedTool = useAppSelector(state => state.document.tool);
  const page = { roomId, documentId, pageIndex };
  const groupStyle = [styles.group, !isVertical && styles.row];

  return (
    <View role="toolbar" style={[styles.toolbar, isVertical && styles.row]}>
      <View style={groupStyle}>
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          variant="secondary"
          disabled={pageIndex === 0}
          onPress={() => sendRequest({ type: 'doc.page', ...page, pageIndex: pageIndex - 1 })}
        />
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
        <IconButton
          icon={Undo}
          label="Undo"
          variant="plain"
          disabled={!strokes.some(stroke => stroke.authorId === userId)}
          onPress={() => sendRequest({ type: 'doc.undo', ...page })}
        />
        <IconButton
          icon={Eraser}
          label="Clear ink"
          variant="plain"
          disabled={strokes.length === 0}
          onPress={() => sendRequest({ type: 'doc.clear', ...page })}
        />
        <IconButton
          icon={ChevronRight}
          label="Next page"
          variant="secondary"
          disabled={pageIndex === pageCount - 1}
          onPress={() => sendRequest({ type: 'doc.page', ...page, pageIndex: pageIndex + 1 })}
        />
      </View>
      {selectedTool === 'pen' && (
        <View role="radiogroup" aria-label="Ink colour" style={[groupStyle, styles.swatches]}>
          {COLOR_OPTIONS.map(option => (
            <ColorSwatch key={option.color} {...option} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface, spacing }) => ({
  toolbar: { ...raisedSurface, padding: spacing.xs, borderRadius: MIN_TOUCH_SIZE / 2 + spacing.xs },
  group: { justifyContent: 'space-between' },
  row: { flexDirection: 'row' },
  swatches: { justifyContent: 'center' },
  swatchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 10 },
  swatch: {
    flex: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.onSurfaceVariant,
  },
  swatchRing: {
    position: 'absolute',
    inset: 5,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onSurface,
  },
}));
