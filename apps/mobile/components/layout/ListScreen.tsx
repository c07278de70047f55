import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { QueryFallback, type QueryState } from '../feedback/QueryFallback';
import { Screen, type ScreenProps, useContentStyle } from './Screen';
import { useScrollBehavior } from './useScrollBehavior';

/** The result of a query hook or an infinite query hook. */
export interface ListQuery extends QueryState {
  hasNextPage?: boolean;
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

  // FlatList reports its end once, possibly during a refetch, so the report is kept until it is served.
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number>();
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const needsNextPage = hasNextPage && itemCountAtEnd === items?.length;
  useEffect(() => {
    if (needsNextPage && !isFetching && !error) fetchNextPage?.();
  }, [needsNextPage, isFetching, error, fetchNextPage]);

  return (
    <Screen {...screenProps} scrollOffset={scrollOffset}>
      <Animated.FlatList
        {...scrollProps}
        contentContainerStyle={contentStyle}
        data={items ?? []}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        onEndReached={() => setItemCountAtEnd(items?.length)}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          items ? emptyState : <QueryFallback queries={[query]} skeleton={skeleton} />
        }
        ListFooterComponent={
          needsNextPage ? (
            <QueryFallback queries={[query]} skeleton={<ActivityIndicator />} />
          ) : undefined
        }
      />
    </Screen>
  );
}
