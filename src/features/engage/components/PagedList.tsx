import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { makeStyles, useTheme } from '../../../theme/theme';

interface Props<Item> {
  query: {
    currentData?: unknown;
    error?: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => PromiseLike<unknown>;
  };
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/** A list of cards over an infinite query, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  skeleton,
  emptyState,
}: Props<Item>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(query.refetch);

  function renderPlaceholder() {
    if (query.currentData) {
      return emptyState;
    }
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
    }
    return query.hasNextPage ? (
      <Button label="Show more" variant="text" onPress={query.fetchNextPage} />
    ) : null;
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => query.hasNextPage && !query.error && query.fetchNextPage()}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
