import type { Key, ReactNode } from 'react';
import type { PagedQuery } from '../api/queries';
import { DataTable, type DataTableProps } from './DataTable';
import type { EmptyPanelProps } from './EmptyPanel';
import { PagedResult } from './PagedResult';

interface PagedTableProps<Row> extends Pick<DataTableProps<Row>, 'columns' | 'renderActions'> {
  query: PagedQuery<Row>;
  empty: EmptyPanelProps;
}

export function PagedTable<Row extends { id: Key }>({
  query,
  empty,
  ...tableProps
}: PagedTableProps<Row>): ReactNode {
  return (
    <PagedResult query={query} empty={empty}>
      {(rows) => <DataTable {...tableProps} rows={rows} getRowKey={(row) => row.id} />}
    </PagedResult>
  );
}
