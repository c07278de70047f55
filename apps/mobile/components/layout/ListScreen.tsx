import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { QueryFallback, type QueryState } from '../feedback/QueryFallback';
import { Screen, type ScreenProps, useContentStyle } from './Screen';
import { useScrollBehavior } from './useScrollBehavior';

/** The result of a query hook or an infinite query hook. */
export interface ListQuery extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface ListScreenProps<Item> extends ScreenProps {
  query: ListQuery;
  /** `undefined` until loaded: the list then shows `skeleton`, or the query's error with Retry. */
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the items. */
  listHeader?: ReactElement;
}

/** A virtualized list with pull to refresh, which loads the next page as it scrolls. */
export function ListScreen<Item extends { id: string }>({
  query,
  items,
  renderItem,
  skeleton,
  emptyState,
  listHeader,
  ...screenProps
}: ListScreenProps<Item>): ReactNode {
  const { scrollOffset, scrollProps } = useScrollBehavior(query.refetch);
  const contentStyle = useContentStyle(screenProps);

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  return (
    <Screen {...screenProps} scrollOffset={scrollOffset}>
      <Animated.FlatList
        {...scrollProps}
        contentContainerStyle={contentStyle}
        data={items ?? []}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={handleEndReached}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          items ? emptyState : <QueryFallback queries={[query]} skeleton={skeleton} />
        }
        ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator /> : undefined}
      />
    </Screen>
  );
}
