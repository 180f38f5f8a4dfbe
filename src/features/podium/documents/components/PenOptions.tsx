import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';

import type { InkColor, InkStroke } from '../../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { IconButton } from '../../../../components/IconButton';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { INK_COLORS } from '../../../../theme/podiumColors';
import { makeStyles } from '../../../../theme/theme';
import { useRealtimeRequest } from '../../../base/connection/useRealtimeRequest';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { inkColorSelected, type PageAddress } from '../documentSlice';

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

interface Props {
  page: PageAddress;
  strokes: InkStroke[];
  flexDirection: 'row' | 'column';
}

export function PenOptions({ page, strokes, flexDirection }: Props) {
  const styles = useStyles();
  const sendRequest = useRealtimeRequest();
  const { id: userId } = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={{ flexDirection }}>
      <View role="radiogroup" aria-label="Pen colour" style={[styles.swatches, { flexDirection }]}>
        {COLOR_OPTIONS.map(option => (
          <ColorSwatch key={option.color} {...option} />
        ))}
      </View>
      <IconButton
        icon={Undo}
        label="Undo"
        variant="plain"
        disabled={!strokes.some(stroke => stroke.authorId === userId)}
        onPress={() => sendRequest({ type: 'doc.undo', ...page })}
      />
      <IconButton
        icon={Eraser}
        label="Clear drawings"
        variant="plain"
        disabled={strokes.length === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Clear the drawings on page ${page.pageIndex + 1}?`}
        message="This erases every presenter’s drawings on the page, and can’t be undone."
        confirmLabel="Clear page"
        onConfirm={() => sendRequest({ type: 'doc.clear', ...page })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  swatches: { flexGrow: 1 },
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
