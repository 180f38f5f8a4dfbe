import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { listItems, type Page } from '../api/pagination';
import { makeStyles, useTheme } from '../theme/theme';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { ListCardItem } from './ListCard';
import { ListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 16 };

interface Props<Item> {
  query: {
    data?: { pages: Page<Item>[] };
    currentData?: { pages: Page<Item>[] };
    error?: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => PromiseLike<unknown>;
  };
  /** Defaults to the query's items, and to those of its previous argument while it loads. */
  items?: Item[];
  renderItem: (item: Item) => ReactElement;
  /** Draws the items as the rows of one card. */
  isGrouped?: boolean;
  /** Keeps the rows of a scrolled list still when items are added above them. */
  growsAtTop?: boolean;
  header?: ReactNode;
  skeleton?: ReactElement;
  emptyState: ReactElement;
}

/** A list over an infinite query, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  items = listItems(query.error ? query.currentData : query.data),
  renderItem,
  isGrouped,
  growsAtTop,
  header,
  skeleton = <ListSkeleton />,
  emptyState,
}: Props<Item>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(query.refetch);

  function renderRow({ item, index }: { item: Item; index: number }) {
    return isGrouped ? (
      <ListCardItem index={index} count={items.length}>
        {renderItem(item)}
      </ListCardItem>
    ) : (
      <View style={index > 0 && styles.spaced}>{renderItem(item)}</View>
    );
  }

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
      renderItem={renderRow}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.spaced}
      onEndReached={() => query.hasNextPage && !query.error && query.fetchNextPage()}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={growsAtTop ? SCROLL_ANCHOR : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  spaced: { paddingTop: spacing.md },
}));
