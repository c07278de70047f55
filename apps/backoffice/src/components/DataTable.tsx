import { Card, Group, Table, VisuallyHidden } from '@mantine/core';
import type { CSSProperties, Key, ReactNode } from 'react';
import { useTranslator } from '../locales/useTranslator';

const CELL_STYLES = {
  text: {},
  date: { whiteSpace: 'nowrap' },
  number: { whiteSpace: 'nowrap', textAlign: 'right' },
} satisfies Record<string, CSSProperties>;

export interface Column<Row> {
  header: string;
  kind?: keyof typeof CELL_STYLES;
  renderCell: (row: Row) => ReactNode;
  footer?: string;
}

export interface DataTableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  getRowKey: (row: Row) => Key;
  renderActions?: (row: Row) => ReactNode;
}

export function DataTable<Row>({
  rows,
  columns,
  getRowKey,
  renderActions,
}: DataTableProps<Row>): ReactNode {
  const { t } = useTranslator();

  function renderCells(
    Cell: typeof Table.Td | typeof Table.Th,
    renderContent: (column: Column<Row>) => ReactNode,
  ): ReactNode {
    return columns.map((column) => (
      <Cell key={column.header} style={CELL_STYLES[column.kind ?? 'text']}>
        {renderContent(column)}
      </Cell>
    ));
  }

  return (
    <Card padding={4}>
      <Table.ScrollContainer minWidth={columns.length * 120} type="native" pos="relative">
        <Table>
          <Table.Thead>
            <Table.Tr>
              {renderCells(Table.Th, (column) => column.header)}
              {renderActions && (
                <Table.Th>
                  <VisuallyHidden>{t('common.actions')}</VisuallyHidden>
                </Table.Th>
              )}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map((row) => (
              <Table.Tr key={getRowKey(row)}>
                {renderCells(Table.Td, (column) => column.renderCell(row))}
                {renderActions && (
                  <Table.Td py={6}>
                    <Group gap="xs" justify="flex-end" wrap="nowrap">
                      {renderActions(row)}
                    </Group>
                  </Table.Td>
                )}
              </Table.Tr>
            ))}
          </Table.Tbody>
          {columns.some((column) => column.footer) && (
            <Table.Tfoot>
              <tr>{renderCells(Table.Td, (column) => column.footer)}</tr>
            </Table.Tfoot>
          )}
        </Table>
      </Table.ScrollContainer>
    </Card>
  );
}
