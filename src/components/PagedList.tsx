import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { ListCardItem } from './ListCardItem';
import { QueryFallback, type QueryState } from './QueryFallback';
import { Stack } from './Stack';
import { useRefreshControl } from './useRefreshControl';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 0 };

export type InfiniteQueryState<Data> = QueryState<Data> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
};

export type PagedListProps<Item> = {
  query: InfiniteQueryState<unknown>;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  keyExtractor: (item: Item) => string;
  getItemType?: (item: Item) => string;
  empty: ReactNode;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Joins the rows into one card. */
  isCard?: boolean;
  itemGap?: number;
  onVisibleItemsChange?: (items: Item[]) => void;
};

/** An endless list of `items`, which the caller derives from the pages of `query`. */
export function PagedList<Item>({
  query,
  items,
  renderItem,
  keyExtractor,
  getItemType,
  empty,
  header,
  skeleton,
  isCard,
  itemGap = spacing.md,
  onVisibleItemsChange,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const content = renderItem(item, index);
    if (!isCard) return <View style={{ paddingBottom: itemGap }}>{content}</View>;
    return (
      <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
        {content}
      </ListCardItem>
    );
  }

  function fetchNextPageIfIdle(): void {
    const canFetch = query.hasNextPage && !query.isFetchNextPageError;
    if (canFetch && query.fetchStatus === 'idle') void query.fetchNextPage();
  }

  return (
    <FlashList<Item>
      data={items}
      renderItem={renderRow}
      keyExtractor={keyExtractor}
      getItemType={getItemType}
      onEndReached={fetchNextPageIfIdle}
      onViewableItemsChanged={
        onVisibleItemsChange && (({ viewableItems }) => onVisibleItemsChange(viewableItems.map(({ item }) => item)))
      }
      viewabilityConfig={VIEWABILITY_CONFIG}
      refreshControl={refreshControl}
      // A new first row should come into view, not be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListFooterComponent={
        query.data === undefined ? (
          <QueryFallback query={query} skeleton={skeleton} />
        ) : (
          <>
            {items.length === 0 && empty}
            <NextPageStatus query={query} />
          </>
        )
      }
    />
  );
}

function NextPageStatus({ query }: { query: InfiniteQueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primaryText} style={styles.spinner} />;
  }
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t(query.isFetchNextPageError ? 'actions.retry' : 'actions.showMore')}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
  spinner: { padding: spacing.lg },
});
