import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../api/queries';
import { useTranslator } from '../locales/useTranslator';
import { EmptyPanel, type EmptyPanelProps } from './EmptyPanel';
import { QueryResult } from './QueryResult';

interface PagedResultProps<Item> {
  query: PagedQuery<Item>;
  empty: EmptyPanelProps;
  children: (items: Item[]) => ReactNode;
}

export function PagedResult<Item>({ query, empty, children }: PagedResultProps<Item>): ReactNode {
  const { t } = useTranslator();

  return (
    <>
      <QueryResult query={query}>
        {(items) => (items.length === 0 ? <EmptyPanel {...empty} /> : children(items))}
      </QueryResult>
      {query.hasNextPage && (
        <Button
          variant="default"
          mx="auto"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('common.showMore')}
        </Button>
      )}
    </>
  );
}
