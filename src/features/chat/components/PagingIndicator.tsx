import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { makeStyles } from '../../../theme/theme';
import type { HistoryPaging } from '../hooks/useHistoryPaging';

/** Scrolling loads the page. The button remains for a retry. */
export function PagingIndicator({
  hasMore,
  isLoading,
  loadPage,
  label,
}: HistoryPaging & { label: string }) {
  const styles = useStyles();
  if (!hasMore) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Button
        label={label}
        icon={RotateCw}
        variant="secondary"
        size="compact"
        isLoading={isLoading}
        onPress={loadPage}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { alignItems: 'center', padding: spacing.sm },
}));
