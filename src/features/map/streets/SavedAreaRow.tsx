import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { makeStyles } from '../../../theme/theme';
import { formatFileSize, formatPercent } from '../../../utils/format';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import type { UnitSystem } from '../lib/distance';
import { canUpdateArea, formatAreaDimensions, type SavedArea } from '../lib/savedAreas';
import { useUnitSystem } from '../useUnitSystem';
import { areaAdded, areaUpdated, selectCoverage } from './streetsSlice';

function describeStatus(
  { status, bounds, progress, sizeBytes }: SavedArea,
  isOnline: boolean,
  unitSystem: UnitSystem,
) {
  switch (status) {
    case 'saved':
      return `Saved · ${formatAreaDimensions(bounds, unitSystem)} · ${formatFileSize(sizeBytes)}`;
    case 'downloading':
      return isOnline
        ? `Saving · ${formatPercent(progress)} · ${formatFileSize(sizeBytes)}`
        : `Waiting for a connection · ${formatPercent(progress)}`;
    case 'downloadFailed':
      return `The download stopped at ${formatPercent(progress)}.`;
    case 'writeFailed':
      return 'Couldn’t save. Free some space on your phone.';
  }
}

export function SavedAreaRow({ area, onRemove }: { area: SavedArea; onRemove?: () => void }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const unitSystem = useUnitSystem();
  const coverage = useAppSelector(selectCoverage);
  const { id, name, bounds, status } = area;
  const isSaved = status === 'saved';
  const hasFailed = status === 'downloadFailed' || status === 'writeFailed';

  return (
    <View>
      <ListRow
        icon={isSaved ? Check : Download}
        title={name}
        subtitle={describeStatus(area, isOnline, unitSystem)}
        subtitleColor={hasFailed ? 'error' : undefined}
        trailing={
          onRemove && (
            <IconButton
              icon={isSaved ? Trash2 : X}
              label={isSaved ? `Remove ${name}` : `Stop saving ${name}`}
              variant="plain"
              onPress={onRemove}
            />
          )
        }
      />
      {status === 'downloading' && (
        <ProgressBar label={`Saving ${name}`} fraction={area.progress} style={styles.footer} />
      )}
      {hasFailed && (
        <Button
          label="Try again"
          size="compact"
          style={styles.footer}
          onPress={() => dispatch(areaUpdated({ id, status: 'downloading' }))}
        />
      )}
      {isSaved && coverage && canUpdateArea(area, coverage) && (
        <Button
          label="Update streets"
          variant="secondary"
          size="compact"
          style={styles.footer}
          onPress={() => dispatch(areaAdded({ name, bounds, coverage, replacedAreaId: id }))}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ footer: { marginBottom: spacing.md } }));
